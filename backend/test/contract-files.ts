import { PDFDocument } from '@cantoo/pdf-lib';
import { PNG } from 'pngjs';

/** Opaque black, or transparent if `isBlank`. */
export function createPng({ width = 40, isBlank = false } = {}): Buffer {
  const image = new PNG({ width, height: 20 });
  image.data.fill(Buffer.of(0, 0, 0, isBlank ? 0 : 255));
  return PNG.sync.write(image);
}

export async function createPdf(pageCount = 1): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  while (pdf.getPageCount() < pageCount) {
    pdf.addPage().drawText('Stumpage contract');
  }
  return Buffer.from(await pdf.save());
}
