import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useStyles } from '../../theme';
import { createStyles } from './ChipBar.styles';

/** One line of chips, which scrolls under the screen's gutters. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}
