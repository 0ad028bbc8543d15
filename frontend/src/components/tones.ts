import type { ColorName } from '../theme';

export const TONE_COLORS = {
  neutral: { content: 'textMuted', fill: 'surfaceInset' },
  success: { content: 'primary', fill: 'primaryFill' },
  info: { content: 'info', fill: 'infoFill' },
  warning: { content: 'warning', fill: 'warningFill' },
  danger: { content: 'danger', fill: 'dangerFill' },
} satisfies Record<string, { content: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
