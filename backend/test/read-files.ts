import type { ReadOptions, SourceFeature } from '@standbook/domain';
import { TEST_COMPANY_ID } from '@standbook/domain/src/testing';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readFeatureFile } from '../src/geodata/feature-files';
import {
  readLayers,
  type ReadLayersInput,
  type ReadLayersResult,
} from '../src/geodata/read-layers';
import { readSourceFiles } from '../src/geodata/read-source-files';
import type { TaskOptions } from '../src/geodata/run-geodata-task';
import { withTemporaryDirectory } from '../src/temporary-directory';
import { buildTextFile } from './geodata-files';
import type { TestFile } from './import-client';

export type Read = (input: ReadLayersInput) => Promise<ReadLayersResult>;

export const WGS_84 = { epsgCode: 4326 };

export function readInWorker(
  input: ReadLayersInput,
  limits: Partial<TaskOptions> = {},
): Promise<ReadLayersResult> {
  return readSourceFiles(input, { companyId: TEST_COMPANY_ID, ...limits });
}

/** Returns the first layer's features, or the question. The default reader needs no GDAL. */
export function readFiles(
  files: TestFile[],
  options: ReadOptions = {},
  read: Read = readLayers,
): Promise<SourceFeature[] | ReadLayersResult> {
  return withTemporaryDirectory(async (directory) => {
    const getPath = (index: number): string => path.join(directory, `${index}`);
    await Promise.all(
      files.map(({ bytes }, index) => writeFile(getPath(index), bytes)),
    );
    const result = await read({
      ...options,
      files: files.map(({ name }, index) => ({ name, path: getPath(index) })),
      outputDirectory: directory,
      scratchDirectory: directory,
    });
    if (result.status !== 'ready') return result;
    const features: SourceFeature[] = [];
    for await (const feature of readFeatureFile(directory, 0))
      features.push(feature);
    return features;
  });
}

export function readCsv(text: string): ReturnType<typeof readFiles> {
  return readFiles([buildTextFile('trees.csv', text)], WGS_84);
}

export function buildRawPoint(longitude: unknown, latitude: unknown): object {
  return { type: 'Point', coordinates: [longitude, latitude] };
}
