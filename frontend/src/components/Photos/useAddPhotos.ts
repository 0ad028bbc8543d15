import {
  canAddPhoto,
  createPhotoDraft,
  type GeoObject,
} from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { useCommit, usePermissions } from '../../store';
import { showToast } from '../Toast';
import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';

/** Saves the picked photos to `object` at once. */
export function useAddPhotos(object: GeoObject): PhotoPicker {
  const { t } = useTranslation(['photos', 'errors']);
  const { role } = usePermissions();
  const commit = useCommit();
  const { pickPhotos, isPicking } = usePhotoPicker((photos) =>
    commit(
      photos.map((photo) => createPhotoDraft(photo, object)),
      { successMessage: t('added', { count: photos.length }) },
    ),
  );

  return {
    isPicking,
    async pickPhotos(source) {
      if (role && canAddPhoto(role, object.type)) await pickPhotos(source);
      else
        showToast({ message: t('errors:PERMISSION_DENIED'), tone: 'danger' });
    },
  };
}
