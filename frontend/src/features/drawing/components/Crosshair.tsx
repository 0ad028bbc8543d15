import type { MapPadding } from '@standbook/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { createStyles, CROSSHAIR_SIZE } from './Crosshair.styles';

const TICKS = 'M0 -26V-9M0 9V26M-26 0H-9M9 0H26';

interface CrosshairProps {
  /** The crosshair marks the centre of the area that `padding` leaves. */
  padding: MapPadding;
  distanceText: string | null;
}

export function Crosshair({
  padding,
  distanceText,
}: CrosshairProps): ReactElement {
  const { map } = useTheme();
  const styles = useStyles(createStyles);
  const strokes = [
    { stroke: map.casing, strokeWidth: 6 },
    { stroke: map.selectionOutline, strokeWidth: 2.5 },
  ];

  return (
    <View style={[styles.area, padding]}>
      <Svg
        width={CROSSHAIR_SIZE}
        height={CROSSHAIR_SIZE}
        viewBox="-30 -30 60 60"
        aria-hidden
      >
        {strokes.map((stroke) => (
          <G key={stroke.stroke} {...stroke} fill="none" strokeLinecap="round">
            <Circle r={16} />
            <Path d={TICKS} />
          </G>
        ))}
        <Circle r={2} fill={map.selectionOutline} stroke={map.casing} />
      </Svg>
      {distanceText ? (
        <View style={styles.distance}>
          <Text variant="captionStrong" color="onInverseSurface">
            {distanceText}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
