import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { createStyles } from './Sheet.styles';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** The library announces its sheet, background and handle as sliders, in English. */
export const SHEET_CHROME_PROPS = {
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
} as const;
