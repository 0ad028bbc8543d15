import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { BaseMap } from '../../platform';
import { darkTheme, useStyles, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './Layers.styles';

const STAND_PATH =
  'M30 14L58 8L70 22L64 44L38 47L26 32ZM48 10L50 28L38 47M50 28L67 33';
const ROAD_PATH =
  'M-10 46C20 60 50 52 78 44S100 12 112 4M78 44L92 66M14 54L8 -4';
const CANOPY_PATH =
  'M4 8h0M16 22h0M6 40h0M20 52h0M24 2h0M44 56h0M78 8h0M86 28h0M98 12h0M76 50h0M96 48h0M42 28h0';

interface BaseMapTileProps {
  baseMap: BaseMap;
  isSelected: boolean;
  onPress: () => void;
}

export function BaseMapTile({
  baseMap,
  isSelected,
  onPress,
}: BaseMapTileProps): ReactElement {
  const { t } = useTranslation('map');
  const { map, colors, objectColors } = useTheme();
  const styles = useStyles(createStyles);
  const isSatellite = baseMap === 'satellite';
  const label = t(`layers.baseMap.${baseMap}`);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View style={styles.picture}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 100 56"
            preserveAspectRatio="xMidYMid slice"
          >
            <Rect
              width={100}
              height={56}
              fill={isSatellite ? darkTheme.colors.onPrimary : map.background}
            />
            {isSatellite && (
              <Path
                d={CANOPY_PATH}
                stroke={darkTheme.colors.primaryFill}
                strokeWidth={16}
                strokeLinecap="round"
              />
            )}
            {baseMap === 'road' && (
              <>
                <Path
                  d={ROAD_PATH}
                  fill="none"
                  stroke={colors.inputBorder}
                  strokeWidth={5}
                />
                <Path
                  d={ROAD_PATH}
                  fill="none"
                  stroke={colors.surface}
                  strokeWidth={3.5}
                />
              </>
            )}
            <Path
              d={STAND_PATH}
              fill={objectColors.stand}
              fillOpacity={0.35}
              stroke={isSatellite ? map.satelliteOutline : map.standOutline}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </View>
      <Text
        variant="captionStrong"
        color={isSelected ? 'primary' : 'textMuted'}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
