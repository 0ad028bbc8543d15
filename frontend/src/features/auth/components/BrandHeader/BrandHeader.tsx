import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../../components';
import { useStyles } from '../../../../theme';
import { createStyles } from './BrandHeader.styles';

export function BrandHeader(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <View style={styles.logo}>
        <Icon name="mci:forest" size={36} color="brand" />
      </View>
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
