import type { PullPage, SyncPosition } from '../api';
import { adoptEpoch, getEpoch } from './companies';
import { findScope, isCompanyScope, type Scope } from './scopes';
import { storePage } from './storePage';
import type { SyncContext } from './syncContext';
import type { WorkerRun } from './worker';

function fetchPage(
  { api, clock }: SyncContext,
  scope: Scope,
  cursor: string | null,
  signal: AbortSignal,
): Promise<PullPage> {
  const scopeQuery = isCompanyScope(scope)
    ? { companyId: scope.id }
    : { regionId: scope.id };
  return clock.measureOffset(() =>
    api.sync.pull({ ...scopeQuery, cursor: cursor ?? undefined }, signal),
  );
}

/** Returns false if `page`, which was requested with `cursor`, no longer applies. */
function acceptPage(
  { database }: SyncContext,
  scopeId: string,
  cursor: string | null,
  page: PullPage,
): Promise<boolean> {
  return database.write(
    async (transaction) => {
      const scope = await findScope(transaction, scopeId);
      // The user removed the region during the request.
      if (!scope || scope.cursor !== cursor) {
        return false;
      }
      const epoch = await getEpoch(transaction, scope.companyId);
      if (epoch !== page.epoch) {
        await adoptEpoch(transaction, scope.companyId, page.epoch);
      }
      // After a restore, the replay goes first so that its documents never vanish.
      if (epoch !== page.epoch && epoch !== null) {
        return false;
      }
      await storePage(transaction, scope, page);
      return true;
    },
    { isDurable: false },
  );
}

/**
 * Pulls `scope` to its end and returns the server's position. Returns null if it
 * stopped early, in which case another run is requested.
 */
export async function pullScope(
  context: SyncContext,
  scope: Scope,
  run: WorkerRun,
): Promise<SyncPosition | null> {
  let cursor = scope.cursor;
  let page = await fetchPage(context, scope, cursor, run.signal);
  run.reportProgress();
  for (;;) {
    // A long download pauses between pages, so that it never delays a push.
    const shouldPrefetch: boolean = page.hasMore && !run.isRerunRequested();
    const [nextPage, isAccepted]: [PullPage | null, boolean] =
      await Promise.all([
        shouldPrefetch
          ? fetchPage(context, scope, page.cursor, run.signal)
          : null,
        acceptPage(context, scope.id, cursor, page),
      ]);
    if (isAccepted && !page.hasMore) {
      return { sequence: page.sequence, epoch: page.epoch };
    }
    if (!isAccepted || !nextPage) {
      run.requestRerun();
      return null;
    }
    cursor = page.cursor;
    page = nextPage;
  }
}
