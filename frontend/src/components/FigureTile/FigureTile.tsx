import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './FigureTile.styles';

interface FigureTileProps {
  label: string;
  value: string;
  /** `inset` for sheets and cards, `card` for the page. */
  variant?: 'inset' | 'card';
  isLarge?: boolean;
  testID?: string;
}

export function FigureTile({
  label,
  value,
  variant = 'inset',
  isLarge = false,
  testID,
}: FigureTileProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View accessible style={[styles.tile, styles[variant]]}>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant={isLarge ? 'figure' : 'heading'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
        testID={testID}
      >
        {value}
      </Text>
    </View>
  );
}
