import { loginRequestSchema } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ForgotPasswordLink,
  PasswordField,
  SubmitError,
  useRequestSubmit,
  useZodForm,
} from '../../../../components';
import { acceptInvitation, signIn, useAppDispatch } from '../../../../store';
import type { JoinFormProps } from '../../lib/openInvitation';

export function SignInAndAcceptForm({
  invitation: { code, companyId, email },
  onJoined,
}: JoinFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const form = useZodForm(loginRequestSchema, { email, password: '' });

  const submit = useRequestSubmit(
    form,
    async (credentials) => {
      await dispatch(signIn(credentials));
      await dispatch(acceptInvitation(code, companyId));
      onJoined();
    },
    { INVALID_CREDENTIALS: 'password' },
  );

  return (
    <>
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
        label={t('join.signInAndSubmit')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}
