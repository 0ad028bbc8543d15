import type { Photo } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  LoadingState,
  Row,
  Screen,
  useAttachment,
  useAuthorName,
  useSharePhoto,
} from '../../../components';
import { useFormat } from '../../../locales';
import { useDeletePhoto } from '../hooks/useDeletePhoto';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  photo: Photo;
  photos: readonly Photo[];
  onSelect: (photo: Photo) => void;
}

export function PhotoViewer({
  photo,
  photos,
  onSelect,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const format = useFormat();
  const getAuthorName = useAuthorName(photo.companyId);
  const image = useAttachment(photo.companyId, photo.attachmentId);
  const deletePhoto = useDeletePhoto(photo);
  const sharePhoto = useSharePhoto(photo);
  const index = photos.indexOf(photo);
  const label = t('position', { number: index + 1, total: photos.length });

  function selectNeighbour(step: 1 | -1): void {
    const neighbour = photos[index + step];
    if (neighbour) onSelect(neighbour);
  }

  const actions = (
    <>
      {image.status === 'ready' && (
        <IconButton
          icon="share-outline"
          label={t('share')}
          onPress={sharePhoto}
        />
      )}
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('common:delete')}
        onPress={deletePhoto}
      />
    </>
  );
  const footer = photos.length > 1 && (
    <Row>
      <Button
        variant="outline"
        label={t('previous')}
        isDisabled={index === 0}
        onPress={() => {
          selectNeighbour(-1);
        }}
      />
      <Button
        variant="outline"
        label={t('next')}
        isDisabled={index === photos.length - 1}
        onPress={() => {
          selectNeighbour(1);
        }}
      />
    </Row>
  );

  return (
    <Screen
      title={label}
      subtitle={`${format.date(photo.createdAt)} · ${getAuthorName(photo.createdBy)}`}
      leading="close"
      isScrollable={false}
      actions={actions}
      footer={footer}
    >
      {image.status === 'ready' && (
        <ZoomableImage
          uri={image.uri}
          label={label}
          onSwipe={selectNeighbour}
        />
      )}
      {image.status === 'loading' && <LoadingState />}
      {image.status === 'missing' && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('missing')}
          message={t('missingMessage')}
          action={{
            label: t('common:retry'),
            icon: 'refresh',
            onPress: image.retry,
          }}
        />
      )}
    </Screen>
  );
}
