import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './BrandHeader.styles';

/** Written by `npm run icons`, from the drawing of the app icon. */
const LOGO_SOURCE = require('../../../assets/app/logo.png') as number;

/** In a lower window, the full header would push the card's last button off the screen. */
const MIN_FULL_HEADER_WINDOW_HEIGHT = 760;

export function BrandHeader(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const isCompact =
    useWindowDimensions().height < MIN_FULL_HEADER_WINDOW_HEIGHT;

  return (
    <View style={isCompact ? styles.compactHeader : styles.header}>
      <Image
        aria-hidden
        source={LOGO_SOURCE}
        style={isCompact ? styles.compactLogo : styles.logo}
      />
      <Text
        variant={isCompact ? 'title' : 'display'}
        color="onBrand"
        role="heading"
        maxFontSizeMultiplier={1.2}
      >
        {t('appName')}
      </Text>
      {!isCompact && (
        <Text color="onBrandMuted" style={styles.tagline}>
          {t('tagline')}
        </Text>
      )}
    </View>
  );
}
