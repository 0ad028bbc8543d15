import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '../../../../components';
import { useStyles } from '../../../../theme';
import { createStyles } from './StepHeader.styles';

interface StepHeaderProps {
  title: string;
  subtitle: string;
}

/** The header of a screen on the brand page. One that a link opened has no history. */
export function StepHeader({ title, subtitle }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const router = useRouter();

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('back')}
        onPress={() =>
          router.canGoBack() ? router.back() : router.replace('/')
        }
      />
      <View style={styles.texts}>
        <Text variant="title" color="onBrand" role="heading">
          {title}
        </Text>
        <Text color="onBrandMuted">{subtitle}</Text>
      </View>
    </View>
  );
}
