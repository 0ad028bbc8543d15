import type { Member } from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { useConfirm, useRunAction } from '../../../components';
import { useFormat } from '../../../locales';
import { useApiClient, useCommit } from '../../../store';
import { createFieldUpdate } from '../../../sync';
import { getMemberName } from '../lib/getMemberName';

/** Each resolves to true when it has succeeded. */
interface MemberActions {
  changeRole: (roleId: string) => Promise<boolean>;
  resendInvitation: () => Promise<boolean>;
  removeMember: () => Promise<boolean>;
}

export function useMemberActions(member: Member): MemberActions {
  const { t } = useTranslation('members');
  const api = useApiClient();
  const commit = useCommit();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { language } = useFormat();
  const name = getMemberName(member);
  const email = member.email ?? '';

  return {
    async changeRole(roleId) {
      const { ok } = await commit(
        [createFieldUpdate(member, { ...member, roleId })],
        { successMessage: t('roleChanged', { name }), canUndo: true },
      );
      return ok;
    },
    resendInvitation: () =>
      runAction(
        () =>
          api.members.inviteMember(member.companyId, {
            email,
            roleId: member.roleId,
            language,
          }),
        t('invitation.sent', { email }),
      ),
    async removeMember() {
      const kind = member.status === 'invited' ? 'withdrawal' : 'removal';
      const isConfirmed = await confirm({
        title: t(`${kind}.title`, { name }),
        message: t(`${kind}.message`, { name }),
        confirmLabel: t(`${kind}.confirm`),
        isDestructive: true,
      });
      return (
        isConfirmed &&
        runAction(
          () => api.members.removeMember(member.companyId, member.id),
          t(`${kind}.success`, { name }),
        )
      );
    },
  };
}
