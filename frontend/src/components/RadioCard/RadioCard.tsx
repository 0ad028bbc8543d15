import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './RadioCard.styles';

interface RadioCardProps {
  title: string;
  description?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RadioCard({
  title,
  description,
  isSelected,
  isDisabled,
  onPress,
}: RadioCardProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={20}
          color="primary"
        />
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
      </View>
      {description ? (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      ) : null}
    </Touchable>
  );
}
