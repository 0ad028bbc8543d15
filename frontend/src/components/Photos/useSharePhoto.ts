import type { Photo } from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform';
import { useDocument, useSyncClient } from '../../store';
import { useRunAction } from '../hooks/useRunAction';

/** Returns a function that opens the share sheet with the photo, named after its object. */
export function useSharePhoto(photo: Photo): () => Promise<boolean> {
  const { t } = useTranslation('photos');
  const runAction = useRunAction();
  const syncClient = useSyncClient();
  const { files, shareSheet } = useServices();
  const { data: object } = useDocument('geoObject', photo.objectId);

  return () =>
    runAction(async () => {
      const fileName = await syncClient.loadAttachment(
        photo.companyId,
        photo.attachmentId,
      );
      await shareSheet.shareFile({
        name: `${object?.name ?? t('title')}.jpg`,
        mimeType: 'image/jpeg',
        bytes: await files.readBytes(fileName),
      });
    });
}
