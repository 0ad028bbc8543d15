import type { DraftOf, GeoObject } from '@standbook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useServices,
  type ImageSource,
  type PickedImage,
} from '../../platform';
import { useCommit, useSyncClient } from '../../store';
import { useRunAction } from '../hooks/useRunAction';
import { showToast } from '../Toast';

interface AddPhotos {
  addPhotos: (source: ImageSource) => Promise<void>;
  isAdding: boolean;
}

export function useAddPhotos(object: GeoObject): AddPhotos {
  const { t } = useTranslation('photos');
  const runAction = useRunAction();
  const { crypto, files, imagePicker } = useServices();
  const syncClient = useSyncClient();
  const commit = useCommit();
  const [isAdding, setIsAdding] = useState(false);

  async function saveFile(uri: string): Promise<string> {
    const bytes = await files.readExternalBytes(uri);
    const { id } = await syncClient.saveAttachment({
      companyId: object.companyId,
      bytes,
      mimeType: 'image/jpeg',
    });
    return id;
  }

  async function savePhotos(images: PickedImage[]): Promise<void> {
    const drafts: DraftOf<'photo'>[] = [];
    for (const { uri, thumbnailUri, width, height } of images) {
      drafts.push({
        entity: 'photo',
        id: crypto.createUuid(),
        regionId: object.regionId,
        objectId: object.id,
        objectType: object.type,
        attachmentId: await saveFile(uri),
        thumbnailAttachmentId: await saveFile(thumbnailUri),
        width,
        height,
      });
    }
    await commit(drafts, {
      successMessage: t('added', { count: drafts.length }),
    });
  }

  async function pickPhotos(source: ImageSource): Promise<void> {
    const result = await imagePicker.pickImages(source);
    if (result.status === 'picked') await savePhotos(result.images);
    if (result.status === 'denied') {
      const action = {
        label: t('openSettings'),
        onPress: () => imagePicker.openSettings(),
      };
      showToast({ message: t('cameraDenied'), tone: 'danger', action });
    }
  }

  async function addPhotos(source: ImageSource): Promise<void> {
    setIsAdding(true);
    await runAction(() => pickPhotos(source));
    setIsAdding(false);
  }

  return { addPhotos, isAdding };
}
