import type { Member } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  Screen,
  useAdministratorGuard,
} from '../../../components';
import {
  selectIsOffline,
  useAppSelector,
  usePermissions,
  useWorkspace,
} from '../../../store';
import { InviteSheet } from '../components/InviteSheet';
import { MemberRow } from '../components/MemberRow';
import { MemberSheet } from '../components/MemberSheet';
import { TeamLoader, type Team } from '../components/TeamLoader';

function MemberList({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation('members');
  const router = useRouter();
  const runAsAdministrator = useAdministratorGuard();
  const { isAdministrator } = usePermissions();
  const ownMemberId = useWorkspace().member?.id;
  const isOffline = useAppSelector(selectIsOffline);
  const [isInviting, setIsInviting] = useState(false);
  const [openMemberId, setOpenMemberId] = useState<string | null>(null);
  const { company, members, roles } = team;
  const activeMembers = members.filter(({ status }) => status === 'active');
  const invitedMembers = members.filter(({ status }) => status === 'invited');
  const openMember = members.find(({ id }) => id === openMemberId);

  function renderRow(member: Member): ReactElement {
    const isCurrentUser = member.id === ownMemberId;
    return (
      <MemberRow
        key={member.id}
        member={member}
        role={roles.find(({ id }) => id === member.roleId)}
        isCurrentUser={isCurrentUser}
        onPress={() =>
          isCurrentUser
            ? router.push('/settings/account')
            : runAsAdministrator(() => setOpenMemberId(member.id))
        }
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={company.name}
      footer={
        <Button
          label={t('invitation.create')}
          icon="person-add-outline"
          onPress={() => runAsAdministrator(() => setIsInviting(true))}
        />
      }
    >
      {!isAdministrator && (
        <Notice tone="info" icon="lock-closed" message={t('readOnly')} />
      )}
      {isAdministrator && isOffline && (
        <Notice tone="info" icon="cloud-offline" message={t('offline')} />
      )}
      <Card
        variant="list"
        label={t('memberCount', { count: activeMembers.length })}
      >
        {activeMembers.map(renderRow)}
      </Card>
      {invitedMembers.length > 0 && (
        <Card
          variant="list"
          label={t('invitation.count', { count: invitedMembers.length })}
        >
          {invitedMembers.map(renderRow)}
        </Card>
      )}
      {members.length === 1 && (
        <EmptyState
          icon="people-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {isInviting && (
        <InviteSheet team={team} onClose={() => setIsInviting(false)} />
      )}
      {openMember && (
        <MemberSheet
          member={openMember}
          roles={roles}
          onClose={() => setOpenMemberId(null)}
        />
      )}
    </Screen>
  );
}

export function MembersScreen(): ReactElement {
  const { t } = useTranslation('members');

  return (
    <TeamLoader title={t('title')}>
      {(team) => <MemberList team={team} />}
    </TeamLoader>
  );
}
