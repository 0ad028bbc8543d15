import { DomainError, type Contract } from '@standbook/domain';
import { readFile } from 'node:fs/promises';
import type { Config } from '../config/config';
import type { Executor } from '../database/database';
import { getFilePath } from '../media/media-storage';
import { findMedia, type MediaRow } from '../media/media.repository';

export const PDF_CONTENT_TYPE = 'application/pdf';

export interface ContractFile {
  contentType: string;
  bytes: Buffer;
}

/** A file that was uploaded for another document counts as missing. */
async function getContractMedia(
  executor: Executor,
  { id, companyId }: Contract,
  attachmentId: string | null,
): Promise<MediaRow> {
  const media = attachmentId ? await findMedia(executor, attachmentId) : null;
  if (media?.companyId !== companyId || media.documentId !== id) {
    throw new DomainError('CONTRACT_FILE_MISSING', { documentId: id });
  }
  return media;
}

export async function readContractFile(
  config: Config,
  executor: Executor,
  contract: Contract,
  attachmentId: string | null,
): Promise<ContractFile> {
  const media = await getContractMedia(executor, contract, attachmentId);
  return {
    contentType: media.contentType,
    bytes: await readFile(getFilePath(config, media)),
  };
}

export async function readFrozenPdf(
  config: Config,
  executor: Executor,
  contract: Contract,
): Promise<Buffer> {
  const { contentType, bytes } = await readContractFile(
    config,
    executor,
    contract,
    contract.pdfAttachment,
  );
  if (contentType !== PDF_CONTENT_TYPE) {
    throw new DomainError('MEDIA_TYPE_UNSUPPORTED', {
      documentId: contract.id,
    });
  }
  return bytes;
}
