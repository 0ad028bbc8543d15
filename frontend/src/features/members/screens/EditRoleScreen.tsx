import type { Role } from '@standbook/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeniedState, Screen } from '../../../components';
import { usePermissions } from '../../../store';
import { createFieldUpdate } from '../../../sync';
import { MissingRole } from '../components/MissingRole';
import { RoleForm } from '../components/RoleForm';
import { TeamLoader, type Team } from '../components/TeamLoader';

function RoleEditor({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation('members');
  // Only differences from this are saved, so a colleague's edit meanwhile survives.
  const [original] = useState(role);

  return (
    <RoleForm
      title={t('role.edit')}
      subtitle={original.name}
      defaultValues={{ name: original.name, perms: original.perms }}
      createEdit={(values) =>
        createFieldUpdate(original, { ...original, ...values })
      }
    />
  );
}

export function EditRoleScreen(): ReactElement {
  const { t } = useTranslation('members');
  const { id: roleId } = useLocalSearchParams<{ id: string }>();
  const { isAdministrator } = usePermissions();

  function renderEditor({ roles }: Team): ReactElement {
    const role = roles.find(({ id }) => id === roleId);
    if (!role) return <MissingRole />;
    if (isAdministrator && !role.builtin) return <RoleEditor role={role} />;
    return (
      <Screen title={t('role.edit')}>
        <DeniedState
          message={role.builtin ? t('role.builtinHint') : undefined}
        />
      </Screen>
    );
  }

  return <TeamLoader title={t('role.edit')}>{renderEditor}</TeamLoader>;
}
