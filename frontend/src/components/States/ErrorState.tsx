import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <EmptyState
      icon="alert-circle-outline"
      iconTint={colors.danger}
      title={title ?? t('state.errorTitle')}
      message={message ?? t('state.errorMessage')}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
