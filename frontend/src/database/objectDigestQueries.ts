import type { ObjectType } from '@standbook/domain';
import { count, sql } from 'drizzle-orm';

import { matchAnyOf } from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import { documents } from './schema';

const SAMPLE_NAME_COUNT = 3;

export interface ObjectDigest {
  count: number;
  types: ObjectType[];
  /** The first few names in natural order. */
  sampleNames: string[];
}

/** Describes any number of objects without loading them. */
export async function getObjectDigest(
  reader: DatabaseReader,
  ids: readonly string[],
): Promise<ObjectDigest> {
  const isListed = matchAnyOf(documents.id, ids);
  const groups = await reader
    .select({ type: documents.objectType, count: count() })
    .from(documents)
    .where(isListed)
    .groupBy(documents.objectType);
  const samples = await reader
    .select({ name: sql<string>`${documents.body} ->> 'name'` })
    .from(documents)
    .where(isListed)
    .orderBy(documents.sortKey)
    .limit(SAMPLE_NAME_COUNT);
  return {
    count: groups.reduce((sum, group) => sum + group.count, 0),
    types: groups.flatMap(({ type }) => type ?? []),
    sampleNames: samples.map(({ name }) => name),
  };
}
