import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Notice, Text } from '../../../components';
import { useExportUnsentWork } from '../hooks/useExportUnsentWork';
import type { SyncOverview } from '../lib/syncOverviewApi';
import { ConflictCard } from './ConflictCard';
import { QueueItemRow } from './QueueItemRow';
import { RejectedCard } from './RejectedCard';

/** Weeks offline can queue thousands of changes, and these lists are not virtualised. */
const MAX_VISIBLE_COUNT = 30;

function HiddenCount({
  totalCount,
}: {
  totalCount: number;
}): ReactElement | null {
  const { t } = useTranslation('sync');
  if (totalCount <= MAX_VISIBLE_COUNT) return null;

  return (
    <Text variant="caption" color="textMuted" align="center">
      {t('andMore', { count: totalCount - MAX_VISIBLE_COUNT })}
    </Text>
  );
}

export function QueueSections({
  pendingItems,
  rejectedItems,
  conflictEntries,
}: SyncOverview): ReactElement {
  const { t } = useTranslation('sync');
  const exportUnsentWork = useExportUnsentWork();
  const needsAttention = rejectedItems.length + conflictEntries.length > 0;
  const isRemovedMember = rejectedItems.some(
    ({ error }) => error?.code === 'NOT_A_MEMBER',
  );

  if (!needsAttention && pendingItems.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('pending.emptyTitle')}
        message={t('pending.emptyMessage')}
      />
    );
  }

  return (
    <>
      {isRemovedMember && (
        <Notice
          tone="info"
          title={t('export.removedTitle')}
          message={t('export.removedMessage')}
          action={{ label: t('export.action'), onPress: exportUnsentWork }}
        />
      )}
      {needsAttention && (
        <Text variant="heading" role="heading">
          {t('needsAttention')}
        </Text>
      )}
      {rejectedItems.slice(0, MAX_VISIBLE_COUNT).map((item) => (
        <RejectedCard key={item.id} item={item} />
      ))}
      <HiddenCount totalCount={rejectedItems.length} />
      {conflictEntries.slice(0, MAX_VISIBLE_COUNT).map((entry) => (
        <ConflictCard key={entry.conflict.id} entry={entry} />
      ))}
      <HiddenCount totalCount={conflictEntries.length} />
      {pendingItems.length > 0 && (
        <Card variant="list" label={t('pending.label')} testID="pending-items">
          {pendingItems.slice(0, MAX_VISIBLE_COUNT).map((item) => (
            <QueueItemRow key={item.id} item={item} />
          ))}
        </Card>
      )}
      <HiddenCount totalCount={pendingItems.length} />
    </>
  );
}
