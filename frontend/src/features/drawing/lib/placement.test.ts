import type { GeoObject } from '@standbook/domain';
import {
  buildObject,
  buildPoint,
  buildSquare,
} from '@standbook/domain/src/testing';

import { createTestDatabase } from '../../../database/testing';
import { checkPlacement } from './placement';

const stand = buildObject({ geometry: buildSquare({ sizeDeg: 0.01 }) });
const subArea = buildObject({ type: 'subArea' });

async function placeAmong(object: GeoObject, savedObjects: GeoObject[]) {
  const database = await createTestDatabase(savedObjects);
  return database.read((reader) => checkPlacement(reader, object));
}

describe('checkPlacement', () => {
  it('defaults the parent to the smallest containing area', async () => {
    const placement = await placeAmong(buildObject({ type: 'calamity' }), [
      stand,
      subArea,
    ]);

    expect(placement.parentId).toBe(subArea.id);
  });

  it('keeps a parent that still contains the object', async () => {
    const tree = buildObject({ type: 'habitatTree', parentId: stand.id });

    const placement = await placeAmong(tree, [stand, subArea]);

    expect(placement.parentId).toBe(stand.id);
  });

  it('clears the parent of an object that was moved out of it', async () => {
    const tree = buildObject({
      type: 'habitatTree',
      parentId: stand.id,
      geometry: buildPoint(12, 48),
    });

    expect((await placeAmong(tree, [stand])).parentId).toBeNull();
  });

  it('does not use a stand as the parent of what is cut out of it', async () => {
    const placement = await placeAmong(buildObject(), [stand]);

    expect(placement).toMatchObject({
      parentId: stand.id,
      parentIdAfterCutOut: null,
    });
  });

  it('reports no overlap of a stand with its own saved outline', async () => {
    expect((await placeAmong(stand, [stand])).overlaps).toEqual([]);
  });
});
