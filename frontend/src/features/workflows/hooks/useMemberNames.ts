import type { Member } from '@standbook/domain';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components';
import { selectCompanyId, useAppSelector, useDocuments } from '../../../store';

interface MemberNames {
  getAssigneeName: (memberId: string | null) => string;
  /** The current members, and `keptId` even if that member has left. */
  listAssigneeOptions: (keptId: string | null) => Option[];
}

export function useMemberNames(): MemberNames {
  const { t } = useTranslation(['workflows', 'objects']);
  const companyId = useAppSelector(selectCompanyId) ?? '';
  const { data: members = [] } = useDocuments('member', { companyId });
  const getName = (member: Member | undefined): string =>
    [member?.name, member?.email].find(Boolean) ??
    t('objects:detail.formerMember');

  return {
    getAssigneeName: (memberId) =>
      memberId
        ? getName(members.find(({ id }) => id === memberId))
        : t('noAssignee'),
    listAssigneeOptions: (keptId) =>
      members
        .filter(({ id, status }) => status !== 'removed' || id === keptId)
        .map((member) => ({ value: member.id, label: getName(member) }))
        .sort((first, second) => first.label.localeCompare(second.label)),
  };
}
