import { OBJECT_TYPES, type GeoObject, type Position } from '@standbook/domain';
import {
  buildObject,
  buildSquare,
  createTestId,
  TEST_REGION_ID,
} from '@standbook/domain/src/testing';

import { storeDocuments } from '../documentWrites';
import { createTestDatabase } from '../testing';
import { createMapContentLoader } from './createMapContentLoader';
import { fitShapes } from './fitShapes';
import type { MapContentRequest } from './types';

function buildRequest(zoom: number): MapContentRequest {
  const types = [...OBJECT_TYPES];
  return {
    scope: { regionId: TEST_REGION_ID, types, createdBy: [], status: 'active' },
    bounds: [10, 47, 12, 49],
    zoom,
  };
}

async function loadContent(objects: GeoObject[], zoom: number) {
  const database = await createTestDatabase(objects);
  return database.read((reader) =>
    createMapContentLoader()(reader, buildRequest(zoom)),
  );
}

function buildTree(coordinates: Position): GeoObject {
  return buildObject({
    type: 'habitatTree',
    geometry: { type: 'Point', coordinates },
  });
}

describe('points', () => {
  const trees = [buildTree([11, 48]), buildTree([11.0004, 48])];

  it.each([
    [15, [2]],
    [18, [1, 1]],
  ])('groups two trees 30 m apart at zoom %d as %j', async (zoom, expected) => {
    const { pointGroups } = await loadContent(trees, zoom);

    expect(pointGroups.map(({ points }) => points.length)).toEqual(expected);
  });
});

describe('labels', () => {
  const stand = buildObject({
    name: 'Eichhalde 4 a',
    attrs: { standCode: '4 a' },
  });

  it('labels a stand with its code', async () => {
    expect((await loadContent([stand], 17)).labels).toMatchObject([
      { text: '4 a' },
    ]);
  });

  it('omits the label of a stand that is too small on screen', async () => {
    expect((await loadContent([stand], 13)).labels).toEqual([]);
  });

  it('omits a label that a marker would cover', async () => {
    expect(
      (await loadContent([stand, buildTree([11.0005, 48.0005])], 16)).labels,
    ).toEqual([]);
  });
});

describe('the loader', () => {
  it('reloads an object whose revision changed', async () => {
    const stand = buildObject();
    const database = await createTestDatabase([stand]);
    const load = createMapContentLoader();
    await database.read((reader) => load(reader, buildRequest(16)));

    await database.write((transaction) =>
      storeDocuments(transaction, [
        { ...stand, name: 'Renamed', rev: createTestId() },
      ]),
    );
    const { shapes } = await database.read((reader) =>
      load(reader, buildRequest(16)),
    );

    expect(shapes[0]?.object.name).toBe('Renamed');
  });
});

describe('fitShapes', () => {
  it('keeps exact outlines while they fit the budget', () => {
    const stand = buildObject();

    expect(
      fitShapes([stand], 5, { shapeCount: 1, vertexCount: 5 })[0]?.geometry,
    ).toBe(stand.geometry);
  });

  it('simplifies the last shapes first, and no more than the budget needs', () => {
    const objects = [buildObject(), buildObject()];

    const shapes = fitShapes(objects, 5, { shapeCount: 2, vertexCount: 9 });

    expect(shapes.map(({ toleranceDeg }) => toleranceDeg > 0)).toEqual([
      false,
      true,
    ]);
  });

  it('counts each part of a multi-polygon as a shape', () => {
    const coordinates = [11, 11.01].map(
      (west) => buildSquare({ west }).coordinates as Position[][],
    );
    const stand = buildObject({
      geometry: { type: 'MultiPolygon', coordinates },
    });

    expect(fitShapes([stand], 15, { shapeCount: 1, vertexCount: 100 })).toEqual(
      [],
    );
  });
});
