import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Chip } from '../Chip';
import type { Option } from '../OptionList';
import { createStyles } from './ChipGroup.styles';

interface ChipGroupProps<Value extends string> {
  options: readonly Option<Value>[];
  /** The selected value; an array makes the chips check boxes. */
  value: Value | readonly Value[] | null | undefined;
  onSelect: (value: Value) => void;
  accessibilityLabel: string;
}

export function ChipGroup<Value extends string>({
  options,
  value,
  onSelect,
  accessibilityLabel,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const isMultiple = Array.isArray(value);
  const selectedValues: readonly unknown[] = isMultiple ? value : [value];

  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={styles.group}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          isLocked={option.isLocked}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => {
            onSelect(option.value);
          }}
        />
      ))}
    </View>
  );
}
