import { createPermissionMatrix } from '@standbook/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeniedState, Screen, useRoleName } from '../../../components';
import { useServices } from '../../../platform';
import { usePermissions } from '../../../store';
import { RoleForm } from '../components/RoleForm';
import { TeamLoader, type Team } from '../components/TeamLoader';

const NO_PERMISSIONS = createPermissionMatrix(() => false);

export function NewRoleScreen(): ReactElement {
  const { t } = useTranslation('members');
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const { crypto } = useServices();
  const { isAdministrator } = usePermissions();
  const getRoleName = useRoleName();
  const title = t('roles.create');

  function renderForm({ company, roles }: Team): ReactElement {
    const template = roles.find(({ id }) => id === templateId);
    return (
      <RoleForm
        title={title}
        subtitle={
          template
            ? t('role.basedOn', { name: getRoleName(template) })
            : company.name
        }
        defaultValues={{ name: '', perms: template?.perms ?? NO_PERMISSIONS }}
        createEdit={(values) => ({
          entity: 'role',
          id: crypto.createUuid(),
          ...values,
        })}
      />
    );
  }

  return isAdministrator ? (
    <TeamLoader title={title}>{renderForm}</TeamLoader>
  ) : (
    <Screen title={title}>
      <DeniedState />
    </Screen>
  );
}
