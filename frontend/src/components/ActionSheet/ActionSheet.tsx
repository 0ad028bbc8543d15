import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            iconTint={action.isDestructive ? colors.danger : undefined}
            titleColor={action.isDestructive ? 'danger' : undefined}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
