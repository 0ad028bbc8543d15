import { loginRequestSchema } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AuthLayout,
  BrandHeader,
  Button,
  EmailField,
  ForgotPasswordLink,
  PasswordField,
  SubmitError,
  Text,
  useRequestSubmit,
  useZodForm,
} from '../../../components';
import { signIn, useAppDispatch } from '../../../store';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const form = useZodForm(loginRequestSchema, { email: '', password: '' });
  const { control, setFocus, formState } = form;
  const email = useWatch({ control, name: 'email' });
  const submit = useRequestSubmit(form, (credentials) =>
    dispatch(signIn(credentials)),
  );

  return (
    <AuthLayout header={<BrandHeader />}>
      <Text variant="heading" role="heading">
        {t('signIn.title')}
      </Text>
      <EmailField
        control={control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        labelAccessory={<ForgotPasswordLink email={email} />}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <SubmitError control={control} />
      <Button
        label={t('signIn.submit')}
        isLoading={formState.isSubmitting}
        onPress={submit}
      />
      <Button
        variant="outline"
        label={t('signIn.setUp')}
        onPress={() => router.push('/setup')}
      />
      <Button
        variant="text"
        label={t('join.link')}
        onPress={() => router.push('/join')}
      />
    </AuthLayout>
  );
}
