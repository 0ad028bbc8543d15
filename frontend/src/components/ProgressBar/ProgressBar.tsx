import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { createStyles } from './ProgressBar.styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { flex: percentage }]} />
      <View style={{ flex: 100 - percentage }} />
    </View>
  );
}
