import { DomainError, type NewPhoto } from '@standbook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useServices,
  type ImageSource,
  type PickedImage,
} from '../../platform';
import { selectCompanyId, useAppSelector, useSyncClient } from '../../store';
import { useRunAction } from '../hooks/useRunAction';
import { showToast } from '../Toast';

export interface PhotoPicker {
  pickPhotos: (source: ImageSource) => Promise<void>;
  isPicking: boolean;
}

/** Calls `onPick` once the files of the picked images are stored on the device. */
export function usePhotoPicker(
  onPick: (photos: NewPhoto[]) => unknown,
): PhotoPicker {
  const { t } = useTranslation('photos');
  const runAction = useRunAction();
  const { crypto, files, imagePicker } = useServices();
  const syncClient = useSyncClient();
  const companyId = useAppSelector(selectCompanyId);
  const [isPicking, setIsPicking] = useState(false);

  async function storeFile(uri: string): Promise<string> {
    if (!companyId) throw new DomainError('NOT_A_MEMBER');
    const bytes = await files.readExternalBytes(uri);
    const { id } = await syncClient.saveAttachment({
      companyId,
      bytes,
      mimeType: 'image/jpeg',
    });
    return id;
  }

  async function storeImages(images: PickedImage[]): Promise<NewPhoto[]> {
    const photos: NewPhoto[] = [];
    for (const { uri, thumbnailUri, width, height } of images) {
      photos.push({
        id: crypto.createUuid(),
        attachmentId: await storeFile(uri),
        thumbnailAttachmentId: await storeFile(thumbnailUri),
        width,
        height,
      });
    }
    return photos;
  }

  async function pickAndStoreImages(source: ImageSource): Promise<void> {
    const result = await imagePicker.pickImages(source);
    if (result.status === 'picked')
      await onPick(await storeImages(result.images));
    if (result.status === 'denied') {
      const action = {
        label: t('openSettings'),
        onPress: () => imagePicker.openSettings(),
      };
      showToast({ message: t('cameraDenied'), tone: 'danger', action });
    }
  }

  async function pickPhotos(source: ImageSource): Promise<void> {
    setIsPicking(true);
    await runAction(() => pickAndStoreImages(source));
    setIsPicking(false);
  }

  return { pickPhotos, isPicking };
}
