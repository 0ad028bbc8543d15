import type { Region } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '../../../components';
import { useFormat } from '../../../locales';
import { selectSyncStatus, useAppSelector } from '../../../store';
import { useTheme } from '../../../theme';
import { useRegionDownload } from '../hooks/useRegionDownload';
import { MapBanner } from './MapBanner';

export function DownloadBanner({
  region,
}: {
  region: Region;
}): ReactElement | null {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { colors } = useTheme();
  const syncKind = useAppSelector((state) => selectSyncStatus(state).kind);
  const download = useRegionDownload(region);

  if (!download?.isIncomplete) return null;
  if (syncKind === 'offline' || syncKind === 'error') {
    return (
      <MapBanner
        leading={
          <Icon name="cloud-offline-outline" size={20} color="textMuted" />
        }
        title={t('download.waitingTitle', { region: region.name })}
        message={t('download.waitingMessage')}
      />
    );
  }
  const title = t('download.title', { region: region.name });
  return (
    <MapBanner
      leading={<ActivityIndicator aria-label={title} color={colors.primary} />}
      title={title}
      message={t('download.progress', {
        count: download.receivedCount,
        formattedCount: format.number(download.receivedCount),
      })}
    />
  );
}
