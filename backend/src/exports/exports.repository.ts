import type { Geometry, MemberActor } from '@standbook/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { documents } from '../database/schema';
import { matchReadable } from '../documents/documents.repository';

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
      id: documents.id,
      values: sql<string>`cast(json_extract(${documents.body}, '$.sortKey', '$.geometry.type') as char)`,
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
  return rows.map(({ id, values }) => {
    const [sortKey, geometryType] = JSON.parse(values) as [
      string,
      Geometry['type'],
    ];
    return { id, sortKey, geometryType };
  });
}
