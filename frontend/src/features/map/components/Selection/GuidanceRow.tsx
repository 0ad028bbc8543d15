import type { Geometry, Position } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../../../components';
import { useFormat } from '../../../../locales';
import { useStyles } from '../../../../theme';
import { getGuidance } from '../../lib/guidance';
import { createStyles } from './Selection.styles';

interface GuidanceRowProps {
  position: Position;
  geometry: Geometry;
}

/** The arrow points as on the map, where north is up. */
export function GuidanceRow({
  position,
  geometry,
}: GuidanceRowProps): ReactElement {
  const { t } = useTranslation('map');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const guidance = getGuidance(position, geometry);
  const hasBearing = guidance.kind === 'bearing';
  const text = hasBearing
    ? t('location.bearing', {
        distance:
          guidance.distanceM < 1000
            ? format.metres(guidance.distanceM)
            : format.quantity(guidance.distanceM / 1000, 'km', 1),
        direction: t(`location.direction.${guidance.direction}`),
        degrees: guidance.bearingDeg,
      })
    : t(`location.${guidance.kind}`);

  return (
    <View style={styles.guidance}>
      <View
        style={
          hasBearing && { transform: [{ rotate: `${guidance.bearingDeg}deg` }] }
        }
      >
        <Icon
          name={hasBearing ? 'mci:navigation' : 'checkmark-circle'}
          size={20}
          color="info"
        />
      </View>
      <Text variant="bodyStrong" color="info" style={styles.guidanceText}>
        {text}
      </Text>
    </View>
  );
}
