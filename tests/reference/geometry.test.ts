import {
  findObjectsAtPosition,
  geometrySchema,
  measureGeometry,
  validateGeometry,
  type Geometry,
  type Position,
} from '@standbook/domain';

import { listReferenceFiles, readJsonFile } from './reference-data';

interface ExpectedAreas {
  feature_count: number;
  features: { id: string; area_m2: number; total_perimeter_m: number }[];
  enclosed_features: { inner_id: string; interior_point: Position }[];
}

function readFeatures(filePath: string): { id: string; geometry: Geometry }[] {
  const collection = readJsonFile(filePath) as {
    features: { id: string; geometry: unknown }[];
  };
  return collection.features.map(({ id, geometry }) => ({
    id,
    geometry: geometrySchema.parse(geometry),
  }));
}

const files = [
  ...listReferenceFiles<ExpectedAreas>('stands'),
  ...listReferenceFiles<ExpectedAreas>('parcels'),
];

describe.each(files)('$name', ({ filePath, expected }) => {
  const features = readFeatures(filePath);

  it(`accepts all ${expected.feature_count} geometries`, () => {
    const errors = features
      .map(({ id, geometry }) => ({ id, code: validateGeometry(geometry) }))
      .filter(({ code }) => code !== null);

    expect(features).toHaveLength(expected.feature_count);
    expect(errors).toEqual([]);
  });

  it('matches every area to 0.01 ha and every perimeter to 1 m', () => {
    const measurements = Object.fromEntries(
      features.map(({ id, geometry }) => [id, measureGeometry(geometry)]),
    );

    expect(measurements).toEqual(
      Object.fromEntries(
        expected.features.map((feature) => [
          feature.id,
          {
            areaHa: Math.round(feature.area_m2 / 100) / 100,
            perimeterM: Math.round(feature.total_perimeter_m),
          },
        ]),
      ),
    );
  });

  it(`selects the enclosed area at ${expected.enclosed_features.length} interior points`, () => {
    const selectedIds = expected.enclosed_features.map(
      ({ interior_point }) =>
        findObjectsAtPosition(features, interior_point, 0)[0]?.id,
    );

    expect(selectedIds).toEqual(
      expected.enclosed_features.map(({ inner_id }) => inner_id),
    );
  });
});
