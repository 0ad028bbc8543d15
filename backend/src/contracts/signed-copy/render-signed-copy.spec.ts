import { PDFDocument } from '@cantoo/pdf-lib';
import { contractSchema, type Contract } from '@standbook/domain';
import {
  buildSignedFields,
  buildUsageDraft,
  createTestId,
} from '@standbook/domain/src/testing';
import { pino } from 'pino';
import { createPdf, createPng } from '../../../test/contract-files';
import type { ContractFile } from '../contract-files';
import { renderSignedCopy } from './render-signed-copy';

async function renderPaperCopy(image: ContractFile): Promise<PDFDocument> {
  const signedFields = buildSignedFields({ method: 'paper' });
  const draft = buildUsageDraft({
    ownerObjectId: createTestId(),
    landUseId: createTestId(),
    ...signedFields,
  });
  const bytes = await renderSignedCopy(
    contractSchema.parse(draft) as Contract,
    { signature: signedFields.signature, pdfBytes: await createPdf(), image },
    pino({ enabled: false }),
  );
  return PDFDocument.load(bytes);
}

describe('the signed copy of a contract signed on paper', () => {
  it('has a photographed scan as its third page', async () => {
    const pdf = await renderPaperCopy({
      contentType: 'image/png',
      bytes: createPng(),
    });

    expect(pdf.getPageCount()).toBe(3);
  });

  it('has the page of a PDF scan as its third page', async () => {
    const pdf = await renderPaperCopy({
      contentType: 'application/pdf',
      bytes: await createPdf(),
    });

    expect(pdf.getPageCount()).toBe(3);
  });

  it('attaches a scan that it cannot show', async () => {
    const pdf = await renderPaperCopy({
      contentType: 'image/jpeg',
      bytes: Buffer.of(0xff, 0xd8, 0xff),
    });

    expect(pdf.getAttachments().map(({ name }) => name)).toContain(
      'signature.jpg',
    );
  });
});
