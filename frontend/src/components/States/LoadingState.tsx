import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStyles, useTheme } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './States.styles';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View accessible aria-busy style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="textMuted" align="center">
        {message ?? t('loading')}
      </Text>
    </View>
  );
}
