import type { ReactElement } from 'react';
import { useStyles, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { createStyles } from './IconButton.styles';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'outline' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'outline' && styles.outline]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
