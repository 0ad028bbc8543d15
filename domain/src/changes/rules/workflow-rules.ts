import { isEntity, type GeoObject } from '../../documents';
import type { Violation } from '../../errors';
import { mergeBounds } from '../../geometry';
import { findRestrictingArea, isRestrictingArea } from '../../objects';
import { isAllowedWhenRestricted } from '../../workflows';
import type { DocumentReader } from '../document-reader';
import { getDocumentsById } from '../memory-reader';
import { selectChanges, type EntityChange, type RuleContext } from './rule';

function hasNewTypeOrTargets({
  previous,
  next,
}: EntityChange<'workflow'>): boolean {
  if (previous?.type !== next.type) return true;
  const previousIds = new Set(previous.objectIds);
  const nextIds = new Set(next.objectIds);
  return (
    previousIds.size !== nextIds.size ||
    next.objectIds.some((id) => !previousIds.has(id))
  );
}

async function findRestrictedObject(
  reader: DocumentReader,
  objects: GeoObject[],
): Promise<GeoObject | null> {
  for (const regionId of new Set(objects.map((object) => object.regionId))) {
    const regionObjects = objects.filter(
      (object) => object.regionId === regionId,
    );
    const bounds = regionObjects
      .map((object) => object.bounds)
      .reduce(mergeBounds);
    const otherAreas = await reader.listObjects({
      regionId,
      type: 'otherArea',
      bounds,
    });
    const areas = otherAreas.filter(isRestrictingArea);
    const restrictedObject = regionObjects.find((object) =>
      findRestrictingArea(object, areas),
    );
    if (restrictedObject) return restrictedObject;
  }
  return null;
}

/** Ignores edits that keep type and targets, so an existing workflow can always be closed. */
export async function checkWorkflowRestrictions({
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const targetIds = selectChanges(changes, 'workflow')
    .filter(({ next }) => !next.deleted && !isAllowedWhenRestricted(next.type))
    .filter(hasNewTypeOrTargets)
    .flatMap(({ next }) => next.objectIds);
  const targets = [
    ...(await getDocumentsById(resultingState, targetIds)).values(),
  ]
    .filter((document) => isEntity(document, 'geoObject'))
    .filter(({ deleted }) => !deleted);
  const restrictedObject = await findRestrictedObject(resultingState, targets);
  // The violation carries no name, because the actor's role may not read the area.
  return (
    restrictedObject && {
      code: 'WORKFLOW_TYPE_RESTRICTED',
      objectId: restrictedObject.id,
    }
  );
}
