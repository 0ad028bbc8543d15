import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { createStyles } from './Photos.styles';
import type { PhotoPicker } from './usePhotoPicker';

export function AddPhotoButtons({
  picker: { pickPhotos, isPicking },
}: {
  picker: PhotoPicker;
}): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.buttons}>
      <Button
        variant="outline"
        icon="camera-outline"
        label={t('camera')}
        isLoading={isPicking}
        onPress={() => pickPhotos('camera')}
        style={styles.cameraButton}
      />
      <IconButton
        icon="images-outline"
        color="primary"
        label={t('library')}
        isDisabled={isPicking}
        onPress={() => pickPhotos('library')}
      />
    </View>
  );
}
