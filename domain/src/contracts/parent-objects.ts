import type { DocumentReader } from '../changes';
import {
  CONTRACT_PARENT_TYPES,
  type ContractParentObject,
  type GeoObject,
} from '../documents';
import { isAreaGeometry, measureOverlapHa } from '../geometry';

function measureObjectOverlapHa(first: GeoObject, second: GeoObject): number {
  return isAreaGeometry(first.geometry) && isAreaGeometry(second.geometry)
    ? measureOverlapHa(first.geometry, second.geometry)
    : 0;
}

/**
 * Lists the stands, sub-areas and parcels that `fellingSite` overlaps, by type
 * and then by name. A neighbour whose overlap rounds to 0.00 ha
 * only shares an edge, and is left out.
 */
export async function listParentObjects(
  reader: DocumentReader,
  fellingSite: GeoObject,
): Promise<ContractParentObject[]> {
  const { regionId, bounds } = fellingSite;
  const parentObjects: ContractParentObject[] = [];
  for (const type of CONTRACT_PARENT_TYPES) {
    const candidates = await reader.listObjects({ regionId, type, bounds });
    parentObjects.push(
      ...candidates
        .filter(({ archived }) => !archived)
        .sort(
          (first, second) =>
            first.sortKey.localeCompare(second.sortKey) ||
            first.id.localeCompare(second.id),
        )
        .map((candidate) => ({
          id: candidate.id,
          type,
          name: candidate.name,
          overlapHa: measureObjectOverlapHa(fellingSite, candidate),
        }))
        .filter(({ overlapHa }) => overlapHa > 0),
    );
  }
  return parentObjects;
}
