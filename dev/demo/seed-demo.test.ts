import {
  findRestrictingArea,
  isAreaGeometry,
  measureOverlapHa,
  doBoundsIntersect,
  type GeoObject,
} from '@standbook/domain';
import { startFakeServer } from '../fake-server';
import { seedDemo } from './seed-demo';

const SEED_TIMEOUT_MS = 120_000;

let objects: GeoObject[];

beforeAll(async () => {
  const server = await startFakeServer();
  try {
    const demo = await seedDemo(server);
    objects = await demo.company.pullDocuments('geoObject');
  } finally {
    await server.close();
  }
}, SEED_TIMEOUT_MS);

function doAreasOverlap(a: GeoObject, b: GeoObject): boolean {
  return (
    doBoundsIntersect(a.bounds, b.bounds) &&
    isAreaGeometry(a.geometry) &&
    isAreaGeometry(b.geometry) &&
    measureOverlapHa(a.geometry, b.geometry) > 0
  );
}

describe('seedDemo', () => {
  it('creates stands and other areas that do not overlap', () => {
    const areas = objects.filter(
      ({ type }) => type === 'stand' || type === 'otherArea',
    );

    const overlappingAreas = areas.filter((area, index) =>
      areas.slice(index + 1).some((other) => doAreasOverlap(area, other)),
    );

    expect(overlappingAreas.map(({ name }) => name)).toEqual([]);
  });

  it('puts the hide on the meadow, which restricts it', () => {
    const hide = objects.find(({ name }) => name === 'Meadow hide');

    expect(hide && findRestrictingArea(hide, objects)?.name).toBe(
      'Deer meadow',
    );
  });

  it('gives each object a distinct name, by which screenshots find it', () => {
    // Two parcels share a number on purpose, so that the search asks for the section.
    const names = objects
      .filter(({ type }) => type !== 'parcel')
      .map(({ name }) => name);

    expect(new Set(names).size).toBe(names.length);
  });
});
