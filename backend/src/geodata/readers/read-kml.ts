import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { convert } from 'html-to-text';
import { z } from 'zod';
import type {
  RawFeature,
  RawLayer,
  ReadContext,
  SourceFile,
} from './raw-layer';
import {
  checkFeatureCount,
  createDamagedError,
  getBaseName,
  readText,
} from './source-files';

/** What togeojson adds to describe a placemark's appearance. */
const STYLE_PROPERTY =
  /^(styleUrl|styleHash|styleMapHash|coordinateProperties|open|(stroke|fill|icon|label)-.+|stroke|fill|icon)$/;

const htmlValueSchema = z.object({
  '@type': z.literal('html'),
  value: z.string(),
});

function toPlainValue(value: unknown): unknown {
  const html = htmlValueSchema.safeParse(value).data?.value;
  if (html === undefined) return value;
  return convert(html, {
    wordwrap: false,
    selectors: [
      { selector: 'img', format: 'skip' },
      { selector: 'table', format: 'dataTable' },
    ],
  });
}

function parsePlacemarks(
  text: string,
  file: SourceFile,
): ReturnType<typeof kml>['features'] {
  try {
    const parser = new DOMParser({ onError: onErrorStopParsing });
    const document = parser.parseFromString(text.trim(), 'text/xml');
    return kml(document, { skipNullGeometry: false }).features.filter(
      // Ground overlays and network links are no objects.
      ({ properties }) => !properties?.['@geometry-type'],
    );
  } catch {
    throw createDamagedError(file);
  }
}

/** GDAL's KML driver drops `SchemaData`, in which most programs write the attributes. */
export async function readKml(
  file: SourceFile,
  context: ReadContext,
): Promise<RawLayer[]> {
  const placemarks = parsePlacemarks(await readText(file, context), file);
  checkFeatureCount(placemarks.length);
  const features = placemarks.map(({ properties, geometry }): RawFeature => ({
    properties: Object.fromEntries(
      Object.entries(properties ?? {})
        .filter(([name]) => !STYLE_PROPERTY.test(name))
        .map(([name, value]) => [name, toPlainValue(value)]),
    ),
    geometry,
  }));
  return [{ name: getBaseName(file), features }];
}
