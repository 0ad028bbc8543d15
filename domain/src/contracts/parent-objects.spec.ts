import { createMemoryReader } from '../changes';
import type { GeoObject } from '../documents';
import { buildObject, buildSquare } from '../testing';
import { listParentObjects } from './parent-objects';

// A square of 0.001° at 48° N measures 74.6 m by 111.2 m, or 0.83 ha.
const site = buildObject({ type: 'fellingSite' });

function listParents(...objects: GeoObject[]): Promise<unknown[]> {
  return listParentObjects(createMemoryReader([site, ...objects]), site);
}

describe('listParentObjects', () => {
  it('lists stands before parcels, with the hectares of overlap', async () => {
    const parcel = buildObject({
      type: 'parcel',
      geometry: buildSquare({ sizeDeg: 0.01 }),
    });
    const stand = buildObject({
      geometry: buildSquare({ west: 11.0005, south: 48.0005 }),
    });

    expect(await listParents(parcel, stand)).toMatchObject([
      { id: stand.id, overlapHa: 0.21 },
      { id: parcel.id, overlapHa: 0.83 },
    ]);
  });

  it.each([
    [
      'a neighbour that shares an edge',
      { geometry: buildSquare({ west: 11.001 }) },
    ],
    ['an archived stand', { archived: true }],
    ['a deleted stand', { deleted: true }],
    ['an other area', { type: 'otherArea' as const }],
  ])('leaves out %s', async (_description, overrides) => {
    expect(await listParents(buildObject(overrides))).toEqual([]);
  });
});
