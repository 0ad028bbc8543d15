import type { GeoObject } from '@standbook/domain';
import { buildObject, TEST_COMPANY_ID } from '@standbook/domain/src/testing';

import { createGeoJsonFile } from './exportQueries';
import { createTestDatabase } from './testing';

async function exportStands(objects: GeoObject[]): Promise<unknown> {
  const database = await createTestDatabase(objects);
  const bytes = await database.read((reader) =>
    createGeoJsonFile(reader, {
      companyId: TEST_COMPANY_ID,
      objectIds: objects.map(({ id }) => id),
      readableTypes: ['stand'],
    }),
  );
  return JSON.parse(new TextDecoder().decode(bytes));
}

describe('createGeoJsonFile', () => {
  it('lists more objects than one page holds, in natural order', async () => {
    const names = Array.from({ length: 110 }, (_, index) => `Süd ${index}`);

    const collection = await exportStands(
      [...names].reverse().map((name) => buildObject({ name })),
    );

    expect(collection).toMatchObject({
      features: names.map((name) => ({ properties: { name } })),
    });
  });

  it('omits the types that the role may not read', async () => {
    expect(await exportStands([buildObject({ type: 'parcel' })])).toEqual({
      type: 'FeatureCollection',
      features: [],
    });
  });
});
