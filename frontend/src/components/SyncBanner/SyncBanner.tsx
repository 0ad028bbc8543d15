import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles, ICON_SIZE } from './SyncBanner.styles';
import { useSyncSummary } from './useSyncSummary';

/** Extends the target over the title above the banner. */
const HIT_SLOP = { top: 24, bottom: 8 };

interface SyncBannerProps {
  /** Precedes the status while synced. Other statuses need the whole line. */
  prefix?: string;
}

/** The second line of a top bar. It opens the sync screen. */
export function SyncBanner({ prefix }: SyncBannerProps): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const router = useRouter();
  const { status, icon, color, text, lastSyncText } = useSyncSummary();
  const hasRoomForPrefix =
    !useIsNarrow() && status.kind === 'synced' && !lastSyncText;

  return (
    <Touchable
      accessibilityHint={t('banner.hint')}
      hitSlop={HIT_SLOP}
      onPress={() => router.navigate('/sync')}
      testID="sync-banner"
    >
      <View style={styles.line}>
        {prefix && hasRoomForPrefix ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.prefix}
          >
            {prefix} ·
          </Text>
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={color} />
        )}
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          style={styles.status}
          testID={`sync-status-${status.kind}`}
        >
          {text}
        </Text>
      </View>
      {lastSyncText ? (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={styles.lastSync}
        >
          {lastSyncText}
        </Text>
      ) : null}
    </Touchable>
  );
}
