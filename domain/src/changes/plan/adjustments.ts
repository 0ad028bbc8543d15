import {
  isEntity,
  type AnyDocument,
  type GeoObject,
  type Region,
} from '../../documents';
import { mergeBounds, type Bounds } from '../../geometry';
import { isActiveObject } from '../../objects';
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
