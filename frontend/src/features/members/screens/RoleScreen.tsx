import { isAdministrator, type Role } from '@standbook/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  Notice,
  Row,
  Screen,
  useAdministratorGuard,
  useRoleName,
} from '../../../components';
import { MissingRole } from '../components/MissingRole';
import { PermissionGrid } from '../components/PermissionGrid/PermissionGrid';
import { TeamLoader, type Team } from '../components/TeamLoader';
import { useDeleteRole } from '../hooks/useDeleteRole';

interface RoleDetailsProps {
  role: Role;
  memberCount: number;
}

function RoleDetails({ role, memberCount }: RoleDetailsProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const router = useRouter();
  const getRoleName = useRoleName();
  const runAsAdministrator = useAdministratorGuard();
  const requestDeletion = useDeleteRole(role, memberCount);

  function openForm(path: string): void {
    runAsAdministrator(() => router.push(path));
  }

  return (
    <Screen
      title={getRoleName(role)}
      subtitle={t('memberCount', { count: memberCount })}
      actions={
        !role.builtin && (
          <IconButton
            icon="trash-outline"
            label={t('role.delete')}
            onPress={() => runAsAdministrator(requestDeletion)}
          />
        )
      }
      footer={
        <Row>
          <Button
            variant={role.builtin ? 'filled' : 'outline'}
            icon="copy-outline"
            label={t('role.duplicate')}
            onPress={() =>
              openForm(`/settings/roles/new?templateId=${role.id}`)
            }
          />
          {!role.builtin && (
            <Button
              icon="create-outline"
              label={t('common:edit')}
              onPress={() => openForm(`/settings/roles/${role.id}/edit`)}
            />
          )}
        </Row>
      }
    >
      {role.builtin && (
        <Notice
          tone="info"
          message={t(
            isAdministrator(role)
              ? 'role.administratorHint'
              : 'role.builtinHint',
          )}
        />
      )}
      <PermissionGrid perms={role.perms} />
    </Screen>
  );
}

export function RoleScreen(): ReactElement {
  const { t } = useTranslation('members');
  const { id: roleId } = useLocalSearchParams<{ id: string }>();

  function renderDetails({ members, roles }: Team): ReactElement {
    const role = roles.find(({ id }) => id === roleId);
    if (!role) return <MissingRole />;
    const roleMembers = members.filter((member) => member.roleId === roleId);
    return <RoleDetails role={role} memberCount={roleMembers.length} />;
  }

  return <TeamLoader title={t('role.title')}>{renderDetails}</TeamLoader>;
}
