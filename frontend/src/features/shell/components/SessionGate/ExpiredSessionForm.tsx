import { loginRequestSchema } from '@standbook/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import {
  AuthLayout,
  BrandHeader,
  Button,
  ForgotPasswordLink,
  PasswordField,
  SubmitError,
  Text,
  useAndroidBack,
  useRequestSubmit,
  useSignOut,
  useZodForm,
} from '../../../../components';
import { signIn, useAppDispatch } from '../../../../store';

export function ExpiredSessionForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const requestSignOut = useSignOut();
  const form = useZodForm(loginRequestSchema, { email, password: '' });
  const submit = useRequestSubmit(
    form,
    (credentials) => dispatch(signIn(credentials)),
    { INVALID_CREDENTIALS: 'password' },
  );

  // Neither typing nor Android's back action may reach the hidden screens.
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(() => BackHandler.exitApp(), useIsFocused());

  return (
    <AuthLayout header={<BrandHeader />}>
      <Text variant="heading" role="heading">
        {t('expiredSession.title')}
      </Text>
      <Text color="textMuted">{t('expiredSession.message', { email })}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        labelAccessory={<ForgotPasswordLink email={email} />}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <SubmitError control={form.control} />
      <Button
        label={t('signIn.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
      <Button
        variant="outline"
        label={t('expiredSession.switchAccount')}
        onPress={requestSignOut}
      />
    </AuthLayout>
  );
}
