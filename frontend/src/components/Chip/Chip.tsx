import type { ReactElement } from 'react';
import { useStyles, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './Chip.styles';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  /** Shows only the icon; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  isSelected?: boolean;
  /** Disables the chip and shows a lock. */
  isLocked?: boolean;
  isDisabled?: boolean;
  /** Shows a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
}

export function Chip({
  label,
  onPress,
  icon,
  isLabelHidden = false,
  isSelected = false,
  isLocked = false,
  isDisabled = false,
  hasMenu = false,
  role = 'button',
}: ChipProps): ReactElement {
  const styles = useStyles(createStyles);
  const color: ColorName = isSelected ? 'onPrimary' : 'text';
  const leadingIcon = isLocked ? 'lock-closed' : icon;
  const selectionState =
    role === 'button'
      ? { accessibilityState: { selected: isSelected } }
      : { 'aria-checked': isSelected };

  return (
    <Touchable
      role={role}
      aria-label={label}
      {...selectionState}
      hitSlop={4}
      isDisabled={isLocked || isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leadingIcon && (
        <Icon name={leadingIcon} size={isLocked ? 14 : 18} color={color} />
      )}
      {!isLabelHidden && (
        <Text variant="bodyStrong" color={color} style={styles.label}>
          {label}
        </Text>
      )}
      {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}
