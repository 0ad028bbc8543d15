import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '../../../../components';
import { useStyles } from '../../../../theme';
import { createStyles } from './MenuRow.styles';

interface MenuRowProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  accessory?: ReactNode;
  onPress: () => unknown;
}

export function MenuRow({
  icon,
  label,
  isActive = false,
  accessory,
  onPress,
}: MenuRowProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      accessibilityState={{ selected: isActive }}
      onPress={() => onPress()}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <View style={[styles.tile, isActive && styles.activeTile]}>
        <Icon name={icon} size={20} color={isActive ? 'brand' : 'onBrand'} />
      </View>
      <Text variant="bodyStrong" color="onBrand" style={styles.label}>
        {label}
      </Text>
      {accessory}
    </Touchable>
  );
}
