import {
  sortSpeciesShares,
  sumDecimals,
  TERMS,
  type SpeciesShare,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales';
import { getSeriesColor, useTheme } from '../../theme';
import { Card } from '../Card';
import { KeyValueRow } from '../KeyValueRow';
import { ShareBar } from '../ShareBar';

interface SpeciesMixCardProps {
  label: string;
  speciesShares: readonly SpeciesShare[];
}

export function SpeciesMixCard({
  label,
  speciesShares,
}: SpeciesMixCardProps): ReactElement {
  const { t } = useTranslation('objects');
  const theme = useTheme();
  const format = useFormat();
  const rows = sortSpeciesShares(speciesShares);
  const shares = rows.map(({ share }) => share ?? 0);

  return (
    <Card label={label}>
      {sumDecimals(shares) > 0 && (
        <ShareBar segments={shares.map((value) => ({ value }))} total={100} />
      )}
      {rows.map(({ species, share }, index) => (
        <KeyValueRow
          key={index}
          label={TERMS[format.language].species[species]}
          value={
            share === null
              ? t('detail.shareUnspecified')
              : format.percent(share)
          }
          legendColor={
            share === null ? theme.colors.border : getSeriesColor(theme, index)
          }
        />
      ))}
    </Card>
  );
}
