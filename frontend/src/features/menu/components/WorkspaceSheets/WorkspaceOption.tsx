import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  ListRow,
  OverflowMenu,
  type IconName,
  type SheetAction,
} from '../../../../components';
import { useTheme } from '../../../../theme';

interface WorkspaceOptionProps {
  name: string;
  description?: string;
  icon: IconName;
  isMuted?: boolean;
  isCurrent: boolean;
  actions?: SheetAction[];
  onPress: () => unknown;
}

export function WorkspaceOption({
  name,
  description,
  icon,
  isMuted = false,
  isCurrent,
  actions,
  onPress,
}: WorkspaceOptionProps): ReactElement {
  const { t } = useTranslation('menu');
  const { colors } = useTheme();

  return (
    <ListRow
      title={name}
      subtitle={description}
      icon={icon}
      iconTint={isMuted ? colors.textMuted : undefined}
      onPress={onPress}
      trailing={
        <>
          {isCurrent && <Badge tone="success" label={t('current')} />}
          {actions && (
            <OverflowMenu
              variant="plain"
              title={name}
              accessibilityLabel={t('actionsFor', { name })}
              actions={actions}
            />
          )}
        </>
      }
    />
  );
}
