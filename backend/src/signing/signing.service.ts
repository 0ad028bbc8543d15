import {
  computeSignatureHash,
  DomainError,
  type Contract,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context';
import { readFrozenPdf } from '../contracts/contract-files';
import { getContract } from '../contracts/contracts.repository';
import { createSignedCopy } from '../contracts/signed-copy.service';
import { SIGNING_TOKEN } from '../contracts/signing-token';
import { writeDocuments } from '../documents/apply-change-set';
import {
  runCompanyTransaction,
  type CompanyTransaction,
} from '../documents/company-transaction';
import { computeSha256, storeFile } from '../media/media-storage';
import { insertMediaIfAbsent } from '../media/media.repository';
import { consumeToken } from '../tokens/tokens.service';
import type { SignatureRequestDto } from './dto/signing.dto';
import { getLinkState } from './link-state';
import { parseSignatureImage } from './signature-image';

/** Returns the attachment id. */
async function storeSignatureImage(
  { context, executor, companyId }: CompanyTransaction,
  contractId: string,
  bytes: Buffer,
): Promise<string> {
  const fileKey = { companyId, sha256: computeSha256(bytes) };
  await storeFile(context.config, fileKey, bytes);
  const { id } = await insertMediaIfAbsent(executor, {
    ...fileKey,
    id: randomUUID(),
    documentId: contractId,
    contentType: 'image/png',
    sizeBytes: bytes.length,
    uploadedBy: null,
    createdAt: new Date(),
  });
  return id;
}

async function writeSignature(
  transaction: CompanyTransaction,
  contract: Contract,
  { signerName, imageBytes }: { signerName: string; imageBytes: Buffer },
): Promise<void> {
  const { context, executor } = transaction;
  const signedAt = new Date().toISOString();
  const signer = { method: 'email', signerName, signedAt } as const;
  const pdfBytes = await readFrozenPdf(context.config, executor, contract);
  const hash = await computeSignatureHash(
    { contractId: contract.id, signer, pdfBytes, imageBytes },
    computeSha256,
  );
  const imageAttachment = await storeSignatureImage(
    transaction,
    contract.id,
    imageBytes,
  );
  const signedContract: Contract = {
    ...contract,
    status: 'signed',
    signature: { ...signer, imageAttachment, hash },
  };
  await writeDocuments(transaction, [signedContract]);
}

export async function signContract(
  context: AppContext,
  token: string,
  { signerName, image }: SignatureRequestDto,
): Promise<void> {
  const state = await getLinkState(context.database, token);
  if (state.kind !== 'open') {
    throw new DomainError('TOKEN_INVALID');
  }
  const imageBytes = parseSignatureImage(image);
  const { companyId } = state.link;
  await runCompanyTransaction(context, companyId, async (transaction) => {
    // Throws if the link was used or revoked while this request waited for the lock.
    const { subjectId } = await consumeToken(
      transaction.executor,
      SIGNING_TOKEN,
      token,
    );
    const contract = await getContract(transaction.executor, {
      companyId,
      contractId: subjectId,
    });
    await writeSignature(transaction, contract, { signerName, imageBytes });
  });
}

/** The frozen PDF while the link is open, and the signed copy once it is used. */
export async function getLinkPdf(
  context: AppContext,
  token: string,
): Promise<{ contract: Contract; bytes: Uint8Array }> {
  const { config, database } = context;
  const state = await getLinkState(database, token);
  if (state.kind !== 'open' && state.kind !== 'signed') {
    throw new DomainError('TOKEN_INVALID');
  }
  const { contract } = state;
  const bytes =
    state.kind === 'open'
      ? await readFrozenPdf(config, database, contract)
      : await createSignedCopy(context, contract);
  return { contract, bytes };
}
