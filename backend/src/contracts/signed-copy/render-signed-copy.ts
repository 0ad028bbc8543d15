import fontkit from '@cantoo/fontkit';
import {
  PageSizes,
  PDFDocument,
  StandardFonts,
  type PDFFont,
  type PDFImage,
} from '@cantoo/pdf-lib';
import {
  describeContract,
  FILE_EXTENSIONS,
  serialiseSignerData,
  type Contract,
  type ContractFact,
  type ContractSignature,
} from '@standbook/domain';
import { readFile } from 'node:fs/promises';
import type { Logger } from 'pino';
import { FONT_PATHS } from '../../font-paths';
import { computeSha256 } from '../../media/media-storage';
import {
  PDF_CONTENT_TYPE,
  type ContractFile,
  type SignedFiles,
} from '../contract-files';
import { getContractName } from '../contract-mails';
import { describeSignature } from '../signature-facts';
import { PAGE_MARGIN, PageWriter } from './page-writer';
import { RECORD_TEXTS } from './record-texts';

interface SignatureRecord {
  signature: ContractSignature;
  signerData: string;
  imageFileName: string;
  drawing: PDFImage | null;
}

async function embedFont(pdf: PDFDocument, path: string): Promise<PDFFont> {
  // Without ligatures, text that is copied from the page equals what was hashed.
  return pdf.embedFont(await readFile(path), {
    subset: true,
    features: { liga: false, calt: false },
  });
}

function embedImage(
  pdf: PDFDocument,
  { contentType, bytes }: ContractFile,
): Promise<PDFImage> {
  // The JPEG reader ignores the offset of a pooled Buffer, so it gets a copy.
  return contentType === 'image/png'
    ? pdf.embedPng(bytes)
    : pdf.embedJpg(new Uint8Array(bytes));
}

async function appendScan(pdf: PDFDocument, scan: ContractFile): Promise<void> {
  if (scan.contentType === PDF_CONTENT_TYPE) {
    const source = await PDFDocument.load(scan.bytes);
    const pages = await pdf.copyPages(source, source.getPageIndices());
    pages.forEach((page) => pdf.addPage(page));
    return;
  }
  const image = await embedImage(pdf, scan);
  const [pageWidth, pageHeight] = PageSizes.A4;
  const size = image.scaleToFit(
    pageWidth - PAGE_MARGIN,
    pageHeight - PAGE_MARGIN,
  );
  pdf.addPage(PageSizes.A4).drawImage(image, {
    x: (pageWidth - size.width) / 2,
    y: (pageHeight - size.height) / 2,
    ...size,
  });
}

function listRecordFacts(
  contract: Contract,
  signature: ContractSignature,
): ContractFact[] {
  const { language, parties } = contract;
  const texts = RECORD_TEXTS[language];
  const { partyRoles } = describeContract(contract);
  const recipient = signature.method === 'email' ? parties.buyer.email : null;
  return [
    ...describeSignature(signature, language),
    ...(recipient ? [{ label: texts.linkRecipient, value: recipient }] : []),
    { label: partyRoles.buyer, value: parties.buyer.name },
    { label: partyRoles.seller, value: parties.seller.name },
    { label: texts.contractId, value: contract.id },
  ];
}

async function appendRecordPage(
  pdf: PDFDocument,
  contract: Contract,
  { signature, signerData, imageFileName, drawing }: SignatureRecord,
): Promise<void> {
  const texts = RECORD_TEXTS[contract.language];
  const writer = new PageWriter(pdf.addPage(PageSizes.A4), {
    regular: await embedFont(pdf, FONT_PATHS.regular),
    bold: await embedFont(pdf, FONT_PATHS.bold),
    monospace: await pdf.embedFont(StandardFonts.CourierBold),
  });
  writer.writeText(texts.title, 'title');
  writer.writeText(getContractName(contract), 'muted');
  writer.addSpace(10);
  if (drawing) writer.drawImage(drawing);
  for (const { label, value } of listRecordFacts(contract, signature)) {
    writer.writeFact(label, value);
  }
  writer.addSpace(10);
  writer.writeText(texts.hash, 'heading');
  writer.writeBox([signature.hash], 'code');
  writer.writeText(texts.signerData, 'heading');
  writer.writeBox([signerData], 'body');
  writer.writeText(texts.checkHeading, 'heading');
  writer.writeText(texts.checkBody, 'body');
  writer.writeBox(
    [
      'pdfdetach -saveall signed-copy.pdf',
      'cat contract.pdf signer-data.txt | sha256sum',
      `sha256sum ${imageFileName}`,
    ],
    'code',
  );
  writer.writeText(texts.checkNote, 'muted');
}

/** The frozen pages, the signature record and any scan, with the hashed files attached. */
export async function renderSignedCopy(
  contract: Contract,
  { signature, pdfBytes, image }: SignedFiles,
  logger: Logger,
): Promise<Uint8Array> {
  const isScan = signature.method === 'paper';
  const imageFileName = `signature.${FILE_EXTENSIONS[image.contentType]}`;
  const signerData = serialiseSignerData(
    contract.id,
    signature,
    computeSha256(image.bytes),
  );
  // A file that cannot be shown, such as an encrypted scan, is still attached.
  function logUnreadableImage(error: unknown): null {
    logger.warn(
      { error, contractId: contract.id },
      'Embedding the signature image failed',
    );
    return null;
  }

  const pdf = await PDFDocument.load(pdfBytes);
  pdf.registerFontkit(fontkit);
  const drawing = isScan
    ? null
    : await embedImage(pdf, image).catch(logUnreadableImage);
  await appendRecordPage(pdf, contract, {
    signature,
    signerData,
    imageFileName,
    drawing,
  });
  if (isScan) await appendScan(pdf, image).catch(logUnreadableImage);
  await pdf.attach(pdfBytes, 'contract.pdf', { mimeType: PDF_CONTENT_TYPE });
  await pdf.attach(Buffer.from(signerData), 'signer-data.txt', {
    mimeType: 'text/plain',
  });
  await pdf.attach(image.bytes, imageFileName, { mimeType: image.contentType });
  return pdf.save();
}
