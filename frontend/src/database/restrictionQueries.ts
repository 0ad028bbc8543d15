import {
  containsGeometry,
  doBoundsIntersect,
  findRestrictingArea,
  getBounds,
  isAreaGeometry,
  mergeBounds,
  type Bounds,
  type GeoObject,
} from '@standbook/domain';
import { and, eq, or } from 'drizzle-orm';

import { IS_NOT_DELETED, selectDocuments } from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import { documents } from './schema';
import { matchObjectsInBounds } from './spatialGrid';

/** Keeps one statement below SQLite's limits on parameters and expression depth. */
const MAX_SEARCH_AREA_COUNT = 50;

const IS_ACTIVE = and(IS_NOT_DELETED, eq(documents.archived, false));

const IS_RESTRICTING_AREA = and(
  eq(documents.objectType, 'otherArea'),
  eq(documents.activeForest, false),
  IS_ACTIVE,
);

/** The restricting area by object id. An unrestricted object has no entry. */
export type Restrictions = Record<string, Pick<GeoObject, 'id' | 'name'>>;

type SearchArea = Pick<GeoObject, 'regionId' | 'bounds'>;

/**
 * Few objects are searched one by one, because their common bounds may span the
 * region. For many, one search for each region is faster.
 */
function listSearchAreas(objects: readonly GeoObject[]): readonly SearchArea[] {
  if (objects.length <= MAX_SEARCH_AREA_COUNT) return objects;
  const boundsByRegionId = new Map<string, Bounds>();
  for (const { regionId, bounds } of objects) {
    boundsByRegionId.set(
      regionId,
      mergeBounds(boundsByRegionId.get(regionId) ?? bounds, bounds),
    );
  }
  return [...boundsByRegionId].map(([regionId, bounds]) => ({
    regionId,
    bounds,
  }));
}

export async function findRestrictions(
  reader: DatabaseReader,
  objects: readonly GeoObject[],
): Promise<Restrictions> {
  if (objects.length === 0) return {};
  const conditions = listSearchAreas(objects).map(({ regionId, bounds }) =>
    matchObjectsInBounds(regionId, bounds, { filter: IS_RESTRICTING_AREA }),
  );
  const areas = await selectDocuments<GeoObject>(reader, or(...conditions));
  const restrictions: Restrictions = {};
  for (const object of objects) {
    const candidates = areas.filter(
      ({ regionId, bounds }) =>
        doBoundsIntersect(bounds, object.bounds) &&
        regionId === object.regionId,
    );
    const area = findRestrictingArea(object, candidates);
    if (area) restrictions[object.id] = { id: area.id, name: area.name };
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
