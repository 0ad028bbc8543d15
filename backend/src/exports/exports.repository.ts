import type { Geometry, GeoObject, MemberActor } from '@standbook/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { documents } from '../database/schema';
import { matchReadable, parseBody } from '../documents/documents.repository';

export interface ExportEntry {
  id: string;
  sortKey: string;
  geometryType: Geometry['type'];
}

/** Omits the `objectIds` that are unknown, or that `actor` may not read. */
export async function listExportEntries(
  executor: Executor,
  { companyId, actor }: { companyId: string; actor: MemberActor },
  objectIds: string[],
): Promise<ExportEntry[]> {
  const rows = await executor
    .select({
      body: sql<string>`cast(json_remove(${documents.body}, '$.geometry.coordinates', '$.attrs') as char)`,
    })
    .from(documents, { forceIndex: 'PRIMARY' })
    .where(
      and(
        eq(documents.companyId, companyId),
        inArray(documents.id, objectIds),
        eq(documents.entity, 'geoObject'),
        matchReadable(actor),
      ),
    );
  return rows.map((row) => {
    const { id, sortKey, geometry } = parseBody<GeoObject>(row);
    return { id, sortKey, geometryType: geometry.type };
  });
}
