import { deleteAccountRequestSchema } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ForgotPasswordLink,
  ListRow,
  PasswordField,
  Screen,
  showToast,
  SubmitError,
  useConfirm,
  useRequestSubmit,
  useZodForm,
} from '../../../components';
import {
  deleteAccount,
  selectSession,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

const CONSEQUENCES = [
  { key: 'account', icon: 'person-remove-outline' },
  { key: 'records', icon: 'map-outline' },
  { key: 'device', icon: 'phone-portrait-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const email = useAppSelector(selectSession)?.email ?? '';
  const form = useZodForm(deleteAccountRequestSchema, { password: '' });

  const submit = useRequestSubmit(
    form,
    async ({ password }) => {
      const isConfirmed = await confirm({
        title: t('deletion.confirmTitle'),
        message: t('deletion.confirmMessage', { email }),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await dispatch(deleteAccount(password));
      showToast({ message: t('deletion.success') });
    },
    { PASSWORD_INCORRECT: 'password' },
  );

  return (
    <Screen
      title={t('deletion.title')}
      subtitle={email}
      footer={
        <Button
          variant="dangerFilled"
          label={t('deletion.title')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Card variant="list" label={t('deletion.consequences')}>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`deletion.${key}.title`)}
            subtitle={t(`deletion.${key}.message`)}
          />
        ))}
      </Card>
      <SubmitError control={form.control} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth:password')}
        labelAccessory={<ForgotPasswordLink email={email} />}
        hint={t('deletion.passwordHint')}
        returnKeyType="done"
      />
    </Screen>
  );
}
