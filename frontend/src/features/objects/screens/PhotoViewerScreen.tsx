import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, UnavailableState, useObjectPhotos } from '../../../components';
import { PhotoViewer } from '../components/PhotoViewer';

export function PhotoViewerScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const router = useRouter();
  const { id, photoId } = useLocalSearchParams<{
    id: string;
    photoId?: string;
  }>();
  const query = useObjectPhotos(id);
  const photos = query.data;
  const photo =
    photos?.find((candidate) => candidate.id === photoId) ?? photos?.[0];

  if (!photos || !photo) {
    return (
      <Screen title={t('title')} leading="close">
        <UnavailableState
          isAllowed
          query={query}
          icon="images-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <PhotoViewer
      key={photo.id}
      photo={photo}
      photos={photos}
      onSelect={(nextPhoto) => {
        router.setParams({ photoId: nextPhoto.id });
      }}
    />
  );
}
