import type { GeoObject } from '../documents';
import { isAreaGeometry, uniteAreas, type AreaGeometry } from '../geometry';
import { isActiveObject } from '../objects';
import type { ObjectType } from '../vocabulary';

const SOURCE_TYPES: ObjectType[] = ['stand', 'subArea', 'calamity'];

/** True if a felling site can take its outline from `object`. */
export function isFellingSiteSource(object: GeoObject): boolean {
  return (
    SOURCE_TYPES.includes(object.type) &&
    isAreaGeometry(object.geometry) &&
    isActiveObject(object)
  );
}

/** Returns null when `sources` is empty. */
export function uniteSources(sources: GeoObject[]): AreaGeometry | null {
  return uniteAreas(
    sources.map(({ geometry }) => geometry).filter(isAreaGeometry),
  );
}

/** The reduced tax rate of § 34b EStG requires a notice before processing begins. */
export function isTaxNoticeMissing(object: GeoObject): boolean {
  return object.type === 'calamity' && !object.attrs.taxNoticeDate;
}
