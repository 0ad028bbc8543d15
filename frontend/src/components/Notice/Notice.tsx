import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { TONE_COLORS, type Tone } from '../tones';
import { Touchable } from '../Touchable';
import { createStyles } from './Notice.styles';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({
  title,
  message,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { content, fill } = TONE_COLORS[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.notice,
        tone === 'neutral' && styles.neutral,
        { backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={20} color={content} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodyStrong" color={content}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color={content}>{message}</Text> : null}
        {action && (
          <Touchable
            hitSlop={12}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text
              variant="bodyStrong"
              color={content}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
