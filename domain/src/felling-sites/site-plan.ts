import type { DocumentReader } from '../changes';
import type { GeoObject } from '../documents';
import {
  containsGeometry,
  getBounds,
  isAreaGeometry,
  uniteAreas,
  type AreaGeometry,
} from '../geometry';
import { findDefaultParent, isActiveObject } from '../objects';
import type { ObjectType } from '../vocabulary';
import type { Calamity } from './site-damage';

const SOURCE_TYPES: ObjectType[] = ['stand', 'subArea', 'calamity'];

/** The felling site that a selection would give. */
export interface SitePlan {
  /** The selected objects that the site covers. */
  sources: [GeoObject, ...GeoObject[]];
  /** The areas that `geometry` unites: the selected ones, and those around selected points. */
  areas: GeoObject[];
  geometry: AreaGeometry;
  parentId: string | null;
}

export function isFellingSiteSource(object: GeoObject): boolean {
  return SOURCE_TYPES.includes(object.type) && isActiveObject(object);
}

/** The reduced tax rate of § 34b EStG requires a notice before processing begins. */
export function isTaxNoticeMissing(object: GeoObject): object is Calamity {
  return object.type === 'calamity' && !object.attrs.taxNoticeDate;
}

async function findSurroundingArea(
  reader: DocumentReader,
  { regionId, geometry }: Pick<GeoObject, 'regionId' | 'geometry'>,
): Promise<GeoObject | null> {
  const query = { regionId, bounds: getBounds(geometry) };
  return findDefaultParent({ id: '', type: 'fellingSite', geometry }, [
    ...(await reader.listObjects({ ...query, type: 'stand' })),
    ...(await reader.listObjects({ ...query, type: 'subArea' })),
  ]);
}

function isCovered(point: GeoObject, areas: GeoObject[]): boolean {
  return areas.some(
    ({ geometry }) =>
      isAreaGeometry(geometry) && containsGeometry(geometry, point.geometry),
  );
}

/**
 * A calamity point adds the smallest stand or sub-area around it, and is left
 * out if there is none. Returns null if `selection` gives no outline.
 */
export async function createSitePlan(
  reader: DocumentReader,
  selection: GeoObject[],
): Promise<SitePlan | null> {
  const candidates = selection
    .filter(isFellingSiteSource)
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey));
  const areas = candidates.filter(({ geometry }) => isAreaGeometry(geometry));
  const sources: GeoObject[] = [];
  for (const candidate of candidates) {
    if (!areas.includes(candidate) && !isCovered(candidate, areas)) {
      const area = await findSurroundingArea(reader, candidate);
      if (!area) continue;
      areas.push(area);
    }
    sources.push(candidate);
  }

  const [firstSource, ...otherSources] = sources;
  const geometry = uniteAreas(
    areas.map((area) => area.geometry).filter(isAreaGeometry),
  );
  if (!firstSource || !geometry) return null;
  const { regionId } = firstSource;
  const parent = await findSurroundingArea(reader, { regionId, geometry });
  return {
    sources: [firstSource, ...otherSources],
    areas,
    geometry,
    parentId: parent?.id ?? null,
  };
}
