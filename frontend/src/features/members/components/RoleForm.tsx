import { roleSchema, type Role } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Screen,
  TextField,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { useCommit } from '../../../store';
import type { DocumentEdit } from '../../../sync';
import { PermissionGrid } from './PermissionGrid/PermissionGrid';

const formSchema = roleSchema.pick({ name: true, perms: true });

type RoleValues = Pick<Role, 'name' | 'perms'>;

interface RoleFormProps {
  title: string;
  subtitle: string;
  defaultValues: RoleValues;
  createEdit: (values: RoleValues) => DocumentEdit;
}

export function RoleForm({
  title,
  subtitle,
  defaultValues,
  createEdit,
}: RoleFormProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const router = useRouter();
  const commit = useCommit();
  const { control, handleSubmit, formState } = useZodForm(
    formSchema,
    defaultValues,
  );
  const { field: permsField } = useController({ control, name: 'perms' });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  const submit = handleSubmit(async (values) => {
    const { ok } = await commit([createEdit(values)], {
      successMessage: t('role.saved', { name: values.name }),
    });
    if (!ok) return;
    allowLeaving();
    router.dismissTo('/settings/roles');
  });

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      leading="close"
      footer={
        <Button
          label={t('common:save')}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('role.name')}
        placeholder={t('role.namePlaceholder')}
        returnKeyType="done"
      />
      <PermissionGrid perms={permsField.value} onChange={permsField.onChange} />
    </Screen>
  );
}
