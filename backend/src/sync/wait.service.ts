import {
  isSamePosition,
  LONG_POLL_TIMEOUT_MS,
  type SyncPosition,
  type WaitQuery,
} from '@standbook/domain';
import type { AppContext } from '../context';
import { getCompanyAccess } from '../members/memberships.service';

export async function waitForChange(
  { database, changeNotifier }: AppContext,
  userId: string,
  query: WaitQuery,
  signal: AbortSignal,
): Promise<SyncPosition> {
  const { companyId } = query;
  const { position } = await getCompanyAccess(database, userId, companyId);
  if (!isSamePosition(position, query)) {
    return position;
  }
  return changeNotifier.waitForChange(companyId, position, {
    signal,
    timeoutMs: LONG_POLL_TIMEOUT_MS,
  });
}
