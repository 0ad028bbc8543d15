import {
  containsPosition,
  doBoundsIntersect,
  findNearestPosition,
  getBoundsAround,
  getBoundsCenter,
  isAreaGeometry,
  listSiteDamage,
  measureDistanceM,
  mergeBounds,
  needsSalvage,
  type Bounds,
  type Calamity,
  type GeoObject,
  type ObjectType,
  type Position,
} from '@standbook/domain';
import { and, eq, sql } from 'drizzle-orm';

import {
  createDocumentReader,
  documents,
  listObjectsInBounds,
  matchObjectScope,
  selectDocuments,
  type DatabaseReader,
  type ObjectScope,
} from '../../../../database';

export const PROTECTED_TYPES: ObjectType[] = ['habitatTree', 'boundaryStone'];
/** One tree length: a felled tree reaches this far beyond the outline. */
export const PROTECTION_DISTANCE_M = 30;

export interface RescuePoint {
  marker: GeoObject;
  position: Position;
  distanceM: number;
}

export function getCommonBounds(objects: GeoObject[]): Bounds {
  return objects.map(({ bounds }) => bounds).reduce(mergeBounds);
}

function isNearTarget(position: Position, { geometry }: GeoObject): boolean {
  if (isAreaGeometry(geometry) && containsPosition(geometry, position))
    return true;
  const nearest = findNearestPosition(geometry, position);
  return nearest !== null && nearest.distanceM <= PROTECTION_DISTANCE_M;
}

/** The habitat trees and boundary stones in or near `targets`, which must not be empty. */
export async function listProtectedObjects(
  reader: DatabaseReader,
  scope: ObjectScope,
  targets: GeoObject[],
): Promise<GeoObject[]> {
  const [west, south, east, north] = getCommonBounds(targets);
  const searchBounds = mergeBounds(
    getBoundsAround([west, south], PROTECTION_DISTANCE_M),
    getBoundsAround([east, north], PROTECTION_DISTANCE_M),
  );
  const types = scope.types.filter((type) => PROTECTED_TYPES.includes(type));
  const candidates = await listObjectsInBounds(
    reader,
    { ...scope, types },
    searchBounds,
  );
  return candidates.filter((candidate) => {
    const position = getBoundsCenter(candidate.bounds);
    const reach = getBoundsAround(position, PROTECTION_DISTANCE_M);
    return targets.some(
      (target) =>
        doBoundsIntersect(reach, target.bounds) &&
        isNearTarget(position, target),
    );
  });
}

/** The calamities among `targets` and in their felling sites that name a species or a volume. */
export async function listDamagedTimber(
  reader: DatabaseReader,
  scope: ObjectScope,
  targets: GeoObject[],
): Promise<Calamity[]> {
  if (!scope.types.includes('calamity')) return [];
  const calamities = targets.filter(needsSalvage);
  for (const site of targets.filter(({ type }) => type === 'fellingSite')) {
    const documentReader = createDocumentReader(reader, site.companyId);
    calamities.push(...(await listSiteDamage(documentReader, site)));
  }
  const calamitiesById = new Map(
    calamities.map((calamity) => [calamity.id, calamity]),
  );
  return [...calamitiesById.values()].filter(
    ({ attrs }) => attrs.species ?? attrs.estimatedVolumeM3,
  );
}

export function listRescueMarkers(
  reader: DatabaseReader,
  scope: ObjectScope,
): Promise<GeoObject[]> {
  const types = scope.types.filter((type) => type === 'marker');
  return selectDocuments<GeoObject>(
    reader,
    and(
      matchObjectScope({ ...scope, types }),
      eq(sql`${documents.body} ->> '$.attrs.kind'`, 'rescuePoint'),
    ),
  );
}

/** Nearest first, in a straight line from the centre of `targets`, which must not be empty. */
export function rankRescuePoints(
  markers: GeoObject[],
  targets: GeoObject[],
): RescuePoint[] {
  const center = getBoundsCenter(getCommonBounds(targets));
  return markers
    .map((marker) => {
      const position = getBoundsCenter(marker.bounds);
      return {
        marker,
        position,
        distanceM: measureDistanceM(center, position),
      };
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}
