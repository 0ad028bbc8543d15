import {
  darkChartSeries,
  darkColors,
  lightChartSeries,
  lightColors,
  type Colors,
} from './colors';
import { darkMapColors, lightMapColors, type MapColors } from './mapColors';
import {
  darkObjectIconColors,
  lightObjectIconColors,
  objectColors,
  type ObjectColors,
} from './objectAppearance';
import { fonts, typography } from './typography';

const sharedTokens = {
  fonts,
  typography,
  objectColors,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { tile: 12, input: 14, button: 16, card: 22, sheet: 28, pill: 999 },
  sizes: { touchTarget: 48, control: 52, mapControl: 52, maxContentWidth: 640 },
  opacity: { pressed: 0.7, disabled: 0.45, scrim: 0.45, tint: 0.15 },
  /** Only for controls that float over the map or over other content. */
  floatingShadow: { boxShadow: '0 2px 10px rgba(11, 20, 14, 0.2)' },
};

export type Theme = typeof sharedTokens & {
  scheme: 'light' | 'dark';
  colors: Colors;
  map: MapColors;
  objectIconColors: ObjectColors;
  chartSeries: readonly string[];
};

export const lightTheme: Theme = {
  ...sharedTokens,
  scheme: 'light',
  colors: lightColors,
  map: lightMapColors,
  objectIconColors: lightObjectIconColors,
  chartSeries: lightChartSeries,
};

export const darkTheme: Theme = {
  ...sharedTokens,
  scheme: 'dark',
  // A shadow alone does not separate a dark control from a dark map.
  floatingShadow: {
    boxShadow: `0 0 0 1px ${darkColors.border}, ${sharedTokens.floatingShadow.boxShadow}`,
  },
  colors: darkColors,
  map: darkMapColors,
  objectIconColors: darkObjectIconColors,
  chartSeries: darkChartSeries,
};

/** Returns the colour of the chart series at `index`; the palette repeats. */
export function getSeriesColor(theme: Theme, index: number): string {
  return (
    theme.chartSeries[index % theme.chartSeries.length] ?? theme.colors.primary
  );
}
