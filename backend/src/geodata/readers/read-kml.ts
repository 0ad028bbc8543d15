import { kml } from '@tmcw/togeojson';
import { convert } from 'html-to-text';
import { z } from 'zod';
import type {
  RawFeature,
  RawLayer,
  ReadContext,
  SourceFile,
} from './raw-layer';
import { getBaseName, readText } from './source-files';
import { parseElements } from './xml-elements';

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

function* readPlacemarks(
  text: string,
  file: SourceFile,
): Generator<RawFeature> {
  for (const placemark of parseElements(text, 'Placemark', file)) {
    const { features } = kml(placemark, { skipNullGeometry: false });
    yield* features.map(({ properties, geometry }) => ({
      properties: Object.fromEntries(
        Object.entries(properties ?? {})
          .filter(([name]) => !STYLE_PROPERTY.test(name))
          .map(([name, value]) => [name, toPlainValue(value)]),
      ),
      geometry,
    }));
  }
}

/** GDAL's KML driver drops `SchemaData`, in which most programs write the attributes. */
export async function readKml(
  file: SourceFile,
  context: ReadContext,
): Promise<RawLayer[]> {
  const features = readPlacemarks(await readText(file, context), file);
  return [{ name: getBaseName(file), features }];
}
