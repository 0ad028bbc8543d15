import type { Role } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../../components';
import { useCommit } from '../../../store';

/** Returns a function that deletes `role` once confirmed, unless members have it. */
export function useDeleteRole(
  role: Role,
  memberCount: number,
): () => Promise<void> {
  const { t } = useTranslation(['members', 'common']);
  const router = useRouter();
  const commit = useCommit();
  const confirm = useConfirm();
  const { name } = role;

  return async () => {
    if (memberCount > 0) {
      showToast({
        message: t('role.inUse', { count: memberCount }),
        tone: 'danger',
      });
      return;
    }
    const isConfirmed = await confirm({
      title: t('role.deleteTitle', { name }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { ok } = await commit([{ ...role, deleted: true }], {
      successMessage: t('role.deleted', { name }),
      canUndo: true,
    });
    if (ok) router.dismissTo('/settings/roles');
  };
}
