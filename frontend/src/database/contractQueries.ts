import type { Contract, GeoObject } from '@standbook/domain';
import { and, eq, sql } from 'drizzle-orm';

import { IS_NOT_DELETED, selectDocuments } from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import { documents } from './schema';

/** Lists the contracts that `object` owns or is a parent object of, newest first and void ones last. */
export async function listObjectContracts(
  reader: DatabaseReader,
  { id, regionId }: Pick<GeoObject, 'id' | 'regionId'>,
): Promise<Contract[]> {
  const contracts = await selectDocuments<Contract>(
    reader,
    and(
      eq(documents.regionId, regionId),
      eq(documents.entity, 'contract'),
      IS_NOT_DELETED,
      sql`(${documents.body} ->> 'ownerObjectId' = ${id} OR EXISTS (
        SELECT 1 FROM json_each(${documents.body}, '$.parentObjects') WHERE value ->> 'id' = ${id}))`,
    ),
  );
  return contracts.sort(
    (first, second) =>
      Number(first.status === 'void') - Number(second.status === 'void') ||
      second.createdAt.localeCompare(first.createdAt),
  );
}
