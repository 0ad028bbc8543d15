import type { Region } from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { useConfirm, useRunAction } from '../../../components';
import { useFormat } from '../../../locales';
import {
  selectIsOffline,
  useAppSelector,
  useListRegionDownloadsQuery,
  useSyncClient,
} from '../../../store';
import type { RegionDownload } from '../../../sync';

export type DownloadState = 'absent' | 'waiting' | 'running' | 'complete';

interface RegionDownloads {
  isLoading: boolean;
  getState: (region: Region) => DownloadState;
  describeState: (region: Region) => string;
  startDownload: (region: Region) => Promise<unknown>;
  startAllDownloads: (companyId: string) => Promise<unknown>;
  removeDownload: (region: Region) => Promise<void>;
}

export function useRegionDownloads(): RegionDownloads {
  const { t } = useTranslation('menu');
  const format = useFormat();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const syncClient = useSyncClient();
  const isOffline = useAppSelector(selectIsOffline);
  const { data: downloads = [], isLoading } = useListRegionDownloadsQuery();

  function findDownload(region: Region): RegionDownload | undefined {
    return downloads.find((download) => download.region.id === region.id);
  }

  function getState(region: Region): DownloadState {
    const state = findDownload(region)?.state ?? 'notDownloaded';
    if (state === 'notDownloaded') return 'absent';
    if (state === 'downloaded') return 'complete';
    return isOffline ? 'waiting' : 'running';
  }

  async function removeDownload({ id, name }: Region): Promise<void> {
    const isConfirmed = await confirm({
      title: t('download.removeTitle', { name }),
      message: t('download.removeMessage'),
      confirmLabel: t('download.remove'),
    });
    if (isConfirmed)
      await runAction(
        () => syncClient.removeRegion(id),
        t('download.removed', { name }),
      );
  }

  return {
    isLoading,
    getState,
    describeState: (region) =>
      t(`download.${getState(region)}`, {
        total: format.number(findDownload(region)?.receivedCount ?? 0),
      }),
    startDownload: (region) =>
      runAction(() => syncClient.downloadRegion(region.id)),
    startAllDownloads: (companyId) =>
      runAction(() => syncClient.downloadAllRegions(companyId)),
    removeDownload,
  };
}
