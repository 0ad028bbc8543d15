import {
  ACTIVE_AREA_TYPES,
  hasPermission,
  type MemberActor,
} from '@standbook/domain';
import { and, desc, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database';
import { documents, invoicedAreas } from '../database/schema';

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

export async function replaceInvoicedAreas(
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  await transaction
    .delete(invoicedAreas)
    .where(eq(invoicedAreas.companyId, companyId));
  await transaction.insert(invoicedAreas).select(
    transaction
      .select({
        companyId: documents.companyId,
        objectId: documents.id,
        hundredths: documents.activeForestHundredths,
      })
      .from(documents, ENTITY_INDEX)
      .where(
        and(matchObjects(companyId), gt(documents.activeForestHundredths, 0)),
      ),
  );
}

/** Lists the readable objects that differ from their invoiced share, largest difference first. */
export async function listChangedObjects(
  executor: Executor,
  {
    companyId,
    actor,
    limit,
  }: { companyId: string; actor: MemberActor; limit: number },
): Promise<{ id: string; invoicedHa: number }[]> {
  const invoicedHundredths =
    sql`coalesce(${invoicedAreas.hundredths}, 0)`.mapWith(Number);
  const difference = sql`abs(${documents.activeForestHundredths} - ${invoicedHundredths})`;
  const types = ACTIVE_AREA_TYPES.filter((type) =>
    hasPermission(actor.role, type, 'r'),
  );
  const rows = await executor
    .select({ id: documents.id, invoicedHundredths })
    .from(documents, ENTITY_INDEX)
    .leftJoin(
      invoicedAreas,
      and(
        eq(invoicedAreas.companyId, documents.companyId),
        eq(invoicedAreas.objectId, documents.id),
      ),
    )
    .where(
      and(
        matchObjects(companyId),
        inArray(documents.subject, types),
        gt(difference, 0),
      ),
    )
    .orderBy(desc(difference), documents.id)
    .limit(limit);
  return rows.map((row) => ({
    id: row.id,
    invoicedHa: row.invoicedHundredths / 100,
  }));
}
