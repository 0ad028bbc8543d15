import {
  OWNER_FIELD_BY_ENTITY,
  type AnyDocument,
  type Entity,
} from '@standbook/domain';
import { sql, type SQL } from 'drizzle-orm';

import type { Transaction } from './localDatabase';
import { documents } from './schema';
import { GRID_CELL_EXPRESSION } from './spatialGrid';

const OWNER_ID_EXPRESSION = `CASE body ->> '$.entity' ${Object.entries(
  OWNER_FIELD_BY_ENTITY,
)
  .map(([entity, field]) => `WHEN '${entity}' THEN body ->> '$.${field}'`)
  .join(' ')} END`;

const EXPRESSION_BY_COLUMN = {
  id: `body ->> '$.id'`,
  entity: `body ->> '$.entity'`,
  company_id: `body ->> '$.companyId'`,
  region_id: `body ->> '$.regionId'`,
  owner_id: OWNER_ID_EXPRESSION,
  rev: `body ->> '$.rev'`,
  created_by: `body ->> '$.createdBy'`,
  updated_at: `body ->> '$.updatedAt'`,
  deleted: `body ->> '$.deleted'`,
  archived: `coalesce(body ->> '$.archived', 0)`,
  active_forest: `coalesce(body ->> '$.activeForest', 0)`,
  object_type: `iif(body ->> '$.entity' = 'geoObject', body ->> '$.type', NULL)`,
  sort_key: `body ->> '$.sortKey'`,
  search_key: `body ->> '$.searchKey'`,
  area_m2: `body ->> '$.areaM2'`,
  area_hundredths: `round((body ->> '$.areaHa') * 100)`,
  min_longitude: 'west',
  min_latitude: 'south',
  max_longitude: 'east',
  max_latitude: 'north',
  grid_cell: GRID_CELL_EXPRESSION,
  generation: 'generation',
  body: 'body',
};

const COLUMNS = Object.keys(EXPRESSION_BY_COLUMN);

// `LIMIT -1 OFFSET 0` stops SQLite from flattening a subquery, which would
// evaluate its expressions again at each use.
const UPSERT_START = sql.raw(`
  INSERT INTO documents (${COLUMNS.join(', ')})
  SELECT ${Object.values(EXPRESSION_BY_COLUMN).join(', ')}
  FROM (
    SELECT body, generation,
      body ->> '$.bounds[0]' AS west, body ->> '$.bounds[1]' AS south,
      body ->> '$.bounds[2]' AS east, body ->> '$.bounds[3]' AS north
    FROM (`);

const UPSERT_END = sql.raw(` LIMIT -1 OFFSET 0) LIMIT -1 OFFSET 0
  ) WHERE true
  ON CONFLICT (id) DO UPDATE SET ${COLUMNS.slice(1)
    .map((column) => `${column} = excluded.${column}`)
    .join(', ')}
  RETURNING entity`);

/**
 * Writes the rows of `source`, a SELECT with the columns `body` and
 * `generation`, without parsing them in JavaScript. Returns the row count.
 */
export async function upsertDocuments(
  transaction: Transaction,
  source: SQL,
): Promise<number> {
  const rows = await transaction.values<[Entity]>(
    sql`${UPSERT_START}${source}${UPSERT_END}`,
  );
  transaction.markChanged(rows.map(([entity]) => entity));
  return rows.length;
}

/** Writes `documentList` as server versions, bypassing queue and checks. */
export async function storeDocuments(
  transaction: Transaction,
  documentList: AnyDocument[],
): Promise<void> {
  await upsertDocuments(
    transaction,
    sql`SELECT value AS body, 0 AS generation FROM json_each(${JSON.stringify(documentList)})`,
  );
}

export async function deleteDocuments(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<void> {
  const rows = await transaction
    .selectDistinct({ entity: documents.entity })
    .from(documents)
    .where(condition);
  await transaction.delete(documents).where(condition);
  transaction.markChanged(rows.map(({ entity }) => entity));
}
