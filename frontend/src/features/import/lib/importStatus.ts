import type { ImportStatus } from '@standbook/domain';
import type { Import } from '../../../api';
import type { Tone } from '../../../components';

export const STATUS_TONES: Record<ImportStatus, Tone> = {
  draft: 'neutral',
  running: 'info',
  finished: 'success',
  failed: 'danger',
  undoing: 'info',
  undone: 'neutral',
};

export function isWriting({ status }: Import): boolean {
  return status === 'running' || status === 'undoing';
}

export function countWritten({ account }: Pick<Import, 'account'>): number {
  return account.storedCount + account.updatedCount;
}

export function getProgress(record: Import): {
  doneCount: number;
  totalCount: number;
} {
  return record.status === 'undoing'
    ? {
        doneCount: record.revertedCount + record.keptCount,
        totalCount: countWritten(record),
      }
    : {
        doneCount: countWritten(record) + record.account.skippedCount,
        totalCount: record.featureCount,
      };
}
