import type { Member, Role } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components';
import { useInvitationStatus } from '../hooks/useInvitationStatus';
import { useMemberActions } from '../hooks/useMemberActions';
import { getMemberName } from '../lib/getMemberName';
import { RoleField } from './RoleField';

interface MemberSheetProps {
  member: Member;
  roles: Role[];
  onClose: () => void;
}

export function MemberSheet({
  member,
  roles,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation('members');
  const actions = useMemberActions(member);
  const invitationStatus = useInvitationStatus(member);
  const [chosenRoleId, setChosenRoleId] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const roleId = chosenRoleId ?? member.roleId;
  const isRoleChanged = roleId !== member.roleId;

  async function runAndClose(action: () => Promise<boolean>): Promise<void> {
    setIsBusy(true);
    if (await action()) onClose();
    else setIsBusy(false);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      hasUnsavedChanges={isRoleChanged}
      title={getMemberName(member)}
      subtitle={invitationStatus?.text ?? member.email ?? undefined}
    >
      <RoleField roles={roles} roleId={roleId} onChange={setChosenRoleId} />
      {invitationStatus && !isRoleChanged ? (
        <Button
          label={t('invitation.resend')}
          icon="paper-plane-outline"
          isDisabled={isBusy}
          onPress={() => runAndClose(actions.resendInvitation)}
        />
      ) : (
        <Button
          label={t('changeRole')}
          isDisabled={isBusy || !isRoleChanged}
          onPress={() => runAndClose(() => actions.changeRole(roleId))}
        />
      )}
      <Button
        variant="danger"
        label={t(invitationStatus ? 'withdrawal.action' : 'removal.action')}
        isDisabled={isBusy}
        onPress={() => runAndClose(actions.removeMember)}
      />
    </Sheet>
  );
}
