import type { ReactElement } from 'react';
import {
  AddPhotoButtons,
  PhotoStrip,
  type PhotoPicker,
} from '../../../components';
import { selectCompanyId, useAppSelector } from '../../../store';
import type { DraftControls } from '../hooks/useDraft';

interface DraftPhotosProps {
  controls: DraftControls;
  picker: PhotoPicker;
}

export function DraftPhotos({
  controls: { draft, updateDraft },
  picker,
}: DraftPhotosProps): ReactElement {
  const companyId = useAppSelector(selectCompanyId);

  function removeDraftPhoto(photoId: string): void {
    updateDraft(({ photos }) => ({
      photos: photos.filter(({ id }) => id !== photoId),
    }));
  }

  return (
    <>
      {companyId && (
        <PhotoStrip
          companyId={companyId}
          photos={draft.photos}
          onRemove={removeDraftPhoto}
        />
      )}
      <AddPhotoButtons picker={picker} />
    </>
  );
}
