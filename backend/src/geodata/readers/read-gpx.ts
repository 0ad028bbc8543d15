import type { Document } from '@xmldom/xmldom';
import { readFile } from 'node:fs/promises';
import type {
  RawFeature,
  RawLayer,
  ReadContext,
  SourceFile,
} from './raw-layer';
import { readGdalDataset } from './read-gdal-dataset';
import { stageDataset } from './stage-dataset';
import { parseElements } from './xml-elements';

const EXTENSION_PREFIX = 'ogr:';

const TAG_NAMES_BY_LAYER: Record<string, string> = {
  waypoints: 'wpt',
  routes: 'rte',
  tracks: 'trk',
};

function getExtensionTexts({
  documentElement,
}: Document): Record<string, string> {
  const entries = [...(documentElement?.childNodes ?? [])]
    .filter(({ nodeName }) => nodeName === 'extensions')
    .flatMap(({ childNodes }) => [...childNodes])
    .filter(({ nodeName }) => nodeName.startsWith(EXTENSION_PREFIX))
    .map(({ nodeName, textContent }): [string, string] => [
      nodeName.slice(EXTENSION_PREFIX.length),
      textContent ?? '',
    ]);
  return Object.fromEntries(entries);
}

/**
 * GDAL prefixes the fields of `ogr:` extensions and guesses their types, which turns
 * a parcel's section "003" into 3. So their texts are taken from `elements`.
 */
async function* restoreExtensions(
  features: RawLayer['features'],
  elements: Iterator<Document, void> | null,
): AsyncGenerator<RawFeature> {
  for await (const { properties, geometry } of features) {
    const entries = Object.entries(properties)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [name.replace(/^ogr_/, ''), value] as const);
    const element = elements?.next().value;
    yield {
      properties: {
        ...Object.fromEntries(entries),
        ...(element && getExtensionTexts(element)),
      },
      geometry,
    };
  }
}

export async function readGpx(
  file: SourceFile,
  context: ReadContext,
): Promise<RawLayer[]> {
  const datasetPath = await stageDataset(file, [], context);
  const layers = await readGdalDataset(
    { file, datasetPath, layerNames: Object.keys(TAG_NAMES_BY_LAYER) },
    context,
  );
  const text = await readFile(file.path, 'utf8');
  const hasExtensions = text.includes(`<${EXTENSION_PREFIX}`);
  return layers.map(({ name, features }) => ({
    name,
    features: restoreExtensions(
      features,
      hasExtensions
        ? parseElements(text, TAG_NAMES_BY_LAYER[name] ?? '', file)
        : null,
    ),
  }));
}
