import type { ParcelIdentifier } from '@standbook/domain';
import { and, eq, sql } from 'drizzle-orm';

import { IS_NOT_DELETED, matchAnyOf } from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import { documents } from './schema';

export interface IdentifiedParcel {
  id: string;
  attrs: ParcelIdentifier;
}

/** Includes archived parcels. Leaves the geometries in SQLite, as they dominate the size. */
export async function listParcelIdentifiers(
  reader: DatabaseReader,
  regionIds: readonly string[],
): Promise<IdentifiedParcel[]> {
  const rows = await reader
    .select({
      id: documents.id,
      values: sql<string>`json_extract(${documents.body}, '$.attrs.district', '$.attrs.districtCode', '$.attrs.section', '$.attrs.number')`,
    })
    .from(documents)
    .where(
      and(
        matchAnyOf(documents.regionId, regionIds),
        eq(documents.entity, 'geoObject'),
        eq(documents.objectType, 'parcel'),
        IS_NOT_DELETED,
      ),
    );
  return rows.map(({ id, values }) => {
    const [district, districtCode, section, number] = (
      JSON.parse(values) as (string | null)[]
    ).map((value) => value ?? undefined);
    return { id, attrs: { district, districtCode, section, number } };
  });
}
