import { findLandUseContract, isSentOrSigned } from '../../contracts';
import type { Contract } from '../../documents';
import type { Violation } from '../../errors';
import type { DocumentReader } from '../document-reader';
import {
  listDeletedIds,
  selectChanges,
  type EntityChange,
  type RuleContext,
} from './rule';

async function listContracts(
  reader: DocumentReader,
  ownerIds: string[],
): Promise<Contract[]> {
  return ownerIds.length > 0
    ? reader.listByOwner('contract', [...new Set(ownerIds)])
    : [];
}

export async function checkContractedDeletions({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const objectIds = listDeletedIds(changes, 'geoObject');
  const landUses = selectChanges(changes, 'landUse')
    .map(({ next }) => next)
    .filter(({ deleted }) => deleted);
  const contracts = await listContracts(resultingState, [
    ...objectIds,
    ...landUses.map(({ parcelId }) => parcelId),
  ]);
  const contractedIds = new Set(
    contracts
      .filter(isSentOrSigned)
      .flatMap((contract) =>
        contract.kind === 'usage'
          ? [contract.ownerObjectId, contract.landUseId]
          : [contract.ownerObjectId],
      ),
  );
  const documentId = [...objectIds, ...landUses.map(({ id }) => id)].find(
    (id) => contractedIds.has(id),
  );
  return documentId ? { code: 'CONTRACT_PREVENTS_DELETION', documentId } : null;
}

const LOCKED_FIELDS = ['parcelId', 'useType', 'amount', 'unit'] as const;

function hasChangedLockedField({
  previous,
  next,
}: EntityChange<'landUse'>): boolean {
  return (
    previous !== null &&
    LOCKED_FIELDS.some((field) => previous[field] !== next[field])
  );
}

export async function checkLockedLandUses({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const landUses = selectChanges(changes, 'landUse')
    .filter(hasChangedLockedField)
    .flatMap(({ previous }) => previous ?? []);
  const contracts = await listContracts(
    resultingState,
    landUses.map(({ parcelId }) => parcelId),
  );
  const lockedLandUse = landUses.find(
    ({ id }) => findLandUseContract(contracts, id)?.status === 'signed',
  );
  return lockedLandUse
    ? { code: 'LAND_USE_LOCKED', documentId: lockedLandUse.id }
    : null;
}
