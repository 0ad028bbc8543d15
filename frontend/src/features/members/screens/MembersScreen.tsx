import type { Member } from '@standbook/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Notice, Screen } from '../../../components';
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
  const { isAdministrator } = usePermissions();
  const ownMemberId = useWorkspace().member?.id;
  const isOffline = useAppSelector(selectIsOffline);
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const [isInviting, setIsInviting] = useState(
    isAdministrator && sheet === 'invite',
  );
  const [openMemberId, setOpenMemberId] = useState<string | null>(null);
  const { company, members, roles } = team;
  const activeMembers = members.filter(({ status }) => status === 'active');
  const invitedMembers = members.filter(({ status }) => status === 'invited');
  const openMember = members.find(({ id }) => id === openMemberId);

  function renderRow(member: Member): ReactElement {
    const isCurrentUser = member.id === ownMemberId;
    const selectMember = (): void =>
      isCurrentUser
        ? router.push('/settings/account')
        : setOpenMemberId(member.id);
    return (
      <MemberRow
        key={member.id}
        member={member}
        role={roles.find(({ id }) => id === member.roleId)}
        isCurrentUser={isCurrentUser}
        onPress={isCurrentUser || isAdministrator ? selectMember : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={company.name}
      footer={
        isAdministrator && (
          <Button
            label={t('invitation.create')}
            icon="person-add-outline"
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      {!isAdministrator && (
        <Notice tone="neutral" icon="lock-closed" message={t('readOnly')} />
      )}
      {isAdministrator && isOffline && (
        <Notice tone="neutral" icon="cloud-offline" message={t('offline')} />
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
