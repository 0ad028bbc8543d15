import {
  hasPermission,
  PERMISSION_SUBJECTS,
  type PermissionAction,
  type Role,
} from '@standbook/domain';
import { useTranslation } from 'react-i18next';

function countSubjects(role: Role, action: PermissionAction): number {
  return PERMISSION_SUBJECTS.filter((subject) =>
    hasPermission(role, subject, action),
  ).length;
}

/** Returns a function that says in one line what a role may do. */
export function useDescribeRole(): (role: Role) => string {
  const { t } = useTranslation('members');

  return (role) =>
    role.builtinKey
      ? t(`roles.descriptions.${role.builtinKey}`)
      : t('roles.descriptions.custom', {
          readCount: countSubjects(role, 'r'),
          updateCount: countSubjects(role, 'u'),
          totalCount: PERMISSION_SUBJECTS.length,
        });
}
