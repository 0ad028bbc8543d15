import { invitedRegisterRequestSchema } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  NewPasswordField,
  SubmitError,
  TextField,
  useRequestSubmit,
  useZodForm,
} from '../../../../components';
import { useFormat } from '../../../../locales';
import { registerInvitedUser, useAppDispatch } from '../../../../store';
import type { JoinFormProps } from '../../lib/openInvitation';

const formSchema = invitedRegisterRequestSchema.pick({
  name: true,
  password: true,
});

export function RegisterForm({
  invitation: { code },
  onJoined,
}: JoinFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const { language } = useFormat();
  const form = useZodForm(formSchema, { name: '', password: '' });

  const submit = useRequestSubmit(form, async (values) => {
    await dispatch(registerInvitedUser({ ...values, code, language }));
    onJoined();
  });

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('setup.name')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('join.choosePassword')}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <SubmitError control={form.control} />
      <Button
        label={t('join.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}
