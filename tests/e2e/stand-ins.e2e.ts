import { expect, test } from './support/fixtures';
import { readPdfText } from './support/pdf';

test('the printer and share stand-ins deliver a PDF with its text', async ({
  openDevice,
}) => {
  const device = await openDevice();

  const file = await device.receiveFile(() =>
    device.page.evaluate(async () => {
      const { printer, shareSheet } = window.fakeDevices;
      const bytes = await printer.printToPdf('<h1>Mühlhang 31 a</h1>');
      await shareSheet.shareFile({
        name: 'stand.pdf',
        mimeType: 'application/pdf',
        bytes,
      });
    }),
  );

  expect(await readPdfText(file.bytes)).toBe('Mühlhang 31 a');
});
