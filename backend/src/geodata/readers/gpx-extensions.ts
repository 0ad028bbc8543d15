import { DOMParser } from '@xmldom/xmldom';
import { readFile } from 'node:fs/promises';

const EXTENSION_PREFIX = 'ogr:';

export const GPX_ELEMENT_BY_LAYER: Record<string, string> = {
  waypoints: 'wpt',
  routes: 'rte',
  tracks: 'trk',
};

/**
 * The `ogr:` extensions of each feature, by layer name, as they are written.
 * GDAL guesses their types, which turns a parcel's section "003" into 3.
 */
export async function readExtensionTexts(
  filePath: string,
): Promise<Map<string, Record<string, string>[]>> {
  const text = await readFile(filePath, 'utf8');
  if (!text.includes(`<${EXTENSION_PREFIX}`)) return new Map();
  const document = new DOMParser().parseFromString(text.trim(), 'text/xml');

  return new Map(
    Object.entries(GPX_ELEMENT_BY_LAYER).map(([layerName, tagName]) => [
      layerName,
      [...document.getElementsByTagName(tagName)].map((feature) => {
        const entries = [...feature.childNodes]
          .filter(({ nodeName }) => nodeName === 'extensions')
          .flatMap(({ childNodes }) => [...childNodes])
          .filter(({ nodeName }) => nodeName.startsWith(EXTENSION_PREFIX))
          .map(({ nodeName, textContent }): [string, string] => [
            nodeName.slice(EXTENSION_PREFIX.length),
            textContent ?? '',
          ]);
        return Object.fromEntries(entries);
      }),
    ]),
  );
}
