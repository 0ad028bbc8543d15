import {
  computeSignatureHash,
  DomainError,
  isEntity,
  type Contract,
  type DocumentChange,
} from '@standbook/domain';
import type { CompanyTransaction } from '../documents/company-transaction';
import { computeSha256 } from '../media/media-storage';
import { readSignedFiles } from './contract-files';

async function verifySignature(
  { context, executor }: CompanyTransaction,
  contract: Contract,
): Promise<void> {
  const { signature, pdfBytes, image } = await readSignedFiles(
    context.config,
    executor,
    contract,
  );
  const expectedHash = await computeSignatureHash(
    {
      contractId: contract.id,
      signer: signature,
      pdfBytes,
      imageBytes: image.bytes,
    },
    computeSha256,
  );
  if (signature.hash !== expectedHash) {
    throw new DomainError('SIGNATURE_HASH_MISMATCH', {
      documentId: contract.id,
    });
  }
}

/** Also checks revisions that lose a conflict, since history keeps their signatures. */
export async function verifySignatures(
  transaction: CompanyTransaction,
  revisions: DocumentChange[],
): Promise<void> {
  for (const { next } of revisions) {
    if (isEntity(next, 'contract') && next.status === 'signed') {
      await verifySignature(transaction, next);
    }
  }
}
