import { DomainError } from '@standbook/domain';
import { setTimeout as delay } from 'node:timers/promises';
import type { AppContext } from '../context';
import { getEpoch } from '../sync/sync.repository';

const HEALTH_TIMEOUT_MS = 2000;

export async function probeDatabase({
  database,
}: AppContext): Promise<{ status: 'ok' }> {
  const epoch = await Promise.race([
    getEpoch(database),
    delay(HEALTH_TIMEOUT_MS, null, { ref: false }),
  ]);
  if (epoch === null) {
    throw new DomainError('SERVICE_UNAVAILABLE');
  }
  return { status: 'ok' };
}
