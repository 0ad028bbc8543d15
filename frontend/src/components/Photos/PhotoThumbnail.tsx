import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { useStyles, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './Photos.styles';
import { useAttachment } from './useAttachment';

interface PhotoThumbnailProps {
  companyId: string;
  attachmentId: string;
  label: string;
  onPress?: () => void;
}

export function PhotoThumbnail({
  companyId,
  attachmentId,
  label,
  onPress,
}: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const thumbnail = useAttachment(companyId, attachmentId);

  if (thumbnail.status === 'missing') {
    return (
      <Touchable
        aria-label={t('retryLabel', { label })}
        onPress={thumbnail.retry}
        style={[styles.tile, styles.padded]}
      >
        <Icon name="cloud-offline-outline" size={20} color="textMuted" />
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.1}
        >
          {t('missing')}
        </Text>
        <Text
          variant="badge"
          color="primary"
          align="center"
          maxFontSizeMultiplier={1.1}
        >
          {t('retry')}
        </Text>
      </Touchable>
    );
  }
  const tileProps = {
    'aria-label': label,
    'aria-busy': thumbnail.status === 'loading',
    style: styles.tile,
    children:
      thumbnail.status === 'ready' ? (
        <Image source={{ uri: thumbnail.uri }} style={styles.image} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ),
  };
  return onPress ? (
    <Touchable {...tileProps} onPress={onPress} />
  ) : (
    <View {...tileProps} accessible role="img" />
  );
}
