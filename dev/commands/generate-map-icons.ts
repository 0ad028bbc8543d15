import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

import { getLaunchOptions } from '../chromium/launch-options';
import { ICON_DRAWINGS } from '../map-icons/icon-drawings';
import { getRepositoryPath } from '../repository-paths';

interface IconSet {
  outputDirectory: string;
  indexPath: string;
  scalesBySuffix: Record<string, number>;
}

const ICON_SETS: IconSet[] = [
  {
    outputDirectory: getRepositoryPath('frontend/assets/map-icons'),
    indexPath: getRepositoryPath(
      'frontend/src/platform/native/mapIcons.generated.ts',
    ),
    scalesBySuffix: { '': 1, '@2x': 2, '@3x': 3 },
  },
  {
    // Expo's web build uses only the file without a suffix, which is blurred at scale 1.
    outputDirectory: getRepositoryPath('dev/fakes/map/icons'),
    indexPath: getRepositoryPath('dev/fakes/map/mapIcons.generated.ts'),
    scalesBySuffix: { '': 3 },
  },
];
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

async function writeImages(
  browser: Browser,
  { outputDirectory, scalesBySuffix }: IconSet,
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  for (const [suffix, deviceScaleFactor] of Object.entries(scalesBySuffix)) {
    const page = await browser.newPage({ deviceScaleFactor });
    await page.setContent(await buildPageHtml());
    await page.evaluate('document.fonts.ready');
    for (const { name } of ICON_DRAWINGS) {
      await page.locator(`#${name}`).screenshot({
        path: path.join(outputDirectory, `${name}${suffix}.png`),
        omitBackground: true,
      });
    }
  }
}

function buildIndexSource({ outputDirectory, indexPath }: IconSet): string {
  const relativeDirectory = path
    .relative(path.dirname(indexPath), outputDirectory)
    .replaceAll(path.sep, '/')
    .replace(/^(?!\.)/, './');
  const entries = ICON_DRAWINGS.map(
    ({ name, size }) =>
      `  '${name}': { size: ${size}, source: require('${relativeDirectory}/${name}.png') as number },`,
  );
  return [
    '// Written by `npm run icons:map`.',
    '// prettier-ignore',
    'export const MAP_ICONS = {',
    ...entries,
    '};',
    '',
  ].join('\n');
}

async function generateMapIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const iconSet of ICON_SETS) {
      await writeImages(browser, iconSet);
      await writeFile(iconSet.indexPath, buildIndexSource(iconSet));
    }
  } finally {
    await browser.close();
  }
}

void generateMapIcons();
