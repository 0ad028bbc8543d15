import { extractText } from 'unpdf';
import { getButton } from './controls';
import type { Device } from './device';

export async function exportPdf(device: Device): Promise<Uint8Array> {
  const { bytes } = await device.receiveFile(() =>
    getButton(device, device.t('pdf:export')).click(),
  );
  return bytes;
}

/** Returns the text of each page, with each run of white space as one space. */
export async function readPdfPages(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' ').trim());
}

export async function readPdfText(pdf: Uint8Array): Promise<string> {
  return (await readPdfPages(pdf)).join(' ');
}
