import {
  DomainError,
  type Contract,
  type SendContractRequest,
} from '@standbook/domain';
import type { AppContext } from '../context';
import { writeDocuments } from '../documents/apply-change-set';
import {
  runCompanyTransaction,
  type CompanyTransaction,
} from '../documents/company-transaction';
import { enqueueMail } from '../mail/mail.service';
import { issueToken } from '../tokens/tokens.service';
import { checkContractPermission } from './contract-access';
import { readFrozenPdf } from './contract-files';
import { createSigningRequestMail } from './contract-mails';
import { getContract } from './contracts.repository';
import { SIGNING_TOKEN } from './signing-token';

async function mailSigningLink(
  { context, executor, companyId }: CompanyTransaction,
  contract: Contract,
): Promise<void> {
  const { language, parties } = contract;
  const recipient = parties.buyer.email;
  if (recipient === null) {
    throw new DomainError('CONTRACT_EMAIL_MISSING');
  }
  const { token, expiresAt } = await issueToken(executor, SIGNING_TOKEN, {
    subjectId: contract.id,
    payload: {
      companyId,
      language,
      recipient,
      sellerName: parties.seller.name,
    },
  });
  await enqueueMail(executor, {
    to: recipient,
    replyTo: parties.seller.email ?? undefined,
    language,
    content: createSigningRequestMail(contract, {
      url: `${context.publicUrl}/sign/${token}`,
      expiresAt,
    }),
  });
}

/** Sending a contract again replaces its link and keeps its frozen PDF. */
export async function sendContract(
  context: AppContext,
  userId: string,
  { companyId, contractId, rev }: SendContractRequest & { contractId: string },
): Promise<void> {
  // An outsider must not be able to take the company's lock.
  await checkContractPermission(context.database, { userId, companyId }, 'u');
  await runCompanyTransaction(context, companyId, async (transaction) => {
    const { executor } = transaction;
    const contract = await getContract(executor, { companyId, contractId });
    if (contract.rev !== rev) {
      throw new DomainError('CONTRACT_CHANGED', { documentId: contractId });
    }
    const sentContract: Contract = {
      ...contract,
      status: 'sent',
      sentAt: new Date().toISOString(),
    };
    await writeDocuments(transaction, [sentContract], userId);
    // Throws, and so rolls back, unless the signer will be able to open the PDF.
    await readFrozenPdf(context.config, executor, contract);
    await mailSigningLink(transaction, contract);
  });
}
