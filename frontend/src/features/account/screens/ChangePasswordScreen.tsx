import { changePasswordRequestSchema } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ForgotPasswordLink,
  NewPasswordField,
  Notice,
  PasswordField,
  Screen,
  showToast,
  SubmitError,
  useRequestSubmit,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { selectSession, useApiClient, useAppSelector } from '../../../store';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const router = useRouter();
  const api = useApiClient();
  const email = useAppSelector(selectSession)?.email ?? '';
  const form = useZodForm(changePasswordRequestSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const { control, formState } = form;
  const { allowLeaving } = useUnsavedChangesGuard(
    formState.dirtyFields.newPassword === true,
  );

  const submit = useRequestSubmit(
    form,
    async (request) => {
      await api.account.changePassword(request);
      showToast({ message: t('auth:resetPassword.success') });
      allowLeaving();
      router.back();
    },
    { PASSWORD_INCORRECT: 'currentPassword' },
  );

  return (
    <Screen
      title={t('password.title')}
      subtitle={email}
      footer={
        <Button
          label={t('password.title')}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('password.current')}
        labelAccessory={<ForgotPasswordLink email={email} />}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t('auth:newPassword')}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <SubmitError control={control} />
      <Notice tone="info" message={t('password.otherDevices')} />
    </Screen>
  );
}
