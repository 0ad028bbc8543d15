import type { TextStyle } from 'react-native';

export const fonts = { medium: 'Manrope_500Medium', bold: 'Manrope_700Bold' };

export const typography = {
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  subheading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 50 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
