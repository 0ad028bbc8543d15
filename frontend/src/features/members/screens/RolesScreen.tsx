import type { BuiltinRoleKey, Role } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  Screen,
  Text,
  useAdministratorGuard,
  useRoleName,
  type IconName,
} from '../../../components';
import { TeamLoader, type Team } from '../components/TeamLoader';
import { useDescribeRole } from '../hooks/useDescribeRole';

const ROLE_ICONS: Record<BuiltinRoleKey | 'custom', IconName> = {
  administrator: 'shield-checkmark-outline',
  forester: 'mci:forest-outline',
  fieldWorker: 'mci:hard-hat',
  contractor: 'mci:tractor-variant',
  custom: 'options-outline',
};

function RoleList({ company, roles }: Team): ReactElement {
  const { t } = useTranslation('members');
  const router = useRouter();
  const getRoleName = useRoleName();
  const describeRole = useDescribeRole();
  const runAsAdministrator = useAdministratorGuard();
  const customRoles = roles.filter(({ builtin }) => !builtin);

  function renderRow(role: Role): ReactElement {
    return (
      <ListRow
        key={role.id}
        icon={ROLE_ICONS[role.builtinKey ?? 'custom']}
        title={getRoleName(role)}
        subtitle={describeRole(role)}
        hasChevron
        onPress={() => router.push(`/settings/roles/${role.id}`)}
      />
    );
  }

  return (
    <Screen
      title={t('roles.title')}
      subtitle={company.name}
      footer={
        <Button
          label={t('roles.create')}
          icon="add"
          onPress={() =>
            runAsAdministrator(() => router.push('/settings/roles/new'))
          }
        />
      }
    >
      <Card variant="list" label={t('roles.builtin')}>
        {roles.filter(({ builtin }) => builtin).map(renderRow)}
      </Card>
      {customRoles.length > 0 ? (
        <Card variant="list" label={t('roles.custom')}>
          {customRoles.map(renderRow)}
        </Card>
      ) : (
        <Card label={t('roles.custom')}>
          <Text color="textMuted">{t('roles.empty')}</Text>
        </Card>
      )}
    </Screen>
  );
}

export function RolesScreen(): ReactElement {
  const { t } = useTranslation('members');

  return (
    <TeamLoader title={t('roles.title')}>
      {(team) => <RoleList {...team} />}
    </TeamLoader>
  );
}
