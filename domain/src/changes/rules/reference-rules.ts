import {
  isEntity,
  listReferences,
  type AnyDocument,
  type Reference,
} from '../../documents';
import type { Violation } from '../../errors';
import type { DocumentChange } from '../change-set';
import { getDocumentsById } from '../memory-reader';
import type { RuleContext } from './rule';

/** An existing reference may name a document that this device may not read. */
function listAddedReferences({ previous, next }: DocumentChange): Reference[] {
  const isRestoredInCompanyScope = previous?.deleted && next.regionId === null;
  const previousReferences =
    previous && !isRestoredInCompanyScope ? listReferences(previous) : [];
  const previousIds = new Set(previousReferences.map(({ id }) => id));
  return listReferences(next).filter(({ id }) => !previousIds.has(id));
}

function isValidTarget(
  source: AnyDocument,
  reference: Reference,
  target: AnyDocument | undefined,
): boolean {
  if (target?.entity !== reference.entity || target.id === source.id) {
    return false;
  }
  if (target.regionId === null) {
    return !target.deleted;
  }
  // A deleted object stays a valid target: it can be restored, and an offline
  // edit that refers to it must not be lost.
  const hasAllowedType =
    target.entity !== 'geoObject' ||
    (reference.objectTypes?.includes(target.type) ?? true);
  return hasAllowedType && target.regionId === source.regionId;
}

export async function checkReferences({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const links = changes.flatMap((change) =>
    listAddedReferences(change).map((reference) => ({
      source: change.next,
      reference,
    })),
  );
  const targets = await getDocumentsById(
    resultingState,
    links.map(({ reference }) => reference.id),
  );
  const invalidLink = links.find(
    ({ source, reference }) =>
      !isValidTarget(source, reference, targets.get(reference.id)),
  );
  if (!invalidLink) {
    return null;
  }
  return {
    code: 'REFERENCE_NOT_FOUND',
    documentId: invalidLink.source.id,
    referenceId: invalidLink.reference.id,
  };
}

export async function checkRegions({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const regionIds = [
    ...new Set(changes.flatMap(({ next }) => next.regionId ?? [])),
  ];
  const regions = await getDocumentsById(resultingState, regionIds);
  for (const regionId of regionIds) {
    const region = regions.get(regionId);
    if (!isEntity(region, 'region')) {
      return { code: 'REFERENCE_NOT_FOUND', referenceId: regionId };
    }
    if (region.deleted) {
      return { code: 'REGION_REMOVED', regionName: region.name };
    }
  }
  return null;
}
