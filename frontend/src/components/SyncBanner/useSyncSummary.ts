import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormat, type Formatter } from '../../locales';
import { selectSyncStatus, useAppSelector } from '../../store';
import type { SyncStatus } from '../../sync';
import type { ColorName } from '../../theme';
import type { IconName } from '../Icon';

interface SyncSummary {
  status: SyncStatus;
  icon: IconName;
  color: ColorName;
  text: string;
  /** A second line with the time of the last sync, when `text` has no room for it. */
  lastSyncText?: string | null;
}

function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function summariseStatus(
  status: SyncStatus,
  t: TFunction<'sync'>,
  format: Formatter,
): Omit<SyncSummary, 'status'> {
  const attentionCount = status.rejectedCount + status.conflictCount;
  const attentionText = t('banner.attention', { count: attentionCount });
  const lastSyncText =
    status.lastSyncedAt === null
      ? null
      : t('banner.lastSynced', {
          time: format.recentTime(status.lastSyncedAt),
        });

  function describeStoppedQueue(
    headline: string,
  ): Pick<SyncSummary, 'text' | 'lastSyncText'> {
    if (status.pendingCount === 0)
      return { text: joinParts(headline, lastSyncText) };
    const waitingText = t('banner.waiting', { count: status.pendingCount });
    return { text: joinParts(headline, waitingText), lastSyncText };
  }

  // It stays on one line, so that the bar keeps its height on each save.
  const syncingText = joinParts(
    status.pendingCount > 0
      ? t('banner.sending', { total: format.number(status.pendingCount) })
      : t('status.syncing'),
    lastSyncText,
  );

  switch (status.kind) {
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        color: 'textMuted',
        ...describeStoppedQueue(t('status.offline')),
      };
    case 'syncing':
      return {
        icon: 'sync-outline',
        color: 'textMuted',
        text: status.downloadedCount
          ? t('banner.downloading', {
              total: format.number(status.downloadedCount),
            })
          : syncingText,
      };
    case 'error':
      return {
        icon: 'alert-circle-outline',
        color: 'danger',
        ...(status.reason === 'rejected'
          ? { text: attentionText, lastSyncText }
          : describeStoppedQueue(t('status.error'))),
      };
    case 'synced':
      if (attentionCount > 0)
        return {
          icon: 'git-compare-outline',
          color: 'warning',
          text: attentionText,
          lastSyncText,
        };
      return {
        icon: 'cloud-done-outline',
        color: 'textMuted',
        text: status.lastSyncedAt
          ? t('banner.synced', { time: format.recentTime(status.lastSyncedAt) })
          : t('status.synced'),
      };
  }
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const status = useAppSelector(selectSyncStatus);

  return { status, ...summariseStatus(status, t, format) };
}
