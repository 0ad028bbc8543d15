import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './RegionMap.styles';

interface MapChipProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  accessibilityLabel?: string;
  onPress?: () => unknown;
}

/** A short status that floats over the map. */
export function MapChip({
  icon,
  iconColor = 'primary',
  label,
  accessibilityLabel = label,
  onPress,
}: MapChipProps): ReactElement {
  const styles = useStyles(createStyles);
  const content = (
    <>
      <Icon name={icon} size={16} color={iconColor} />
      <Text variant="captionStrong" style={styles.chipLabel}>
        {label}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={6}
      onPress={() => onPress()}
      style={styles.chip}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.chip}>
      {content}
    </View>
  );
}
