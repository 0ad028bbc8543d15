import { buildObject, TEST_USER_ID } from '@standbook/domain/src/testing';

import { getDocument } from './documentQueries';
import { storeDocuments } from './documentWrites';
import { openLocalDatabase } from './localDatabase';
import * as schema from './schema';
import { getSetting, setSetting } from './settings';
import { createSqlJsDriver, createTestDatabase } from './testing';

describe('LocalDatabase', () => {
  it.each(Object.entries(schema))(
    'migrates every column of %s',
    async (_name, table) => {
      const database = await createTestDatabase();

      const rows = await database.read((reader) => reader.select().from(table));

      expect(rows).toEqual([]);
    },
  );

  it('keeps documents when it is opened again', async () => {
    const driver = createSqlJsDriver();
    const stand = buildObject({ name: `Mühlau "3" \\ 🌲'; --` });
    const first = await openLocalDatabase(driver, TEST_USER_ID);
    await first.write((transaction) => storeDocuments(transaction, [stand]));
    await first.close();

    const second = await openLocalDatabase(driver, TEST_USER_ID);

    expect(
      await second.read((reader) => getDocument(reader, 'geoObject', stand.id)),
    ).toEqual(stand);
  });

  it('fills the query columns from the document text', async () => {
    const database = await createTestDatabase([buildObject({ name: 'Oak 2' })]);

    const [row] = await database.read((reader) =>
      reader.select().from(schema.documents),
    );

    expect(row).toMatchObject({
      objectType: 'stand',
      searchKey: 'oak 2',
      areaHundredths: 83,
      activeForest: true,
      deleted: false,
      minLongitude: 11,
      maxLatitude: 48.001,
    });
  });

  it('keeps a write that was issued during a failing transaction', async () => {
    const database = await createTestDatabase();

    await Promise.allSettled([
      database.write(async (transaction) => {
        await setSetting(transaction, 'failed', 'yes');
        throw new Error('Injected failure');
      }),
      database.write((transaction) => setSetting(transaction, 'kept', 'yes')),
    ]);

    expect(await database.read((r) => getSetting(r, 'failed'))).toBeNull();
    expect(await database.read((r) => getSetting(r, 'kept'))).toBe('yes');
  });

  it('tells subscribers which entities a commit changed', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.write((transaction) =>
      storeDocuments(transaction, [buildObject(), buildObject()]),
    );

    expect(listener.mock.calls).toEqual([[['geoObject']]]);
  });
});
