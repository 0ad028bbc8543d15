import { DarkTheme, DefaultTheme } from 'expo-router';
import { useMemo } from 'react';

import { useTheme } from '../../../theme';

/** Gives the navigators' own backgrounds, which show in transitions, the app's colours. */
export function useNavigationTheme(): typeof DefaultTheme {
  const { colors, scheme } = useTheme();

  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background: colors.page,
        card: colors.surface,
      },
    };
  }, [colors, scheme]);
}
