import type { GeoObject } from '../documents';
import {
  isAreaGeometry,
  measureOverlapHa,
  subtractArea,
  type AreaGeometry,
} from '../geometry';
import { isActiveObject } from './containment';

export interface StandOverlap {
  stand: GeoObject;
  overlapHa: number;
  /** The stand with the overlap cut out, or `null` if it is covered entirely. */
  remainder: AreaGeometry | null;
}

/** The active stands that share 0.01 ha or more with `outline`, largest overlap first. */
export function findStandOverlaps(
  outline: AreaGeometry,
  candidates: readonly GeoObject[],
): StandOverlap[] {
  return candidates
    .filter((object) => object.type === 'stand' && isActiveObject(object))
    .flatMap((stand) => {
      if (!isAreaGeometry(stand.geometry)) return [];
      const overlapHa = measureOverlapHa(stand.geometry, outline);
      if (overlapHa === 0) return [];
      return [
        { stand, overlapHa, remainder: subtractArea(stand.geometry, outline) },
      ];
    })
    .sort((first, second) => second.overlapHa - first.overlapHa);
}
