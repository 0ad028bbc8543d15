import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { TONE_COLORS, type Tone } from '../tones';
import { createStyles } from './Badge.styles';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { content, fill } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="badge" color={content}>
        {label}
      </Text>
    </View>
  );
}
