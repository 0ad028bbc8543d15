import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStyles } from '../../theme';
import { createStyles } from './Touchable.styles';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
}

/** The base of every control: a button with the pressed and disabled appearance. */
export function Touchable({
  style,
  isDisabled = false,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}
