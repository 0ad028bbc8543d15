import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      title={label}
      subtitle={description}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.paper}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}
