export const lightColors = {
  page: '#f6efe8',
  surface: '#fffdfb',
  surfaceInset: '#eef3ea',
  text: '#17351f',
  textMuted: '#52665a',
  primary: '#1f5c3a',
  onPrimary: '#ffffff',
  primaryFill: '#dcefe0',
  border: '#d9e0d5',
  inputBorder: '#85978a',
  warning: '#744a00',
  warningFill: '#fbecc8',
  warningRow: '#fdf4dd',
  danger: '#b42318',
  onDanger: '#ffffff',
  dangerFill: '#fbe4e0',
  info: '#1f5876',
  infoFill: '#e0edf4',
  /** Brand surfaces (sign-in page, side menu, highlight card) are dark green in both schemes. */
  brand: '#1f5c3a',
  brandInset: '#356c4d',
  brandBorder: '#4c7d61',
  onBrand: '#ffffff',
  onBrandMuted: '#d3ead9',
  onBrandDanger: '#ffdcd6',
  inverseSurface: '#17351f',
  onInverseSurface: '#ffffff',
  inversePrimary: '#a9e2bd',
  scrim: '#0b140e',
  /** Paper stays white in both schemes, because signatures end up in PDFs. */
  paper: '#ffffff',
  ink: '#17351f',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#101512',
  surface: '#1a211c',
  surfaceInset: '#242e27',
  text: '#eaf2ea',
  textMuted: '#a5b8aa',
  primary: '#7fc79a',
  onPrimary: '#0d2415',
  primaryFill: '#213a2b',
  border: '#2f3b33',
  inputBorder: '#64786a',
  warning: '#f3cf7e',
  warningFill: '#3b2f12',
  warningRow: '#2a2616',
  danger: '#ff9b8f',
  onDanger: '#3a0b06',
  dangerFill: '#40201c',
  info: '#9fd0ec',
  infoFill: '#1a303c',
  brand: '#163d28',
  brandInset: '#265039',
  brandBorder: '#38634b',
  onBrand: '#ffffff',
  onBrandMuted: '#c2dcca',
  onBrandDanger: '#ffc4bb',
  inverseSurface: '#eaf2ea',
  onInverseSurface: '#17351f',
  inversePrimary: '#1f5c3a',
  scrim: '#000000',
  paper: '#ffffff',
  ink: '#17351f',
  transparent: 'transparent',
};

export const lightChartSeries = [
  '#3f9b5b',
  '#2f6f95',
  '#d9a521',
  '#8250c4',
  '#e8801a',
  '#0f8a82',
  '#c2358a',
  '#8d8577',
];

export const darkChartSeries = [
  '#6cc287',
  '#6fb0d8',
  '#e6bf55',
  '#b08ae6',
  '#f2a357',
  '#4fc2b9',
  '#e578b8',
  '#b5ad9f',
];

/** Returns the `#rrggbb` colour `color` as `#rrggbbaa`, with `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}
