import { resetPasswordRequestSchema } from '@standbook/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AuthLayout,
  Button,
  NewPasswordField,
  showToast,
  SubmitError,
  useRequestSubmit,
  useZodForm,
} from '../../../components';
import { resetPassword, useAppDispatch } from '../../../store';
import { CodeField } from '../components/CodeField';
import { StepHeader } from '../components/StepHeader/StepHeader';
import { useEnterApp } from '../hooks/useEnterApp';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const enterApp = useEnterApp();
  const { code, email } = useLocalSearchParams<{
    code?: string;
    email?: string;
  }>();
  const form = useZodForm(resetPasswordRequestSchema, {
    code: '',
    newPassword: '',
  });
  const { control, setValue } = form;

  // The mail's link can arrive while this screen is already open.
  useEffect(() => {
    if (code) setValue('code', code);
  }, [code, setValue]);

  const submit = useRequestSubmit(
    form,
    async (request) => {
      await dispatch(resetPassword(request));
      showToast({ message: t('resetPassword.success') });
      enterApp();
    },
    { TOKEN_INVALID: 'code' },
  );

  return (
    <AuthLayout
      header={
        <StepHeader
          title={t('resetPassword.title')}
          subtitle={
            email
              ? t('resetPassword.sentTo', { email })
              : t('resetPassword.subtitle')
          }
        />
      }
    >
      <CodeField
        control={control}
        name="code"
        label={t('resetPassword.code')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t('newPassword')}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <SubmitError control={control} />
      <Button
        label={t('resetPassword.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
      <Button
        variant="text"
        label={t('resetPassword.requestCode')}
        onPress={() =>
          router.dismissTo({ pathname: '/forgot-password', params: { email } })
        }
      />
    </AuthLayout>
  );
}
