import { getScaleBarSize } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../locales';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './ScaleBar.styles';

const MAX_WIDTH = 104;

export function ScaleBar({
  metersPerPoint,
}: {
  metersPerPoint: number;
}): ReactElement {
  const { t } = useTranslation('map');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const { distanceM, width } = getScaleBarSize(metersPerPoint, MAX_WIDTH);
  const distance =
    distanceM < 1000
      ? format.quantity(distanceM, 'm')
      : format.quantity(distanceM / 1000, 'km');

  return (
    <View
      accessible
      role="img"
      aria-label={t('scale', { distance })}
      style={styles.plate}
    >
      <Text variant="badge" maxFontSizeMultiplier={1.3}>
        {distance}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}
