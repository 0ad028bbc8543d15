import type { AnyDocument } from '@standbook/domain';
import { TEST_USER_ID } from '@standbook/domain/src/testing';

import { storeDocuments } from '../documentWrites';
import { openLocalDatabase, type LocalDatabase } from '../localDatabase';
import { createSqlJsDriver } from './sqlJsDriver';

export async function createTestDatabase(
  documents: AnyDocument[] = [],
): Promise<LocalDatabase> {
  const database = await openLocalDatabase(createSqlJsDriver(), TEST_USER_ID);
  await database.write((transaction) => storeDocuments(transaction, documents));
  return database;
}
