import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmProvider } from '../../../../components';
import { selectIsSessionExpired, useAppSelector } from '../../../../store';
import { useStyles } from '../../../../theme';
import { ExpiredSessionForm } from './ExpiredSessionForm';
import { createStyles } from './SessionGate.styles';

interface SessionGateProps {
  email: string;
  children: ReactNode;
}

/**
 * Asks for the password after a 401. `children` stay mounted but hidden, with
 * their sheets and dialogs, so that open forms keep their values.
 */
export function SessionGate({
  email,
  children,
}: SessionGateProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const isExpired = useAppSelector(selectIsSessionExpired);

  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        aria-hidden={isExpired}
        style={[styles.container, isExpired && styles.hidden]}
      >
        <ConfirmProvider isHidden={isExpired}>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </ConfirmProvider>
      </View>
      {isExpired && (
        <View
          role="dialog"
          aria-modal
          aria-label={t('expiredSession.title')}
          style={styles.overlay}
        >
          <ExpiredSessionForm email={email} />
        </View>
      )}
    </View>
  );
}
