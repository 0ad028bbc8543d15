import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './ForgotPasswordLink.styles';

/** The `labelAccessory` of a password field. `email` prefills the next screen. */
export function ForgotPasswordLink({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const router = useRouter();

  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() =>
        router.push({ pathname: '/forgot-password', params: { email } })
      }
    >
      <Text variant="bodyStrong" color="primary" style={styles.label}>
        {t('forgotPassword.link')}
      </Text>
    </Touchable>
  );
}
