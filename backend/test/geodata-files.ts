import type { Geometry } from '@standbook/domain';
import { TEST_COMPANY_ID } from '@standbook/domain/src/testing';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runGeodataTask } from '../src/geodata/run-geodata-task';
import { withTemporaryDirectory } from '../src/temporary-directory';
import type { TestFile } from './import-client';

export interface TestFeature {
  geometry: Geometry | null;
  properties?: Record<string, unknown>;
}

/** The square at `index` in a row along the equator. With the default size it has 1.23 ha. */
export function buildRowSquare(index: number, sizeDeg = 0.001): Geometry {
  const west = index / 100;
  const east = west + sizeDeg;
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, 0],
        [east, 0],
        [east, sizeDeg],
        [west, sizeDeg],
        [west, 0],
      ],
    ],
  };
}

export function buildTextFile(name: string, text: string): TestFile {
  return { name, bytes: Buffer.from(text) };
}

export function buildGeoJsonFile(features: TestFeature[]): TestFile {
  return buildTextFile(
    'stands.geojson',
    JSON.stringify({
      type: 'FeatureCollection',
      features: features.map((feature) => ({ type: 'Feature', ...feature })),
    }),
  );
}

/** Returns the files that ogr2ogr writes for `features` with `options`, named `stands.*`. */
export function buildGdalFiles(
  features: TestFeature[],
  options: string[],
): Promise<TestFile[]> {
  return withTemporaryDirectory(async (directory) => {
    const inputPath = path.join(directory, 'input.geojson');
    await writeFile(inputPath, buildGeoJsonFile(features).bytes);
    await runGeodataTask(
      'convertFiles',
      [
        {
          inputPath,
          outputDirectory: directory,
          outputName: 'stands',
          options,
        },
      ],
      { companyId: TEST_COMPANY_ID },
    );
    await rm(inputPath);
    return Promise.all(
      (await readdir(directory)).map(async (name) => ({
        name,
        bytes: await readFile(path.join(directory, name)),
      })),
    );
  });
}
