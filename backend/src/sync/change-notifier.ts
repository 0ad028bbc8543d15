import { isSamePosition, type SyncPosition } from '@standbook/domain';
import type { Logger } from 'pino';
import type { Database } from '../database/database';
import { listPositions } from './sync.repository';

const POLL_INTERVAL_MS = 150;

interface Waiter {
  companyId: string;
  position: SyncPosition;
  finish(position: SyncPosition): void;
}

/**
 * Wakes long polls. One query per interval serves all waiters of this instance
 * and sees the commits of every instance; a waiter holds no connection.
 */
export class ChangeNotifier {
  private readonly waiters = new Set<Waiter>();
  private readonly pollTimer = setInterval(
    () => void this.pollPositions(),
    POLL_INTERVAL_MS,
  );
  private isPolling = false;
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  get waiterCount(): number {
    return this.waiters.size;
  }

  /** Resolves with the new position, or with `position` on timeout, abort or shutdown. */
  waitForChange(
    companyId: string,
    position: SyncPosition,
    { signal, timeoutMs }: { signal: AbortSignal; timeoutMs: number },
  ): Promise<SyncPosition> {
    if (this.isClosed || signal.aborted) {
      return Promise.resolve(position);
    }
    return new Promise((resolve) => {
      const finish = (result: SyncPosition): void => {
        clearTimeout(timer);
        this.waiters.delete(waiter);
        resolve(result);
      };
      const waiter = { companyId, position, finish };
      const timer = setTimeout(finish, timeoutMs, position);
      signal.addEventListener('abort', () => finish(position), { once: true });
      this.waiters.add(waiter);
    });
  }

  /** Spares this instance's waiters the rest of the interval. */
  notifyCommit(companyId: string): void {
    if ([...this.waiters].some((waiter) => waiter.companyId === companyId)) {
      void this.pollPositions();
    }
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.pollTimer);
    this.waiters.forEach((waiter) => waiter.finish(waiter.position));
  }

  private async pollPositions(): Promise<void> {
    if (this.isPolling || this.waiters.size === 0) {
      return;
    }
    this.isPolling = true;
    try {
      await this.finishAdvancedWaiters([...this.waiters]);
    } catch (error) {
      this.logger.warn({ error }, 'Polling for changes failed');
    } finally {
      this.isPolling = false;
    }
  }

  private async finishAdvancedWaiters(waiters: Waiter[]): Promise<void> {
    const companyIds = [...new Set(waiters.map(({ companyId }) => companyId))];
    const rows = await listPositions(this.database, companyIds);
    const positions = new Map(
      rows.map(({ companyId, ...position }) => [companyId, position]),
    );
    for (const waiter of waiters) {
      const position = positions.get(waiter.companyId);
      if (position && !isSamePosition(waiter.position, position)) {
        waiter.finish(position);
      }
    }
  }
}
