import { TEST_USER_ID } from '@standbook/domain/src/testing';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { selectDocuments } from './documentQueries';
import {
  getDatabaseName,
  openLocalDatabase,
  type LocalDatabase,
} from './localDatabase';
import { MIGRATIONS } from './migrations';
import * as schema from './schema';
import { createSqlJsDriver } from './testing';

const VERSIONS = MIGRATIONS.map((_migration, index) => index + 1);

async function openSample(version: number): Promise<LocalDatabase> {
  const driver = createSqlJsDriver();
  const connection = await driver.openDatabase(getDatabaseName(TEST_USER_ID));
  await connection.executeScript(
    readFileSync(
      path.join(__dirname, `testing/schemaSamples/version-${version}.sql`),
      'utf8',
    ),
  );
  await connection.close();
  return openLocalDatabase(driver, TEST_USER_ID);
}

describe.each(VERSIONS)('a stored database of schema version %i', (version) => {
  it('gets every column of the current schema', async () => {
    const database = await openSample(version);

    const reading = database.read((reader) =>
      Promise.all(
        Object.values(schema).map((table) => reader.select().from(table)),
      ),
    );

    await expect(reading).resolves.toHaveLength(Object.keys(schema).length);
  });

  it('keeps its documents', async () => {
    const database = await openSample(version);

    const documents = await database.read((reader) =>
      selectDocuments(reader, undefined),
    );

    expect(
      documents.filter(({ entity }) => entity === 'geoObject'),
    ).toMatchObject([{ name: 'Synced stand' }, { name: 'Unsent stand' }]);
  });

  it('keeps its queue', async () => {
    const database = await openSample(version);

    const entries = await database.read((reader) =>
      reader.select().from(schema.changeSets),
    );

    expect(entries).toMatchObject([
      { status: 'applied' },
      { status: 'pending' },
    ]);
  });
});
