import {
  DomainError,
  type Actor,
  type DocumentChange,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context';
import { runTransaction, type Transaction } from '../database/database';
import { insertCounter, lockCounter } from './counters.repository';

/** A transaction that holds the company's write lock. */
export interface CompanyTransaction {
  context: AppContext;
  companyId: string;
  executor: Transaction;
}

/**
 * Runs after a change set is stored, in its transaction, with the changes that
 * became current. Throwing a `DomainError` rejects the change set. Anything slow
 * or external belongs in a job that the listener enqueues.
 */
export type WriteListener = (
  transaction: CompanyTransaction,
  changes: DocumentChange[],
  actor: Actor,
) => Promise<void>;

type Work<Result> = (transaction: CompanyTransaction) => Promise<Result>;

/**
 * Serialises the writers of one company. They queue in this process before they
 * take a connection, so a busy company holds one and cannot drain the pool; the
 * row lock orders them across instances. Calls must not be nested.
 */
export async function runCompanyTransaction<Result>(
  context: AppContext,
  companyId: string,
  work: Work<Result>,
): Promise<Result> {
  const result = await context.companyMutex.runExclusive(companyId, () =>
    runTransaction(context.database, async (executor) => {
      if (!(await lockCounter(executor, companyId))) {
        throw new DomainError('NOT_FOUND', { companyId });
      }
      return work({ context, companyId, executor });
    }),
  );
  context.changeNotifier.notifyCommit(companyId);
  return result;
}

export function runNewCompanyTransaction<Result>(
  context: AppContext,
  work: Work<Result>,
): Promise<Result> {
  const companyId = randomUUID();
  return runTransaction(context.database, async (executor) => {
    await insertCounter(executor, companyId);
    return work({ context, companyId, executor });
  });
}

/** Undoes the writes of `work` if it throws, and keeps the outer transaction usable. */
export function runWithSavepoint<Result>(
  transaction: CompanyTransaction,
  work: Work<Result>,
): Promise<Result> {
  return transaction.executor.transaction((executor) =>
    work({ ...transaction, executor }),
  );
}
