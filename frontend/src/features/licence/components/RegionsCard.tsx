import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, KeyValueRow, ShareBar, Text } from '../../../components';
import { useFormat } from '../../../locales';
import { getSeriesColor, useTheme } from '../../../theme';
import type { LicenceOverview } from '../lib/loadLicenceOverview';

export function RegionsCard({
  overview,
}: {
  overview: LicenceOverview;
}): ReactElement {
  const { t } = useTranslation('licence');
  const format = useFormat();
  const theme = useTheme();
  const { regions, snapshotReceivedAt } = overview;
  const serverRegionNames = regions
    .filter(({ isLocal, activeHa }) => !isLocal && activeHa !== null)
    .map(({ name }) => name);

  return (
    <Card label={t('regions.title')} testID="licence-regions">
      {overview.activeHa > 0 && (
        <ShareBar
          segments={regions.map(({ activeHa }) => ({ value: activeHa ?? 0 }))}
        />
      )}
      {regions.map(({ id, name, activeHa }, index) => (
        <KeyValueRow
          key={id}
          label={name}
          value={
            activeHa === null ? t('regions.unknown') : format.hectares(activeHa)
          }
          legendColor={getSeriesColor(theme, index)}
        />
      ))}
      {serverRegionNames.length > 0 && snapshotReceivedAt !== null && (
        <Text variant="caption" color="textMuted">
          {t('regions.fromServer', {
            names: serverRegionNames.join(', '),
            time: format.recentTime(snapshotReceivedAt),
          })}
        </Text>
      )}
    </Card>
  );
}
