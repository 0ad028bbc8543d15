import type { GeoObject } from '../documents';
import {
  containsGeometry,
  doBoundsIntersect,
  getBounds,
  isAreaGeometry,
  measureAreaM2,
} from '../geometry';

type LocatedObject = Pick<GeoObject, 'id' | 'type' | 'geometry'>;

/** True unless the object is deleted or archived. */
export function isActiveObject(
  object: Pick<GeoObject, 'deleted' | 'archived'>,
): boolean {
  return !object.deleted && !object.archived;
}

export function isRestrictingArea(object: GeoObject): boolean {
  return (
    object.type === 'otherArea' &&
    !object.activeForest &&
    isActiveObject(object)
  );
}

function findSmallestContainer(
  object: LocatedObject,
  areas: GeoObject[],
): GeoObject | null {
  const bounds = getBounds(object.geometry);
  const container = areas
    .filter((area) => doBoundsIntersect(area.bounds, bounds))
    .sort((first, second) => first.areaM2 - second.areaM2)
    .find(
      ({ geometry }) =>
        isAreaGeometry(geometry) && containsGeometry(geometry, object.geometry),
    );
  return container ?? null;
}

/** Returns the inactive other area that restricts `object`, which may be itself. */
export function findRestrictingArea(
  object: GeoObject,
  candidates: GeoObject[],
): GeoObject | null {
  if (isRestrictingArea(object)) {
    return object;
  }
  return findSmallestContainer(object, candidates.filter(isRestrictingArea));
}

/** Returns the smallest active stand or sub-area that contains `object`. */
export function findDefaultParent(
  object: LocatedObject,
  candidates: GeoObject[],
): GeoObject | null {
  // Two areas of equal size contain each other, which would form a parent cycle.
  const isPossibleParent = object.type === 'stand' || object.type === 'subArea';
  const minimumAreaM2 = isPossibleParent
    ? Math.round(measureAreaM2(object.geometry))
    : -1;
  const areas = candidates.filter(
    (area) =>
      (area.type === 'stand' || area.type === 'subArea') &&
      area.id !== object.id &&
      area.areaM2 > minimumAreaM2 &&
      isActiveObject(area),
  );
  return findSmallestContainer(object, areas);
}
