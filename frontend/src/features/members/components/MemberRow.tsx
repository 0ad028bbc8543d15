import type { Member, Role } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, useRoleName } from '../../../components';
import { useTheme } from '../../../theme';
import { useInvitationStatus } from '../hooks/useInvitationStatus';
import { getMemberName } from '../lib/getMemberName';

interface MemberRowProps {
  member: Member;
  role: Role | undefined;
  isCurrentUser: boolean;
  onPress?: () => void;
}

export function MemberRow({
  member,
  role,
  isCurrentUser,
  onPress,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation('members');
  const { colors } = useTheme();
  const getRoleName = useRoleName();
  const invitationStatus = useInvitationStatus(member);
  const name = getMemberName(member);
  const roleName = role ? getRoleName(role) : '';

  if (invitationStatus) {
    const { isExpired, text } = invitationStatus;
    return (
      <ListRow
        icon={isExpired ? 'time-outline' : 'mail-outline'}
        iconTint={isExpired ? colors.warning : colors.info}
        title={name}
        subtitle={`${roleName} · ${text}`}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={isCurrentUser ? t('you', { name }) : name}
      subtitle={roleName}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
