import type { GeoObject } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { AddPhotoButtons } from './AddPhotoButtons';
import { PhotoStrip } from './PhotoStrip';
import { useAddPhotos } from './useAddPhotos';
import { useObjectPhotos } from './useObjectPhotos';

export function PhotosCard({
  object,
}: {
  object: GeoObject;
}): ReactElement | null {
  const { t } = useTranslation('photos');
  const router = useRouter();
  const { data: photos = [] } = useObjectPhotos(object.id);
  const picker = useAddPhotos(object);
  if (object.deleted && photos.length === 0) return null;

  return (
    <Card label={t('title')}>
      <PhotoStrip
        companyId={object.companyId}
        photos={photos}
        onOpen={(photoId) =>
          router.push(`/objects/${object.id}/photos?photoId=${photoId}`)
        }
      />
      {!object.deleted && <AddPhotoButtons picker={picker} />}
    </Card>
  );
}
