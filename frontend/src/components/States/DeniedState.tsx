import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import { EmptyState } from './EmptyState';

export function DeniedState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <EmptyState
      icon="lock-closed-outline"
      iconTint={colors.warning}
      title={t('state.deniedTitle')}
      message={message ?? t('state.deniedMessage')}
    />
  );
}
