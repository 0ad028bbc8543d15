import {
  isEntity,
  type AnyDocument,
  type GeoObject,
  type Region,
} from '../../documents';
import {
  containsGeometry,
  isAreaGeometry,
  mergeBounds,
  type Bounds,
} from '../../geometry';
import { findDefaultParent, isActiveObject } from '../../objects';
import type { DocumentChange } from '../change-set';
import type { DocumentReader } from '../document-reader';
import { getDocumentsById } from '../memory-reader';
import type { Resolution } from './resolve-change';

// An adjustment keeps `rev` and `updatedAt`, so it never defeats an offline edit.

/** Clears `parentId` where the parent is deleted or archived, whichever came first. */
export async function detachChildren(
  writtenObjects: GeoObject[],
  resultingState: DocumentReader,
): Promise<GeoObject[]> {
  const inactiveIds = writtenObjects
    .filter((object) => !isActiveObject(object))
    .map(({ id }) => id);
  const existingChildren =
    inactiveIds.length > 0
      ? await resultingState.listByOwner('geoObject', inactiveIds)
      : [];
  const parents = await getDocumentsById(
    resultingState,
    writtenObjects.flatMap(({ parentId }) => parentId ?? []),
  );
  const lateChildren = writtenObjects.filter(({ parentId }) => {
    const parent = parentId === null ? null : parents.get(parentId);
    return isEntity(parent, 'geoObject') && !isActiveObject(parent);
  });
  return [...existingChildren, ...lateChildren].map((child) => ({
    ...child,
    parentId: null,
  }));
}

interface OutlineChange {
  previous: GeoObject;
  next: GeoObject;
}

function listOutlineChanges(changes: DocumentChange[]): OutlineChange[] {
  return changes.flatMap(({ previous, next }) =>
    isEntity(previous, 'geoObject') &&
    isEntity(next, 'geoObject') &&
    isActiveObject(next) &&
    JSON.stringify(previous.geometry) !== JSON.stringify(next.geometry)
      ? [{ previous, next }]
      : [],
  );
}

function containsObject({ geometry }: GeoObject, object: GeoObject): boolean {
  return (
    isAreaGeometry(geometry) && containsGeometry(geometry, object.geometry)
  );
}

/**
 * Moves each child that its parent's new outline excludes to the written area
 * that contains it, such as the stand that was cut out, or clears its `parentId`.
 */
export async function reparentExcludedChildren(
  appliedChanges: DocumentChange[],
  writtenObjects: GeoObject[],
  resultingState: DocumentReader,
): Promise<GeoObject[]> {
  const changesById = new Map(
    listOutlineChanges(appliedChanges).map((change) => [
      change.next.id,
      change,
    ]),
  );
  if (changesById.size === 0) {
    return [];
  }
  const children = await resultingState.listByOwner('geoObject', [
    ...changesById.keys(),
  ]);
  return children
    .filter((child) => {
      const change = changesById.get(child.parentId ?? '');
      return (
        change &&
        !containsObject(change.next, child) &&
        containsObject(change.previous, child)
      );
    })
    .map((child) => {
      const candidates = writtenObjects.filter(
        ({ regionId }) => regionId === child.regionId,
      );
      const parent = findDefaultParent(child, candidates);
      return { ...child, parentId: parent?.id ?? null };
    });
}

function areBoundsEqual(first: Bounds, second: Bounds | null): boolean {
  return first.every((value, index) => value === second?.[index]);
}

/** Returns the regions whose `bbox` has to grow to hold `writtenObjects`. */
export async function growRegionBounds(
  writtenObjects: GeoObject[],
  resultingState: DocumentReader,
): Promise<Region[]> {
  const objects = writtenObjects.filter(({ deleted }) => !deleted);
  const regions = await getDocumentsById(
    resultingState,
    objects.map(({ regionId }) => regionId),
  );
  return [...regions.values()]
    .filter((region) => isEntity(region, 'region'))
    .flatMap((region) => {
      const bbox = objects
        .filter(({ regionId }) => regionId === region.id)
        .map(({ bounds }) => bounds)
        .concat(region.bbox ? [region.bbox] : [])
        .reduce(mergeBounds);
      return areBoundsEqual(bbox, region.bbox) ? [] : [{ ...region, bbox }];
    });
}

/** Credits the real creator when, after a restore, a creation arrives after an edit. */
export function correctCreators(resolutions: Resolution[]): AnyDocument[] {
  return resolutions
    .filter(
      ({ change, winner, loser }) =>
        change.baseRev === null && winner === change.previous && loser === null,
    )
    .map(({ change: { next }, winner }) => ({
      ...winner,
      createdBy: next.updatedBy,
      createdAt: next.updatedAt,
    }));
}
