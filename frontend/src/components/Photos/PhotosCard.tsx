import type { GeoObject } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStyles } from '../../theme';
import { ActionSheet } from '../ActionSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { createStyles } from './Photos.styles';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useAddPhotos } from './useAddPhotos';
import { useObjectPhotos } from './useObjectPhotos';

export function PhotosCard({
  object,
}: {
  object: GeoObject;
}): ReactElement | null {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);
  const router = useRouter();
  const checkPermission = usePermissionGuard();
  const photos = useObjectPhotos(object.id) ?? [];
  const { addPhotos, isAdding } = useAddPhotos(object);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  if (object.deleted && photos.length === 0) return null;

  return (
    <Card label={t('title')}>
      {photos.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.id}
              photo={photo}
              label={t('position', { number: index + 1, total: photos.length })}
              onPress={() => {
                router.push(`/objects/${object.id}/photos?photoId=${photo.id}`);
              }}
            />
          ))}
        </ScrollView>
      )}
      {!object.deleted && (
        <Button
          variant="outline"
          icon="camera-outline"
          label={t('add')}
          isLoading={isAdding}
          onPress={() => {
            setIsSourceSheetOpen(checkPermission([object.type], 'c'));
          }}
        />
      )}
      <ActionSheet
        isOpen={isSourceSheetOpen}
        onClose={() => {
          setIsSourceSheetOpen(false);
        }}
        title={t('add')}
        subtitle={t('offlineHint')}
        actions={[
          {
            label: t('camera'),
            icon: 'camera-outline',
            onPress: () => addPhotos('camera'),
          },
          {
            label: t('library'),
            icon: 'images-outline',
            onPress: () => addPhotos('library'),
          },
        ]}
      />
    </Card>
  );
}
