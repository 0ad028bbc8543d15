import { hasErrorCode, type SyncPosition } from '../api';
import { getEpoch, removeCompany } from './companies';
import { pullScope } from './pull';
import { pushChangeSets, retryRejectedReplays } from './push';
import { runIsolatedTasks } from './runIsolatedTasks';
import { findScope, reconcileRegionScopes } from './scopes';
import type { SyncContext } from './syncContext';
import type { WorkerRun } from './worker';

export interface CompanyRun extends WorkerRun {
  companyId: string;
  /** Receives the position that the company scope has reached. */
  onPosition(position: SyncPosition): void;
}

async function pushCompany(
  context: SyncContext,
  { companyId, signal }: CompanyRun,
): Promise<void> {
  const epoch = await context.database.read((reader) =>
    getEpoch(reader, companyId),
  );
  if (epoch !== null) {
    await pushChangeSets(context, { companyId, epoch }, signal);
  }
}

async function pullCompanyScope(
  context: SyncContext,
  run: CompanyRun,
): Promise<SyncPosition | null> {
  const scope = await context.database.read((reader) =>
    findScope(reader, run.companyId),
  );
  try {
    return scope && (await pullScope(context, scope, run));
  } catch (error) {
    if (!hasErrorCode(error, 'NOT_A_MEMBER')) {
      throw error;
    }
    await removeCompany(context, run.companyId);
    run.requestRerun();
    return null;
  }
}

async function pullCompany(
  context: SyncContext,
  run: CompanyRun,
): Promise<void> {
  const position = await pullCompanyScope(context, run);
  if (!position) {
    return;
  }
  run.onPosition(position);
  const regionScopes = await context.database.write(
    (transaction) => reconcileRegionScopes(transaction, run.companyId),
    { isDurable: false },
  );
  await runIsolatedTasks(regionScopes, async (scope) => {
    await pullScope(context, scope, run);
  });
  // After the pull, so that the long poll reports whatever this retry missed.
  const target = { companyId: run.companyId, epoch: position.epoch };
  if (await retryRejectedReplays(context, target, run.signal)) {
    run.requestRerun();
  }
}

/**
 * Pushes, then pulls even if the push failed. The pull is also what resolves a
 * push's `EPOCH_MISMATCH` or `NOT_A_MEMBER`, and then requests another run.
 */
export async function syncCompany(
  context: SyncContext,
  run: CompanyRun,
): Promise<void> {
  const [pushResult] = await Promise.allSettled([pushCompany(context, run)]);
  await pullCompany(context, run);
  if (pushResult.status === 'fulfilled') {
    return;
  }
  const isResolvedByPull =
    run.isRerunRequested() &&
    hasErrorCode(pushResult.reason, 'EPOCH_MISMATCH', 'NOT_A_MEMBER');
  if (!isResolvedByPull) {
    throw pushResult.reason;
  }
}
