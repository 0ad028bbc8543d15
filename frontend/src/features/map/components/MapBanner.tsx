import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './MapBanner.styles';

interface MapBannerProps {
  leading: ReactNode;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => void;
}

export function MapBanner({
  leading,
  title,
  message,
  action,
  onDismiss,
}: MapBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.banner}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {message ? (
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        ) : null}
        {action && (
          <Touchable
            hitSlop={12}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            variant="plain"
            icon="close"
            color="textMuted"
            label={t('close')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}
