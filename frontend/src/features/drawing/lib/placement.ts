import {
  findDefaultParent,
  findStandOverlaps,
  getBounds,
  isAreaGeometry,
  type GeoObject,
  type ObjectType,
  type StandOverlap,
} from '@standbook/domain';
import { and, count, eq, inArray, ne } from 'drizzle-orm';

import {
  documents,
  IS_NOT_DELETED,
  matchObjectsInBounds,
  selectDocuments,
  type DatabaseReader,
} from '../../../database';

/** An object that is about to be saved. */
export type PlacedObject = Pick<
  GeoObject,
  'id' | 'regionId' | 'type' | 'geometry' | 'activeForest' | 'parentId'
>;

export interface Placement {
  overlaps: StandOverlap[];
  parentId: string | null;
  /** A stand that the object is cut out of no longer contains it. */
  parentIdAfterCutOut: string | null;
}

/** The active stands and sub-areas around `object`, whatever the map's filters. */
function listNearbyAreas(
  reader: DatabaseReader,
  object: PlacedObject,
): Promise<GeoObject[]> {
  const filter = and(
    inArray(documents.objectType, ['stand', 'subArea']),
    IS_NOT_DELETED,
    eq(documents.archived, false),
    ne(documents.id, object.id),
  );
  return selectDocuments<GeoObject>(
    reader,
    matchObjectsInBounds(object.regionId, getBounds(object.geometry), {
      filter,
    }),
  );
}

/** Includes deleted objects, so that a suggested name is not used twice. */
export async function countObjectsByType(
  reader: DatabaseReader,
  regionId: string,
): Promise<Partial<Record<ObjectType, number>>> {
  const rows = await reader
    .select({ type: documents.objectType, objectCount: count() })
    .from(documents)
    .where(
      and(eq(documents.regionId, regionId), eq(documents.entity, 'geoObject')),
    )
    .groupBy(documents.objectType);
  return Object.fromEntries(
    rows.map(({ type, objectCount }) => [String(type), objectCount]),
  );
}

export async function checkPlacement(
  reader: DatabaseReader,
  object: PlacedObject,
): Promise<Placement> {
  const { geometry } = object;
  const neighbours = await listNearbyAreas(reader, object);
  const overlaps =
    object.type === 'stand' && isAreaGeometry(geometry)
      ? findStandOverlaps(geometry, neighbours)
      : [];
  const parentId = findParentId(object, neighbours);
  const uncutNeighbours = neighbours.filter((neighbour) =>
    overlaps.every(({ stand }) => stand !== neighbour),
  );
  return {
    overlaps,
    parentId,
    parentIdAfterCutOut:
      overlaps.length > 0 ? findParentId(object, uncutNeighbours) : parentId,
  };
}

/** Keeps the current parent while it still contains the object. */
function findParentId(
  object: PlacedObject,
  candidates: GeoObject[],
): string | null {
  const currentParents = candidates.filter(({ id }) => id === object.parentId);
  const parent =
    findDefaultParent(object, currentParents) ??
    findDefaultParent(object, candidates);
  return parent?.id ?? null;
}
