import type { PullPage, SyncPosition } from '../api';
import type { Transaction } from '../database';
import { adoptEpoch, getEpoch } from './companies';
import { findScope, isCompanyScope, type Scope } from './scopes';
import { storePage } from './storePage';
import type { SyncContext } from './syncContext';
import type { WorkerRun } from './worker';

// A commit rewrites most index pages of a large region, so pages that arrive as
// fast as they are stored share one transaction.
const MAX_PAGES_PER_TRANSACTION = 16;
const COMMIT_DELAY_MS = 50;

interface ReceivedPage extends PullPage {
  requestCursor: string | null;
}

interface ScopePull {
  context: SyncContext;
  scope: Scope;
  run: WorkerRun;
}

interface BatchResult {
  lastPage: PullPage;
  isAccepted: boolean;
  nextPageRequest: Promise<ReceivedPage> | null;
}

async function fetchPage(
  { context: { api, clock }, scope, run }: ScopePull,
  cursor: string | null,
): Promise<ReceivedPage> {
  const scopeQuery = isCompanyScope(scope)
    ? { companyId: scope.id }
    : { regionId: scope.id };
  const page = await clock.measureOffset(() =>
    api.sync.pull({ ...scopeQuery, cursor: cursor ?? undefined }, run.signal),
  );
  return { ...page, requestCursor: cursor };
}

/** Returns false if `page` no longer applies. */
async function acceptPage(
  transaction: Transaction,
  scopeId: string,
  page: ReceivedPage,
): Promise<boolean> {
  const scope = await findScope(transaction, scopeId);
  // The user removed the region during the request.
  if (!scope || scope.cursor !== page.requestCursor) {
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
}

/** Resolves with null if `request` fails or is still pending after the commit delay. */
function waitForPage(
  request: Promise<ReceivedPage>,
): Promise<ReceivedPage | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), COMMIT_DELAY_MS);
    void request
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Stores `page` and up to `maxPageCount - 1` successors, each while the next downloads. */
async function storeBatch(
  transaction: Transaction,
  pull: ScopePull,
  page: ReceivedPage,
  maxPageCount: number,
): Promise<BatchResult> {
  // A long download pauses between pages, so that it never delays a push.
  const shouldPrefetch = page.hasMore && !pull.run.isRerunRequested();
  const nextPageRequest = shouldPrefetch ? fetchPage(pull, page.cursor) : null;
  // `pullScope` handles a failed request after the commit.
  void Promise.allSettled([nextPageRequest]);

  const isAccepted = await acceptPage(transaction, pull.scope.id, page);
  const canContinue =
    isAccepted && maxPageCount > 1 && !pull.context.database.hasWaitingTasks();
  const nextPage =
    canContinue && nextPageRequest && (await waitForPage(nextPageRequest));
  return nextPage
    ? storeBatch(transaction, pull, nextPage, maxPageCount - 1)
    : { lastPage: page, isAccepted, nextPageRequest };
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
  const pull = { context, scope, run };
  let page = await fetchPage(pull, scope.cursor);
  run.reportProgress();
  // The first page commits alone, so that the map shows it at once.
  for (let maxPageCount = 1; ; maxPageCount = MAX_PAGES_PER_TRANSACTION) {
    const { lastPage, isAccepted, nextPageRequest } =
      await context.database.write(
        (transaction) => storeBatch(transaction, pull, page, maxPageCount),
        { isDurable: false },
      );
    const nextPage = await nextPageRequest;
    if (isAccepted && !lastPage.hasMore) {
      return { sequence: lastPage.sequence, epoch: lastPage.epoch };
    }
    if (!isAccepted || !nextPage) {
      run.requestRerun();
      return null;
    }
    page = nextPage;
  }
}
