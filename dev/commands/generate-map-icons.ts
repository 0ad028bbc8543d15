import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

import { getLaunchOptions } from '../chromium/launch-options';
import { ICON_DRAWINGS } from '../map-icons/icon-drawings';

const FRONTEND_DIRECTORY = path.resolve(__dirname, '../../frontend');
const OUTPUT_DIRECTORY = path.join(FRONTEND_DIRECTORY, 'assets/map-icons');
const INDEX_PATH = path.join(
  FRONTEND_DIRECTORY,
  'src/platform/mapIcons.generated.ts',
);
const SCALES = [1, 2, 3];
const FONT_MODULES = {
  Pictograms:
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
  Manrope: '@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf',
};

async function buildPageHtml(): Promise<string> {
  const fontFaces = await Promise.all(
    Object.entries(FONT_MODULES).map(async ([family, moduleName]) => {
      const data = await readFile(require.resolve(moduleName), 'base64');
      return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}); }`;
    }),
  );
  const images = ICON_DRAWINGS.map(
    ({ name, size, markup }) =>
      `<svg id="${name}" width="${size}" height="${size}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${markup}</svg>`,
  );
  return `<style>svg { display: block; } ${fontFaces.join('')}</style>${images.join('')}`;
}

async function writeImages(browser: Browser, scale: number): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: scale });
  await page.setContent(await buildPageHtml());
  await page.evaluate('document.fonts.ready');
  const suffix = scale === 1 ? '' : `@${scale}x`;
  for (const { name } of ICON_DRAWINGS) {
    await page.locator(`#${name}`).screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}${suffix}.png`),
      omitBackground: true,
    });
  }
}

function buildIndexSource(): string {
  const entries = ICON_DRAWINGS.map(
    ({ name, size }) =>
      `  '${name}': { size: ${size}, source: require('../../assets/map-icons/${name}.png') },`,
  );
  return [
    '// Written by `npm run icons:generate`.',
    "import type { MapIconName } from './mapView';",
    '',
    '// prettier-ignore',
    'export const MAP_ICONS: Record<MapIconName, { size: number; source: number }> = {',
    ...entries,
    '};',
    '',
  ].join('\n');
}

async function generateMapIcons(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const scale of SCALES) await writeImages(browser, scale);
  } finally {
    await browser.close();
  }
  await writeFile(INDEX_PATH, buildIndexSource());
}

void generateMapIcons();
