import { isEntity, type DocumentChange } from '@standbook/domain';
import type { CompanyTransaction } from '../documents/company-transaction';
import { revokeTokens } from '../tokens/tokens.service';
import { mailSignedCopyJob } from './signed-copy.service';
import { SIGNING_TOKEN } from './signing-token';

/** A write listener: only a sent contract has a link, and a signed one is mailed to its parties. */
export async function followContractChanges(
  { executor, companyId }: CompanyTransaction,
  changes: DocumentChange[],
): Promise<void> {
  const contracts = changes
    .map(({ next }) => next)
    .filter((next) => isEntity(next, 'contract'));
  for (const { id, status } of contracts) {
    if (status !== 'sent') {
      await revokeTokens(executor, SIGNING_TOKEN, id);
    }
    if (status === 'signed') {
      await mailSignedCopyJob.enqueue(executor, { companyId, contractId: id });
    }
  }
}
