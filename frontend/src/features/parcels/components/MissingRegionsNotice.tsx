import type { Region } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useNameList, useRunAction } from '../../../components';
import { useSyncClient } from '../../../store';

export function MissingRegionsNotice({
  regions,
}: {
  regions: Region[];
}): ReactElement | null {
  const { t } = useTranslation('parcels');
  const formatNames = useNameList();
  const runAction = useRunAction();
  const syncClient = useSyncClient();
  if (regions.length === 0) return null;

  async function downloadRegions(): Promise<void> {
    for (const { id } of regions) await syncClient.downloadRegion(id);
  }

  return (
    <Notice
      tone="info"
      icon="cloud-download-outline"
      message={t('search.missingRegions', {
        count: regions.length,
        names: formatNames(regions.map(({ name }) => name)),
      })}
      action={{
        label: t('search.download'),
        onPress: () => runAction(downloadRegions, t('search.downloadQueued')),
      }}
    />
  );
}
