import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './KeyValueRow.styles';

interface KeyValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  /** Shows a legend dot in this colour, to match a ShareBar segment. */
  legendColor?: string;
}

export function KeyValueRow({
  label,
  value,
  isTotal = false,
  legendColor,
}: KeyValueRowProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View accessible style={styles.row}>
      <View style={styles.key}>
        {legendColor !== undefined && (
          <View style={[styles.legend, { backgroundColor: legendColor }]} />
        )}
        <Text
          variant={isTotal ? 'bodyStrong' : 'body'}
          color={isTotal ? 'text' : 'textMuted'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      <Text
        variant={isTotal ? 'heading' : 'bodyStrong'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}
