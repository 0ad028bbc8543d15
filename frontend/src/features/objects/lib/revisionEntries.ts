import { isEntity, type GeoObject } from '@standbook/domain';
import type { Revision } from '../../../api';
import { listChangedFields } from '../../../sync';

export type RevisionEvent =
  'created' | 'edited' | 'deleted' | 'archived' | 'restored';

export interface RevisionEntry {
  object: GeoObject;
  /** The version that the author edited; undefined for the first one and until its page is loaded. */
  base: GeoObject | undefined;
  event: RevisionEvent;
  hasGeometryChanged: boolean;
  isCurrent: boolean;
  isLosing: boolean;
}

function getEvent(
  object: GeoObject,
  base: GeoObject | undefined,
): RevisionEvent {
  if (!base) return 'edited';
  if (object.deleted !== base.deleted)
    return object.deleted ? 'deleted' : 'restored';
  if (object.archived !== base.archived)
    return object.archived ? 'archived' : 'restored';
  return 'edited';
}

/** Compares each revision with its own base, because after a conflict that is not its neighbour in the list. */
export function createRevisionEntries(
  revisions: readonly Revision[],
): RevisionEntry[] {
  const documentsByRev = new Map(
    revisions.map(({ rev, document }) => [rev, document]),
  );
  return revisions.flatMap(({ document, baseRev, isCurrent, isLosing }) => {
    if (!isEntity(document, 'geoObject')) return [];
    const baseDocument =
      baseRev === null ? undefined : documentsByRev.get(baseRev);
    const base = isEntity(baseDocument, 'geoObject') ? baseDocument : undefined;
    return {
      object: document,
      base,
      event: baseRev === null ? 'created' : getEvent(document, base),
      hasGeometryChanged:
        base !== undefined &&
        listChangedFields(base, document).includes('geometry'),
      isCurrent,
      isLosing,
    };
  });
}
