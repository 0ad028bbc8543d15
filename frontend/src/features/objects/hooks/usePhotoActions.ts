import type { Photo } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  useConfirm,
  usePermissionGuard,
  useRunAction,
} from '../../../components';
import { useServices } from '../../../platform';
import { useCommit, useDocument } from '../../../store';

interface PhotoActions {
  deletePhoto: () => Promise<void>;
  sharePhoto: (fileName: string) => Promise<void>;
}

export function usePhotoActions(photo: Photo): PhotoActions {
  const { t } = useTranslation(['photos', 'common']);
  const runAction = useRunAction();
  const router = useRouter();
  const { files, shareSheet } = useServices();
  const commit = useCommit();
  const confirm = useConfirm();
  const checkPermission = usePermissionGuard();
  const { data: object } = useDocument('geoObject', photo.objectId);

  async function deletePhoto(): Promise<void> {
    if (!checkPermission([photo.objectType], 'd')) return;
    if (
      !(await confirm({
        title: t('deleteTitle'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      }))
    )
      return;

    const result = await commit([{ ...photo, deleted: true }], {
      successMessage: t('deleted'),
      canUndo: true,
    });
    if (result.ok && router.canGoBack()) router.back();
  }

  async function sharePhoto(fileName: string): Promise<void> {
    await runAction(async () => {
      const bytes = await files.readBytes(fileName);
      await shareSheet.shareFile({
        name: `${object?.name ?? t('title')}.jpg`,
        mimeType: 'image/jpeg',
        bytes,
      });
    });
  }

  return { deletePhoto, sharePhoto };
}
