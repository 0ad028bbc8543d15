import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { G, Path } from 'react-native-svg';
import { useStyles, useTheme } from '../../theme';
import { CONTOUR_PATH } from './contourPaths';
import { createStyles } from './AuthLayout.styles';

const CONTOUR_ORIGIN = { right: 56, top: 96 };
/** Keeps the control below the focused field visible too. */
const KEYBOARD_CLEARANCE = 96;

interface AuthLayoutProps {
  /** Shown on the brand page above the card. */
  header: ReactNode;
  children: ReactNode;
}

/** A card on the brand page, for the screens before sign-in. */
export function AuthLayout({
  header,
  children,
}: AuthLayoutProps): ReactElement {
  const { colors, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <View aria-hidden style={styles.contours}>
        <Svg width={width} height={height}>
          <G
            transform={`translate(${width - CONTOUR_ORIGIN.right} ${CONTOUR_ORIGIN.top})`}
          >
            <Path
              d={CONTOUR_PATH}
              fill="none"
              stroke={colors.brandInset}
              strokeWidth={1.2}
            />
          </G>
        </Svg>
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          style={[
            styles.column,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <View style={styles.header}>{header}</View>
          <View style={styles.card}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
