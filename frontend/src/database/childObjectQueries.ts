import type { GeoObject } from '@standbook/domain';
import { and, eq } from 'drizzle-orm';

import { IS_NOT_DELETED, parseDocument } from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import { documents } from './schema';

export interface ObjectList {
  objects: GeoObject[];
  totalCount: number;
}

/** Lists the first `limit` active children in natural order. */
export async function listChildObjects(
  reader: DatabaseReader,
  parentId: string,
  limit: number,
): Promise<ObjectList> {
  const isChild = and(
    eq(documents.ownerId, parentId),
    eq(documents.entity, 'geoObject'),
    eq(documents.archived, false),
    IS_NOT_DELETED,
  );
  const rows = await reader
    .select({ body: documents.body })
    .from(documents)
    .where(isChild)
    .orderBy(documents.sortKey)
    .limit(limit);
  return {
    objects: rows.map((row) => parseDocument<GeoObject>(row)),
    totalCount: await reader.$count(documents, isChild),
  };
}
