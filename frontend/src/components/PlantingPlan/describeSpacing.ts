import type { PlantSpacing } from '@standbook/domain';
import type { TFunction } from 'i18next';

import type { Formatter } from '../../locales';

/** For example `2 × 1.5 m`, row spacing first. */
export function describeSpacing(
  { pattern, spacingRowM, spacingPlantM }: PlantSpacing,
  t: TFunction<'planting'>,
  format: Formatter,
): string {
  const plant = format.quantity(spacingPlantM, 'm');
  return pattern === 'triangular'
    ? t('triangularSpacing', { plant })
    : t('spacing', { row: format.number(spacingRowM), plant });
}
