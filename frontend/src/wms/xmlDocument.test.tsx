import { readCapabilities } from './readCapabilities';

// Expo replaces TextDecoder with one that knows only UTF-8.
it('decodes ISO-8859-15 with the globals of a phone', () => {
  const bytes = Buffer.from(
    `<?xml version="1.0" encoding="ISO-8859-15"?>
    <WMS_Capabilities version="1.3.0">
      <Service><Title>G\xe9ologie \xa4</Title></Service>
      <Capability><Layer><Name>a</Name></Layer></Capability>
    </WMS_Capabilities>`,
    'latin1',
  );

  expect(readCapabilities(bytes).title).toBe('Géologie €');
});
