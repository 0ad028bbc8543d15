import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSeriesColor, useStyles, useTheme } from '../../theme';
import { createStyles } from './ShareBar.styles';

interface ShareBarProps {
  /** A segment without `color` takes the chart series colour of its index. */
  segments: readonly { value: number; color?: string }[];
  /** The whole; what the segments leave of it is drawn as an empty track. */
  total?: number;
}

/** Decorative: the rows beneath it must state the same figures in text. */
export function ShareBar({ segments, total = 0 }: ShareBarProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const sum = segments.reduce((subtotal, { value }) => subtotal + value, 0);
  const whole = Math.max(sum, total);
  const parts = [
    ...segments,
    { value: whole - sum, color: theme.colors.border },
  ];

  return (
    <View aria-hidden style={styles.bar}>
      {parts.map(({ value, color }, index) =>
        value > 0 ? (
          <View
            key={index}
            style={[
              styles.segment,
              {
                flexGrow: (value / whole) * 100,
                backgroundColor: color ?? getSeriesColor(theme, index),
              },
            ]}
          />
        ) : null,
      )}
    </View>
  );
}
