import {
  containsGeometry,
  findDefaultParent,
  findStandOverlaps,
  getBounds,
  isAreaGeometry,
  type Bounds,
  type GeoObject,
  type Geometry,
  type ObjectType,
  type StandOverlap,
} from '@standbook/domain';
import { and, count, eq, ne } from 'drizzle-orm';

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
  /** The objects that it would restrict; `null` unless it is an inactive other area. */
  restrictedNames: string[] | null;
}

export interface NeighbourQuery {
  regionId: string;
  bounds: Bounds;
  excludedId: string | null;
}

export function listNeighbours(
  reader: DatabaseReader,
  { regionId, bounds, excludedId }: NeighbourQuery,
): Promise<GeoObject[]> {
  return selectDocuments<GeoObject>(
    reader,
    and(
      matchObjectsInBounds(regionId, bounds),
      IS_NOT_DELETED,
      eq(documents.archived, false),
      excludedId ? ne(documents.id, excludedId) : undefined,
    ),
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
  const neighbours = await listNeighbours(reader, {
    regionId: object.regionId,
    bounds: getBounds(geometry),
    excludedId: object.id,
  });
  const overlaps =
    object.type === 'stand' && isAreaGeometry(geometry)
      ? findStandOverlaps(geometry, neighbours)
      : [];
  const parentId = findParentId(object, neighbours);
  const uncutNeighbours = neighbours.filter((neighbour) =>
    overlaps.every(({ stand }) => stand !== neighbour),
  );
  const isRestricting = object.type === 'otherArea' && !object.activeForest;
  return {
    overlaps,
    parentId,
    parentIdAfterCutOut:
      overlaps.length > 0 ? findParentId(object, uncutNeighbours) : parentId,
    restrictedNames: isRestricting
      ? listContainedNames(geometry, neighbours)
      : null,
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

function listContainedNames(area: Geometry, candidates: GeoObject[]): string[] {
  if (!isAreaGeometry(area)) return [];
  return candidates
    .filter(({ geometry }) => containsGeometry(area, geometry))
    .map(({ name }) => name);
}
