import { readCapabilities } from '@standbook/frontend/src/wms';
import { readFileSync } from 'node:fs';

import { listReferenceFiles } from './reference-data';

interface ExpectedCapabilities {
  type: 'capabilities';
  version: string;
  service_title: string;
  named_layer_count: number;
  epsg_3857_layer_count: number;
  sample_layers: {
    name: string;
    title: string;
    styles: string[];
    inherited_styles: string[];
    supports_epsg_3857: boolean;
  }[];
}

interface ExpectedException {
  type: 'service_exception';
  exception_message: string;
}

// These documents name real services. They are only read, and none of their URLs is requested.
const files = listReferenceFiles<ExpectedCapabilities | ExpectedException>(
  'wms',
);

describe.each(files)('$name', ({ filePath, expected }) => {
  const bytes = readFileSync(filePath);

  if (expected.type === 'service_exception') {
    it('reports the message of the exception', () => {
      expect(() => readCapabilities(bytes)).toThrow(
        expect.objectContaining({
          problem: {
            kind: 'serviceException',
            detail: expected.exception_message,
          },
        }),
      );
    });
    return;
  }

  it('reads the version and the title', () => {
    expect(readCapabilities(bytes)).toMatchObject({
      version: expected.version,
      title: expected.service_title,
    });
  });

  it('counts the named layers and those in Web Mercator', () => {
    const { layers } = readCapabilities(bytes);

    expect(layers).toHaveLength(expected.named_layer_count);
    expect(layers.filter((layer) => layer.supportsWebMercator)).toHaveLength(
      expected.epsg_3857_layer_count,
    );
  });

  it.each(expected.sample_layers)('reads the layer $name', (sample) => {
    const layer = readCapabilities(bytes).layers.find(
      ({ name }) => name === sample.name,
    );

    expect({
      name: layer?.name,
      title: layer?.title,
      styles: layer?.styles.map(({ name }) => name),
      inherited_styles: layer?.styles
        .filter(({ isInherited }) => isInherited)
        .map(({ name }) => name),
      supports_epsg_3857: layer?.supportsWebMercator,
    }).toEqual(sample);
  });
});
