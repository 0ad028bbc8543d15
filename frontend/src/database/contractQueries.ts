import type { Contract, GeoObject } from '@standbook/domain';
import { and, desc, eq, sql } from 'drizzle-orm';

import {
  IS_NOT_DELETED,
  listDocuments,
  matchAnyOf,
  parseDocument,
  selectDocuments,
} from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import { documents } from './schema';

const RECENT_CONTRACT_COUNT = 200;

/** Lists the company's contracts on this device, the last changed first. */
export async function listRecentContracts(
  reader: DatabaseReader,
  companyId: string,
): Promise<Contract[]> {
  const regions = await listDocuments(reader, 'region', { companyId });
  const regionIds = regions.map(({ id }) => id);
  const rows = await reader
    .select({ body: documents.body })
    .from(documents)
    .where(
      and(
        matchAnyOf(documents.regionId, regionIds),
        eq(documents.entity, 'contract'),
        IS_NOT_DELETED,
      ),
    )
    .orderBy(desc(documents.updatedAt))
    .limit(RECENT_CONTRACT_COUNT);
  return rows.map((row) => parseDocument<Contract>(row));
}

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
