import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorState,
  LoadingState,
  OverflowMenu,
  Screen,
  showToast,
  type SheetAction,
} from '../../../components';
import {
  selectSyncStatus,
  useAppSelector,
  useSyncClient,
  useWorkspace,
} from '../../../store';
import { QueueSections } from '../components/QueueSections';
import { StatusCard } from '../components/StatusCard';
import { useExportUnsentWork } from '../hooks/useExportUnsentWork';
import { useGetSyncOverviewQuery } from '../lib/syncOverviewApi';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { company } = useWorkspace();
  const syncClient = useSyncClient();
  const exportUnsentWork = useExportUnsentWork();
  const { pendingCount, rejectedCount } = useAppSelector(selectSyncStatus);
  const {
    data: overview,
    isLoading,
    isError,
    refetch,
  } = useGetSyncOverviewQuery();
  const [isSyncing, setIsSyncing] = useState(false);

  const exportAction: SheetAction = {
    label: t('export.action'),
    description: t('export.hint'),
    icon: 'share-outline',
    onPress: exportUnsentWork,
  };

  async function syncNow(): Promise<void> {
    setIsSyncing(true);
    const { kind } = await syncClient.syncNow();
    setIsSyncing(false);
    if (kind === 'offline')
      showToast({ message: t('common:needsConnection'), tone: 'info' });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={company?.name}
      actions={
        pendingCount + rejectedCount > 0 && (
          <OverflowMenu actions={[exportAction]} />
        )
      }
      footer={
        <Button
          icon="sync-outline"
          label={t('syncNow')}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      }
    >
      <StatusCard />
      {isLoading && <LoadingState />}
      {isError && <ErrorState onRetry={refetch} />}
      {overview && !isError && <QueueSections {...overview} />}
    </Screen>
  );
}
