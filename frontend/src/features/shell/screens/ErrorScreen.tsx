import { type ErrorBoundaryProps, router, usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { isErrorCode, useErrorMessage } from '../../../locales';
import { useServices } from '../../../platform';
import { useTheme } from '../../../theme';
import { MessagePage } from '../components/MessagePage/MessagePage';

interface ErrorScreenProps extends ErrorBoundaryProps {
  secondaryAction?: ReactNode;
}

export function ErrorScreen({
  error,
  retry,
  secondaryAction,
}: ErrorScreenProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const getErrorMessage = useErrorMessage();
  const { colors } = useTheme();
  const { crashReporter } = useServices();
  const hasKnownCause = 'code' in error && isErrorCode(error.code);

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <MessagePage
      actions={
        <>
          <Button label={t('common:retry')} icon="refresh" onPress={retry} />
          {secondaryAction}
        </>
      }
    >
      <EmptyState
        icon="alert-circle-outline"
        iconTint={colors.danger}
        title={t('crash.title')}
        message={hasKnownCause ? getErrorMessage(error) : t('crash.message')}
      />
    </MessagePage>
  );
}

/** Replaces one screen and keeps the navigator, so the user can leave it. */
export function ScreenErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation('shell');
  const isMap = usePathname() === '/';

  return (
    <ErrorScreen
      {...props}
      secondaryAction={
        !isMap && (
          <Button
            label={t('openMap')}
            variant="outline"
            onPress={() => router.dismissTo('/')}
          />
        )
      }
    />
  );
}
