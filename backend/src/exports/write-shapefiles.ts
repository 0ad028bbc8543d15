import type { ExportFeature } from '@standbook/domain';
import { createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { LONG_TEXTS_FILE_NAME, type LongText } from '../geodata/long-texts';
import { convertLayers } from './convert-layers';
import type { ExportSource } from './export-source';
import { fitIntoFields } from './shapefile-columns';
import { writeJsonArray } from './write-json';

async function zipDirectory(
  directory: string,
  filePath: string,
): Promise<void> {
  const zipFile = new ZipFile();
  const output = createWriteStream(filePath);
  zipFile.on('error', (error: Error) => output.destroy(error));
  for (const name of await readdir(directory)) {
    zipFile.addFile(path.join(directory, name), name);
  }
  zipFile.end();
  await pipeline(zipFile.outputStream, output);
}

async function* readLongTexts(source: ExportSource): AsyncGenerator<LongText> {
  for await (const feature of source.readFeatures()) {
    yield* fitIntoFields(feature).longTexts;
  }
}

/** A Shapefile holds one kind of geometry, so the ZIP file has up to three. */
export async function writeShapefiles(
  filePath: string,
  source: ExportSource,
): Promise<void> {
  let hasLongTexts = false;
  async function* fitFeatures(
    features: AsyncIterable<ExportFeature>,
  ): AsyncGenerator<ExportFeature> {
    for await (const feature of features) {
      const row = fitIntoFields(feature);
      hasLongTexts ||= row.longTexts.length > 0;
      yield row.feature;
    }
  }

  const outputDirectory = await convertLayers(
    {
      companyId: source.companyId,
      layers: source.kinds.map((kind) => ({
        name: `${kind}s`,
        features: fitFeatures(source.readFeatures([kind])),
      })),
      options: ['-f', 'ESRI Shapefile', '-lco', 'ENCODING=UTF-8'],
    },
    path.dirname(filePath),
  );
  if (hasLongTexts) {
    await writeJsonArray(
      path.join(outputDirectory, LONG_TEXTS_FILE_NAME),
      readLongTexts(source),
    );
  }
  await zipDirectory(outputDirectory, filePath);
}
