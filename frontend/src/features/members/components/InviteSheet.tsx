import {
  INVITATION_LIFETIME_DAYS,
  inviteRequestSchema,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmailField,
  Sheet,
  showToast,
  SubmitError,
  useRequestSubmit,
  useZodForm,
} from '../../../components';
import { useFormat } from '../../../locales';
import { useApiClient } from '../../../store';
import { RoleField } from './RoleField';
import type { Team } from './TeamLoader';

interface InviteSheetProps {
  team: Team;
  onClose: () => void;
}

export function InviteSheet({
  team: { company, roles },
  onClose,
}: InviteSheetProps): ReactElement {
  const { t } = useTranslation(['members', 'auth']);
  const api = useApiClient();
  const { language } = useFormat();
  const form = useZodForm(inviteRequestSchema, {
    email: '',
    roleId: roles.find(({ builtinKey }) => builtinKey === 'fieldWorker')?.id,
    language,
  });
  const { control, formState } = form;
  const { field: roleField } = useController({ control, name: 'roleId' });

  const submit = useRequestSubmit(
    form,
    async (request) => {
      await api.members.inviteMember(company.id, request);
      showToast({ message: t('invitation.sent', { email: request.email }) });
      onClose();
    },
    { ALREADY_A_MEMBER: 'email' },
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      title={t('invitation.create')}
      subtitle={company.name}
      footer={
        <Button
          label={t('invitation.send')}
          icon="paper-plane-outline"
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <EmailField
        control={control}
        name="email"
        label={t('auth:email')}
        placeholder={t('auth:emailPlaceholder')}
        hint={t('invitation.hint', { dayCount: INVITATION_LIFETIME_DAYS })}
        autoComplete="off"
        returnKeyType="done"
      />
      <RoleField
        roles={roles}
        roleId={roleField.value}
        onChange={roleField.onChange}
      />
      <SubmitError control={control} />
    </Sheet>
  );
}
