import { forgotPasswordRequestSchema } from '@standbook/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AuthLayout,
  Button,
  EmailField,
  SubmitError,
  useRequestSubmit,
  useZodForm,
} from '../../../components';
import { useApiClient } from '../../../store';
import { StepHeader } from '../components/StepHeader/StepHeader';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const api = useApiClient();
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useZodForm(forgotPasswordRequestSchema, {
    email: params.email ?? '',
  });

  const submit = useRequestSubmit(form, async ({ email }) => {
    await api.account.requestPasswordReset(email);
    router.push({ pathname: '/reset-password', params: { email } });
  });

  return (
    <AuthLayout
      header={
        <StepHeader
          title={t('forgotPassword.title')}
          subtitle={t('forgotPassword.subtitle')}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <SubmitError control={form.control} />
      <Button
        label={t('forgotPassword.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
      <Button
        variant="text"
        label={t('forgotPassword.enterCode')}
        onPress={() => router.push('/reset-password')}
      />
    </AuthLayout>
  );
}
