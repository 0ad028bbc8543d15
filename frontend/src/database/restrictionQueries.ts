import {
  containsGeometry,
  findRestrictingArea,
  getBounds,
  isAreaGeometry,
  type GeoObject,
} from '@standbook/domain';
import { and, eq, or } from 'drizzle-orm';

import { IS_NOT_DELETED, selectDocuments } from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import { documents } from './schema';
import { matchObjectsInBounds } from './spatialGrid';

/** Keeps one statement below SQLite's limits on parameters and expression depth. */
const OBJECTS_PER_QUERY = 50;

const IS_ACTIVE = and(IS_NOT_DELETED, eq(documents.archived, false));

const IS_RESTRICTING_AREA = and(
  eq(documents.objectType, 'otherArea'),
  eq(documents.activeForest, false),
  IS_ACTIVE,
);

/** The restricting area by object id. An unrestricted object has no entry. */
export type Restrictions = Record<string, Pick<GeoObject, 'id' | 'name'>>;

/** Searches around each object, because their common bounds may span the region. */
function listNearbyRestrictingAreas(
  reader: DatabaseReader,
  objects: readonly GeoObject[],
): Promise<GeoObject[]> {
  const conditions = objects.map(({ regionId, bounds }) =>
    matchObjectsInBounds(regionId, bounds, { filter: IS_RESTRICTING_AREA }),
  );
  return selectDocuments<GeoObject>(reader, or(...conditions));
}

export async function findRestrictions(
  reader: DatabaseReader,
  objects: readonly GeoObject[],
): Promise<Restrictions> {
  const restrictions: Restrictions = {};
  for (let start = 0; start < objects.length; start += OBJECTS_PER_QUERY) {
    const batch = objects.slice(start, start + OBJECTS_PER_QUERY);
    const areas = await listNearbyRestrictingAreas(reader, batch);
    for (const object of batch) {
      const candidates = areas.filter(
        ({ regionId }) => regionId === object.regionId,
      );
      const area = findRestrictingArea(object, candidates);
      if (area) restrictions[object.id] = { id: area.id, name: area.name };
    }
  }
  return restrictions;
}

/** An other area, which need not be saved yet. */
export type PlannedArea = Pick<GeoObject, 'id' | 'regionId' | 'geometry'>;

/** Lists the other objects that `area` restricts while it is not active forest. */
export async function listRestrictedObjects(
  reader: DatabaseReader,
  { id, regionId, geometry }: PlannedArea,
): Promise<GeoObject[]> {
  if (!isAreaGeometry(geometry)) return [];
  const candidates = await selectDocuments<GeoObject>(
    reader,
    matchObjectsInBounds(regionId, getBounds(geometry), { filter: IS_ACTIVE }),
  );
  return candidates.filter(
    (object) => object.id !== id && containsGeometry(geometry, object.geometry),
  );
}
