import type { ColorName } from './colors';
import { darkTheme, lightTheme } from './themes';

// Relative luminance and contrast ratio as defined by WCAG 2.2.
function getLuminance(color: string): number {
  const readChannel = (offset: number): number => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5)
  );
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', ['page', 'surface', 'surfaceInset', 'warningRow']],
  ['textMuted', ['page', 'surface', 'surfaceInset', 'warningRow']],
  ['primary', ['page', 'surface', 'surfaceInset', 'primaryFill']],
  ['danger', ['page', 'surface', 'dangerFill']],
  ['warning', ['page', 'surface', 'warningFill']],
  ['info', ['infoFill']],
  ['onPrimary', ['primary']],
  ['onDanger', ['danger']],
  ['onBrand', ['brand', 'brandInset']],
  ['onBrandMuted', ['brand', 'brandInset']],
  ['onBrandDanger', ['brand', 'brandInset']],
  ['onInverseSurface', ['inverseSurface']],
  ['inversePrimary', ['inverseSurface']],
];

describe.each([lightTheme, darkTheme])(
  '$scheme theme',
  ({ colors, objectIconColors }) => {
    it.each(BACKGROUNDS_BY_TEXT_COLOR)(
      'gives %s a contrast of 4.5 on %j',
      (foreground, backgrounds) => {
        const failingBackgrounds = backgrounds.filter(
          (background) =>
            getContrast(colors[foreground], colors[background]) < 4.5,
        );

        expect(failingBackgrounds).toEqual([]);
      },
    );

    it('gives input borders a contrast of 3 on the surface', () => {
      expect(
        getContrast(colors.inputBorder, colors.surface),
      ).toBeGreaterThanOrEqual(3);
    });

    it('gives every pictogram a contrast of 3 on an inset surface', () => {
      const failingEntries = Object.entries(objectIconColors).filter(
        ([, color]) => getContrast(color, colors.surfaceInset) < 3,
      );

      expect(failingEntries).toEqual([]);
    });
  },
);
