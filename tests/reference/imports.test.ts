import {
  getBounds,
  getPaths,
  isAreaGeometry,
  measureAreaM2,
  mergeBounds,
  validateGeometry,
  type Bounds,
  type Geometry,
  type SourceFeature,
  type SourceLayer,
} from '@standbook/domain';
import { TEST_COMPANY_ID } from '@standbook/domain/src/testing';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readFeatureFile } from '../../backend/src/geodata/feature-files';
import { readSourceFiles } from '../../backend/src/geodata/read-source-files';
import { listReferenceFiles } from './reference-data';

interface ExpectedImport {
  format: string;
  crs: string | null;
  feature_count: number;
  empty_geometry_count: number;
  invalid_polygon_count: number;
  geometry_types: Record<string, number>;
  total_area_m2: number;
  bbox: Bounds;
  bbox_tolerance_deg: number;
  non_ascii_samples: { feature_index: number; field: string; value: string }[];
  track_point_count?: number;
  layers?: Record<string, number>;
}

interface ReadFeature extends SourceFeature {
  layer: SourceLayer;
}

const READ_TIMEOUT_MS = 120_000;
const AREA_TOLERANCE_RATIO = 1e-5;

/** A user picks the files of a Shapefile together. */
function listPickedFiles(
  filePath: string,
  { format }: ExpectedImport,
): { name: string; path: string }[] {
  const { dir, base, name: stem } = path.parse(filePath);
  const names =
    format === 'shapefile'
      ? readdirSync(dir).filter((name) => path.parse(name).name === stem)
      : [base];
  return names.map((name) => ({ name, path: path.join(dir, name) }));
}

async function readFeatures(
  filePath: string,
  expected: ExpectedImport,
  outputDirectory: string,
): Promise<ReadFeature[]> {
  const result = await readSourceFiles(
    {
      files: listPickedFiles(filePath, expected),
      outputDirectory,
      // Only a CSV file leaves its coordinate system to the user.
      epsgCode:
        expected.format === 'csv'
          ? Number(expected.crs?.replace('EPSG:', ''))
          : undefined,
    },
    { companyId: TEST_COMPANY_ID },
  );
  if (result.status !== 'ready') {
    throw new Error(`Reading ${filePath} ended with ${result.status}`);
  }
  const features: ReadFeature[] = [];
  for (const [index, layer] of result.layers.entries()) {
    for await (const feature of readFeatureFile(outputDirectory, index)) {
      features.push({ ...feature, layer });
    }
  }
  return features;
}

function countByKey(keys: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const key of keys) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

describe.each(listReferenceFiles<ExpectedImport>('imports'))(
  '$name',
  ({ filePath, expected }) => {
    let outputDirectory: string;
    let features: ReadFeature[];
    let geometries: Geometry[];

    beforeAll(async () => {
      outputDirectory = mkdtempSync(
        path.join(tmpdir(), 'standbook-reference-'),
      );
      features = await readFeatures(filePath, expected, outputDirectory);
      geometries = features
        .map(({ geometry }) => geometry)
        .filter((geometry) => typeof geometry !== 'string');
    }, READ_TIMEOUT_MS);

    afterAll(() => rmSync(outputDirectory, { recursive: true }));

    it('has the expected features, with and without a geometry', () => {
      expect([features.length, features.length - geometries.length]).toEqual([
        expected.feature_count,
        expected.empty_geometry_count,
      ]);
    });

    it('has the expected geometry types', () => {
      expect(countByKey(geometries.map(({ type }) => type))).toEqual(
        expected.geometry_types,
      );
    });

    it('has the expected number of invalid outlines', () => {
      expect(
        geometries.filter(isAreaGeometry).filter(validateGeometry),
      ).toHaveLength(expected.invalid_polygon_count);
    });

    it('has the expected area', () => {
      const areaM2 = geometries
        .map(measureAreaM2)
        .reduce((sum, value) => sum + value, 0);

      expect(Math.abs(areaM2 - expected.total_area_m2)).toBeLessThanOrEqual(
        expected.total_area_m2 * AREA_TOLERANCE_RATIO,
      );
    });

    it('lies in the expected bounding box', () => {
      const deviations = geometries
        .map(getBounds)
        .reduce(mergeBounds)
        .map((value, index) => Math.abs(value - (expected.bbox[index] ?? NaN)));

      expect(Math.max(...deviations)).toBeLessThanOrEqual(
        expected.bbox_tolerance_deg,
      );
    });

    if (expected.non_ascii_samples.length > 0) {
      it('keeps non-ASCII text', () => {
        const values = expected.non_ascii_samples.map((sample) => {
          const feature = features[sample.feature_index];
          const columnNames = feature?.layer.columns.map(({ name }) => name);
          return feature?.values[columnNames?.indexOf(sample.field) ?? -1];
        });

        expect(values).toEqual(
          expected.non_ascii_samples.map(({ value }) => value),
        );
      });
    }

    if (expected.layers) {
      it('has the expected layers', () => {
        expect(countByKey(features.map(({ layer }) => layer.name))).toEqual(
          expected.layers,
        );
      });
    }

    if (expected.track_point_count) {
      it('keeps every track point', () => {
        const tracks = geometries.filter(
          ({ type }) => type === 'MultiLineString',
        );

        expect(tracks.flatMap(getPaths).flat()).toHaveLength(
          expected.track_point_count ?? NaN,
        );
      });
    }
  },
);
