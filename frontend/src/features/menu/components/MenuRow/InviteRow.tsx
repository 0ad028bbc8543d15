import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocuments, usePermissions, useWorkspace } from '../../../../store';
import { MenuRow } from './MenuRow';

/** Shown to an administrator until the company has a second member or an invitation. */
export function InviteRow({
  onPress,
}: {
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation('members');
  const { isAdministrator } = usePermissions();
  const { company } = useWorkspace();
  const { data: members } = useDocuments(
    'member',
    company && isAdministrator ? { companyId: company.id } : null,
  );
  const memberCount = members?.filter(
    ({ status }) => status !== 'removed',
  ).length;
  if (memberCount !== 1) return null;

  return (
    <MenuRow
      icon="person-add-outline"
      label={t('invitation.create')}
      onPress={onPress}
    />
  );
}
