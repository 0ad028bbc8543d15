import {
  DomainError,
  type Contract,
  type ContractSignature,
} from '@standbook/domain';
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

export interface SignedFiles {
  signature: ContractSignature;
  pdfBytes: Buffer;
  /** The drawn signature, or the scan. */
  image: ContractFile;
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

async function readContractFile(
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

export async function readSignedFiles(
  config: Config,
  executor: Executor,
  contract: Contract,
): Promise<SignedFiles> {
  const { id, signature } = contract;
  if (!signature) {
    throw new DomainError('CONTRACT_STATE_INVALID', { documentId: id });
  }
  return {
    signature,
    pdfBytes: await readFrozenPdf(config, executor, contract),
    image: await readContractFile(
      config,
      executor,
      contract,
      signature.imageAttachment,
    ),
  };
}
