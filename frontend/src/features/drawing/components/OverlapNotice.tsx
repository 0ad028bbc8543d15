import { sumDecimals, type StandOverlap } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormat } from '../../../locales';

const MAX_LISTED_COUNT = 3;

export function OverlapNotice({
  overlaps,
}: {
  overlaps: StandOverlap[];
}): ReactElement {
  const { t } = useTranslation('drawing');
  const format = useFormat();
  const hiddenCount = overlaps.length - MAX_LISTED_COUNT;
  const totalHa = sumDecimals(overlaps.map(({ overlapHa }) => overlapHa));
  const rows = overlaps
    .slice(0, MAX_LISTED_COUNT)
    .map(({ stand, overlapHa, remainder }) =>
      t(remainder ? 'overlap.row' : 'overlap.covered', {
        name: stand.name,
        area: format.hectares(overlapHa),
      }),
    );
  if (hiddenCount > 0) rows.push(t('save.more', { count: hiddenCount }));

  return (
    <Notice
      title={t('overlap.title', {
        count: overlaps.length,
        area: format.hectares(totalHa),
      })}
      message={[...rows, t('overlap.consequence')].join('\n')}
    />
  );
}
