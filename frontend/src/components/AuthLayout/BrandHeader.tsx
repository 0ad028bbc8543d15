import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './BrandHeader.styles';

/** Written by `npm run icons`, from the drawing of the app icon. */
const LOGO_SOURCE = require('../../../assets/app/logo.png') as number;

export function BrandHeader(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <Image aria-hidden source={LOGO_SOURCE} style={styles.logo} />
      <Text
        variant="display"
        color="onBrand"
        role="heading"
        maxFontSizeMultiplier={1.2}
      >
        {t('appName')}
      </Text>
      <Text color="onBrandMuted" style={styles.tagline}>
        {t('tagline')}
      </Text>
    </View>
  );
}
