import { DomainError, type ErrorDetails } from '@standbook/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { changeSetResults } from '../database/schema';
import type { CompanyTransaction } from './company-transaction';

export interface ChangeSetResult {
  changeSetId: string;
  /** Null if the change set was applied. */
  error: DomainError | null;
}

export async function insertChangeSetResult(
  { executor, companyId }: CompanyTransaction,
  { changeSetId, error }: ChangeSetResult,
): Promise<void> {
  await executor.insert(changeSetResults).values({
    companyId,
    changeSetId,
    errorCode: error?.code,
    errorDetails: error && JSON.stringify(error.details),
    receivedAt: new Date(),
  });
}

export async function listChangeSetResults(
  { executor, companyId }: CompanyTransaction,
  changeSetIds: string[],
): Promise<ChangeSetResult[]> {
  const rows = await executor
    .select()
    .from(changeSetResults)
    .where(
      and(
        eq(changeSetResults.companyId, companyId),
        inArray(changeSetResults.changeSetId, changeSetIds),
      ),
    );
  return rows.map(({ changeSetId, errorCode, errorDetails }) => ({
    changeSetId,
    error:
      errorCode &&
      new DomainError(
        errorCode,
        JSON.parse(errorDetails ?? '{}') as ErrorDetails,
      ),
  }));
}
