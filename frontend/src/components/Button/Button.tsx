import { useContext, type ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStyles, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IsCompactRowContext } from '../Row/RowContext';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './Button.styles';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  outline: 'primary',
  text: 'primary',
  danger: 'danger',
  dangerFilled: 'onDanger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** May be asynchronous, in which case it handles its own errors. */
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isCompact = useContext(IsCompactRowContext);
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
      testID={testID}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && !isCompact && (
        <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant="subheading"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
