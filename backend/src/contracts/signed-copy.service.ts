import { hasPermission, idSchema, type Contract } from '@standbook/domain';
import { z } from 'zod';
import type { AppContext } from '../context';
import { runTransaction, type Executor } from '../database/database';
import { createDocumentReader } from '../documents/documents.repository';
import { defineJob } from '../jobs/job';
import { enqueueMail } from '../mail/mail.service';
import { computeSha256, storeFile } from '../media/media-storage';
import { PDF_CONTENT_TYPE, readSignedFiles } from './contract-files';
import { createSignedCopyMail, getContractFileName } from './contract-mails';
import { findContract, type ContractKey } from './contracts.repository';
import { renderSignedCopy } from './signed-copy/render-signed-copy';

export async function createSignedCopy(
  { config, database, logger }: AppContext,
  contract: Contract,
): Promise<Uint8Array> {
  const files = await readSignedFiles(config, database, contract);
  return renderSignedCopy(contract, files, logger);
}

/** Falls back to the contract's author, unless that member can no longer read it. */
async function findSellerEmail(
  executor: Executor,
  { companyId, parties, createdBy }: Contract,
): Promise<string | null> {
  if (parties.seller.email) return parties.seller.email;
  const reader = createDocumentReader(executor, companyId);
  const author = (await reader.listByEntity('member')).find(
    ({ userId, status }) => userId === createdBy && status === 'active',
  );
  const role = (await reader.listByEntity('role')).find(
    ({ id }) => id === author?.roleId,
  );
  return author && role && hasPermission(role, 'contract', 'r')
    ? author.email
    : null;
}

async function mailSignedCopy(
  context: AppContext,
  key: ContractKey,
): Promise<void> {
  const { config, database } = context;
  const contract = await findContract(database, key);
  // The company can be deleted before the job runs.
  if (!contract?.signature) return;
  const bytes = await createSignedCopy(context, contract);
  const attachment = {
    companyId: contract.companyId,
    sha256: computeSha256(bytes),
    fileName: getContractFileName(contract),
    contentType: PDF_CONTENT_TYPE,
  };
  await storeFile(config, attachment, bytes);
  const content = createSignedCopyMail(contract, contract.signature);
  const sellerEmail = await findSellerEmail(database, contract);
  const recipients = [sellerEmail, contract.parties.buyer.email].filter(
    (email) => email !== null,
  );
  await runTransaction(database, async (executor) => {
    for (const to of new Set(recipients)) {
      await enqueueMail(executor, {
        to,
        replyTo: recipients.find((email) => email !== to),
        language: contract.language,
        content,
        attachments: [attachment],
      });
    }
  });
}

export const mailSignedCopyJob = defineJob({
  kind: 'mailSignedCopy',
  payloadSchema: z.object({ companyId: idSchema, contractId: idSchema }),
  run: mailSignedCopy,
});
