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
}

/** Appends what is most useful to know: the pending count, otherwise the time of the last sync. */
function appendDetail(
  headline: string,
  status: SyncStatus,
  t: TFunction<'sync'>,
  format: Formatter,
): string {
  if (status.pendingCount > 0)
    return `${headline} · ${t('banner.waiting', { count: status.pendingCount })}`;
  if (status.lastSyncedAt === null) return headline;
  return `${headline} · ${t('banner.lastSynced', { time: format.recentTime(status.lastSyncedAt) })}`;
}

function summarizeStatus(
  status: SyncStatus,
  t: TFunction<'sync'>,
  format: Formatter,
): Omit<SyncSummary, 'status'> {
  const attentionCount = status.rejectedCount + status.conflictCount;
  const attentionText = t('banner.attention', { count: attentionCount });

  switch (status.kind) {
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        color: 'textMuted',
        text: appendDetail(t('status.offline'), status, t, format),
      };
    case 'syncing':
      return {
        icon: 'sync-outline',
        color: 'textMuted',
        text: status.downloadedCount
          ? t('banner.downloading', {
              total: format.number(status.downloadedCount),
            })
          : appendDetail(t('status.syncing'), status, t, format),
      };
    case 'error':
      return {
        icon: 'alert-circle-outline',
        color: 'danger',
        text:
          status.reason === 'rejected'
            ? attentionText
            : appendDetail(t('status.error'), status, t, format),
      };
    case 'synced':
      if (attentionCount > 0)
        return {
          icon: 'git-compare-outline',
          color: 'warning',
          text: attentionText,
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

  return { status, ...summarizeStatus(status, t, format) };
}
