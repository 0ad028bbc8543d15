import { isEntity } from '../../documents';
import type { Violation } from '../../errors';
import { validateLandUses, validateOwners } from '../../parcels';
import type { DocumentChange } from '../change-set';
import { getDocumentsById } from '../memory-reader';
import { selectChanges, type RuleContext } from './rule';

/** A deleted row cannot raise a sum, so its parcel needs no check. */
function listRowParcelIds(
  changes: DocumentChange[],
  entity: 'landUse' | 'owner',
): string[] {
  return selectChanges(changes, entity)
    .filter(({ next }) => !next.deleted)
    .map(({ next }) => next.parcelId);
}

function listShrunkParcelIds(changes: DocumentChange[]): string[] {
  return selectChanges(changes, 'geoObject')
    .filter(
      ({ previous, next }) =>
        next.type === 'parcel' &&
        previous !== null &&
        next.areaHa < previous.areaHa,
    )
    .map(({ next }) => next.id);
}

function groupByParcelId<T extends { parcelId: string }>(
  rows: T[],
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const row of rows) {
    groups.set(row.parcelId, [...(groups.get(row.parcelId) ?? []), row]);
  }
  return groups;
}

export async function checkLandUseSums({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const parcels = await getDocumentsById(resultingState, [
    ...listRowParcelIds(changes, 'landUse'),
    ...listShrunkParcelIds(changes),
  ]);
  if (parcels.size === 0) {
    return null;
  }
  const rows = await resultingState.listByOwner('landUse', [...parcels.keys()]);
  for (const [parcelId, landUses] of groupByParcelId(rows)) {
    const parcel = parcels.get(parcelId);
    const violation =
      isEntity(parcel, 'geoObject') && validateLandUses(landUses, parcel);
    if (violation) {
      return { ...violation, documentId: parcelId };
    }
  }
  return null;
}

export async function checkOwnerShares({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const parcelIds = [...new Set(listRowParcelIds(changes, 'owner'))];
  if (parcelIds.length === 0) {
    return null;
  }
  const rows = await resultingState.listByOwner('owner', parcelIds);
  for (const [parcelId, owners] of groupByParcelId(rows)) {
    const violation = validateOwners(owners);
    if (violation) {
      return { ...violation, documentId: parcelId };
    }
  }
  return null;
}
