import type { GeoObject } from '@standbook/domain';
import {
  buildObject,
  buildPoint,
  buildSquare,
  createTestId,
} from '@standbook/domain/src/testing';

import {
  findRestrictions,
  listRestrictedObjects,
  type Restrictions,
} from './restrictionQueries';
import { createTestDatabase } from './testing';

const meadow = buildObject({ type: 'otherArea', name: 'Meadow' });
const hide = buildObject({ type: 'huntingFacility' });

async function queryRestrictions(
  areas: GeoObject[],
  objects: GeoObject[],
): Promise<Restrictions> {
  const database = await createTestDatabase([...areas, ...objects]);
  return database.read((reader) => findRestrictions(reader, objects));
}

describe('findRestrictions', () => {
  it('names the inactive other area that contains an object', async () => {
    const outsideMarker = buildObject({
      type: 'marker',
      geometry: buildPoint(12, 48),
    });

    const restrictions = await queryRestrictions(
      [meadow],
      [hide, outsideMarker],
    );

    expect(restrictions).toEqual({
      [hide.id]: { id: meadow.id, name: 'Meadow' },
    });
  });

  it.each([
    { activeForest: true },
    { archived: true },
    { deleted: true },
    { regionId: createTestId() },
  ])('ignores an other area with %j', async (overrides) => {
    expect(
      await queryRestrictions([{ ...meadow, ...overrides }], [hide]),
    ).toEqual({});
  });

  it('covers more objects than are searched one by one', async () => {
    const markers = Array.from({ length: 120 }, () =>
      buildObject({ type: 'marker' }),
    );

    const restrictions = await queryRestrictions([meadow], markers);

    expect(Object.keys(restrictions)).toHaveLength(120);
  });
});

describe('listRestrictedObjects', () => {
  it('lists the objects inside a still active area, and not the stand around it', async () => {
    const activeMeadow = { ...meadow, activeForest: true };
    const stand = buildObject({ geometry: buildSquare({ sizeDeg: 0.01 }) });
    const database = await createTestDatabase([activeMeadow, hide, stand]);

    const objects = await database.read((reader) =>
      listRestrictedObjects(reader, activeMeadow),
    );

    expect(objects).toEqual([hide]);
  });
});
