import {
  countPlants,
  countPlantsPerHectare,
  TERMS,
  type PlantingPlan,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../locales';
import { getSeriesColor, useTheme } from '../../theme';
import { ListRow } from '../ListRow';
import { describeSpacing } from './describeSpacing';

interface PlantingPlanRowProps {
  plan: PlantingPlan;
  /** Selects the colour, to match the segment of a `ShareBar`. */
  index: number;
  standAreaHa: number;
  onPress: () => unknown;
}

export function PlantingPlanRow({
  plan,
  index,
  standAreaHa,
  onPress,
}: PlantingPlanRowProps): ReactElement {
  const { t } = useTranslation('planting');
  const format = useFormat();
  const theme = useTheme();
  const details = [
    format.percent(plan.share),
    describeSpacing(plan, t, format),
    `${format.number(countPlantsPerHectare(plan))}/ha`,
  ];

  return (
    <ListRow
      icon="mci:sprout-outline"
      iconTint={getSeriesColor(theme, index)}
      title={TERMS[format.language].species[plan.species]}
      subtitle={details.join(' · ')}
      value={format.number(countPlants(plan, standAreaHa))}
      onPress={onPress}
    />
  );
}
