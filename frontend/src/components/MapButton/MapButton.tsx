import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './MapButton.styles';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** `primary` is the large main action. */
  variant?: 'surface' | 'primary';
  isActive?: boolean;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function MapButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isActive = false,
  badgeCount = 0,
  isDisabled,
}: MapButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const isPrimary = variant === 'primary';
  const isFilled = isPrimary || isActive;

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label} (${String(badgeCount)})` : label}
      accessibilityState={{ selected: isActive }}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFilled && styles.filled,
        isPrimary && styles.large,
      ]}
    >
      <Icon
        name={icon}
        size={isPrimary ? 30 : 24}
        color={isFilled ? 'onPrimary' : 'text'}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
