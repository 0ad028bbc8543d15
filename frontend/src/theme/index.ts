export { applyOpacity, type ColorName } from './colors';
export { fontAssets } from './fontAssets';
export type { MapColors } from './mapColors';
export { getObjectIcon } from './objectAppearance';
export { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider';
export { darkTheme, getSeriesColor, type Theme } from './themes';
export type { TextVariant } from './typography';
export { defineStyles, useStyles } from './useStyles';
