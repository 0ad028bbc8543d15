import { DomainError } from '@standbook/domain';
import type { AppContext } from '../context';
import type { Executor } from '../database/database';
import {
  runCompanyTransaction,
  type CompanyTransaction,
} from '../documents/company-transaction';
import { findImport, type ImportRecord } from './imports.repository';

export async function getImportRecord(
  executor: Executor,
  importId: string,
): Promise<ImportRecord> {
  const record = await findImport(executor, importId);
  if (!record) throw new DomainError('NOT_FOUND', { importId });
  return record;
}

/** Runs `work` under the company's lock, with the import as it is then. */
export async function runImportTransaction<Result>(
  context: AppContext,
  importId: string,
  work: (
    transaction: CompanyTransaction,
    record: ImportRecord,
  ) => Promise<Result>,
): Promise<Result> {
  const { companyId } = await getImportRecord(context.database, importId);
  return runCompanyTransaction(context, companyId, async (transaction) =>
    work(transaction, await getImportRecord(transaction.executor, importId)),
  );
}
