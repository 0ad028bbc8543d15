import type { NewPhoto } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useStyles } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { createStyles } from './Photos.styles';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoStripProps {
  companyId: string;
  photos: readonly NewPhoto[];
  onOpen?: (photoId: string) => void;
  onRemove?: (photoId: string) => void;
}

export function PhotoStrip({
  companyId,
  photos,
  onOpen,
  onRemove,
}: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);
  if (photos.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {photos.map(({ id, thumbnailAttachmentId }, index) => (
        <View key={id}>
          <PhotoThumbnail
            companyId={companyId}
            attachmentId={thumbnailAttachmentId}
            label={t('position', { number: index + 1, total: photos.length })}
            onPress={onOpen && (() => onOpen(id))}
          />
          {onRemove && (
            <Touchable
              aria-label={t('remove', { number: index + 1 })}
              onPress={() => onRemove(id)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={18} color="onInverseSurface" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </ScrollView>
  );
}
