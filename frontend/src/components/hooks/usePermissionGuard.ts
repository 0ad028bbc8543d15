import type { PermissionAction, PermissionSubject } from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../store';
import { showToast } from '../Toast';

type PermissionGuard = (
  subjects: readonly PermissionSubject[],
  action: PermissionAction,
) => boolean;

/** Returns a check that shows the denial unless the role has `action` on all `subjects`. */
export function usePermissionGuard(): PermissionGuard {
  const { t } = useTranslation('errors');
  const { can } = usePermissions();

  return (subjects, action) => {
    const isAllowed = subjects.every((subject) => can(subject, action));
    if (!isAllowed)
      showToast({ message: t('PERMISSION_DENIED'), tone: 'danger' });
    return isAllowed;
  };
}
