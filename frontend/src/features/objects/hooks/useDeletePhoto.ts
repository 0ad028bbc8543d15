import type { Photo } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirm, usePermissionGuard } from '../../../components';
import { useCommit } from '../../../store';

/** Returns a function that deletes `photo` after a confirmation, and closes the viewer. */
export function useDeletePhoto(photo: Photo): () => Promise<void> {
  const { t } = useTranslation(['photos', 'common']);
  const router = useRouter();
  const commit = useCommit();
  const confirm = useConfirm();
  const checkPermission = usePermissionGuard();

  return async () => {
    if (!checkPermission([photo.objectType], 'd')) return;
    const isConfirmed = await confirm({
      title: t('deleteTitle'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const result = await commit([{ ...photo, deleted: true }], {
      successMessage: t('deleted'),
      canUndo: true,
    });
    if (result.ok && router.canGoBack()) router.back();
  };
}
