import type { ReactElement } from 'react';
import { useStyles } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './Input.styles';

interface PickerInputProps {
  label: string;
  /** The chosen value as text; empty shows `placeholder`. */
  text: string;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerInput({
  label,
  text,
  placeholder,
  icon,
  isInvalid,
  isDisabled,
  onPress,
}: PickerInputProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.frame, isInvalid && styles.invalid]}
    >
      <Text
        color={text ? 'text' : 'textMuted'}
        numberOfLines={2}
        style={styles.pickerText}
      >
        {text || placeholder}
      </Text>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}
