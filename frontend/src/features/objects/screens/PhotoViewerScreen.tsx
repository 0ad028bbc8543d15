import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  LoadingState,
  Screen,
  useObjectPhotos,
} from '../../../components';
import { PhotoViewer } from '../components/PhotoViewer';

export function PhotoViewerScreen(): ReactElement {
  const { t } = useTranslation('photos');
  const router = useRouter();
  const { id, photoId } = useLocalSearchParams<{
    id: string;
    photoId?: string;
  }>();
  const photos = useObjectPhotos(id);
  const photo =
    photos?.find((candidate) => candidate.id === photoId) ?? photos?.[0];

  if (!photos || !photo) {
    return (
      <Screen title={t('title')} leading="close">
        {photos ? (
          <EmptyState icon="images-outline" title={t('noneLeft')} />
        ) : (
          <LoadingState />
        )}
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
