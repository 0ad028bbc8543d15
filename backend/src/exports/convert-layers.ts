import type { ExportFeature } from '@standbook/domain';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { ConvertFileInput } from '../geodata/convert-files';
import { runGeodataTask } from '../geodata/run-geodata-task';
import { writeGeoJson } from './write-json';

interface Conversion {
  companyId: string;
  layers: { name: string; features: AsyncIterable<ExportFeature> }[];
  /** Arguments of ogr2ogr. */
  options: string[];
}

/** Returns the subdirectory of `directory` that holds the files of ogr2ogr. */
export async function convertLayers(
  { companyId, layers, options }: Conversion,
  directory: string,
): Promise<string> {
  const outputDirectory = path.join(directory, 'output');
  await mkdir(outputDirectory);
  const inputs: ConvertFileInput[] = [];
  for (const { name, features } of layers) {
    const inputPath = path.join(directory, `${name}.geojson`);
    await writeGeoJson(inputPath, features);
    inputs.push({
      inputPath,
      // Otherwise a name such as "12:30" would become a time.
      openOptions: ['DATE_AS_STRING=YES'],
      outputDirectory,
      outputName: name,
      options,
    });
  }
  await runGeodataTask('convertFiles', inputs, { companyId });
  return outputDirectory;
}
