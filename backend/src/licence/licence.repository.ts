import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { documents } from '../database/schema';

// The index holds every column that is read, so no document body is loaded.
const ENTITY_INDEX = { forceIndex: 'documents_by_entity' };

function matchObjects(companyId: string): SQL | undefined {
  return and(
    eq(documents.companyId, companyId),
    eq(documents.entity, 'geoObject'),
  );
}

/** Returns the active hectares by region id. A region without objects is absent. */
export async function sumActiveAreaByRegion(
  executor: Executor,
  companyId: string,
): Promise<Map<string | null, number>> {
  const rows = await executor
    .select({
      regionId: documents.regionId,
      hundredths: sql`sum(${documents.activeForestHundredths})`.mapWith(Number),
    })
    .from(documents, ENTITY_INDEX)
    .where(matchObjects(companyId))
    .groupBy(documents.regionId);
  return new Map(rows.map((row) => [row.regionId, row.hundredths / 100]));
}
