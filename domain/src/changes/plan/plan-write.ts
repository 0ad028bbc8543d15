import { z } from 'zod';
import {
  idSchema,
  isEntity,
  timestampSchema,
  type AnyDocument,
  type Conflict,
} from '../../documents';
import { DomainError, parseInput } from '../../errors';
import { LIMITS } from '../../limits';
import type { ChangeSet, DocumentChange } from '../change-set';
import { checkRules } from '../check-change-set';
import { getDocumentsById, overlayReader } from '../memory-reader';
import { prepareChanges, type WriteContext } from '../prepare-changes';
import {
  correctCreators,
  detachChildren,
  growRegionBounds,
  reparentExcludedChildren,
} from './adjustments';
import { createConflict, isConflictObsolete } from './conflict-documents';
import { createLineage, type Lineage, type RevisionLink } from './lineage';
import { isConcurrent, resolveChange, type Resolution } from './resolve-change';

/** What a server knows about earlier change sets of one company. */
export interface HistoryReader {
  listRevisionLinks(documentIds: string[]): Promise<RevisionLink[]>;
  /** Returns those of `changeSetIds` that were rejected. */
  filterRejected(changeSetIds: string[]): Promise<string[]>;
}

export interface PlanContext extends WriteContext {
  history: HistoryReader;
  now: string;
  createId: () => string;
}

export interface WritePlan {
  changeSetId: string;
  /** Every change, winning or not. Each is appended to its document's history. */
  revisions: DocumentChange[];
  /** The changes that became current. */
  appliedChanges: DocumentChange[];
  /** To store as current: the winners, conflict notices and adjustments. */
  documents: AnyDocument[];
}

/** The part of a change set that is read before `prepareChanges` validates the rest. */
const envelopeSchema = z.object({
  id: idSchema,
  editedAt: timestampSchema,
  changes: z
    .array(
      z.object({
        baseRev: idSchema.nullable(),
        document: z.looseObject({ id: idSchema, entity: z.string() }),
      }),
    )
    .min(1)
    .max(LIMITS.changeSetDocumentCount),
});
type Envelope = z.infer<typeof envelopeSchema>;

async function checkBaseRevisions(
  { changes }: Envelope,
  history: HistoryReader,
): Promise<void> {
  const baseRevs = [
    ...new Set(changes.flatMap(({ baseRev }) => baseRev ?? [])),
  ];
  const [baseRev] =
    baseRevs.length > 0 ? await history.filterRejected(baseRevs) : [];
  if (baseRev) {
    throw new DomainError('BASE_REVISION_REJECTED', { baseRev });
  }
}

/** A restore can lose a conflict notice whose dismissal is then pushed again. */
async function omitDismissalsOfUnknownConflicts(
  { changes }: Envelope,
  { reader }: PlanContext,
): Promise<Envelope['changes']> {
  const dismissals = changes.filter(
    ({ document }) =>
      document.entity === 'conflict' && document.deleted === true,
  );
  const conflicts = await getDocumentsById(
    reader,
    dismissals.map(({ document }) => document.id),
  );
  return changes.filter(
    (change) =>
      !dismissals.includes(change) || conflicts.has(change.document.id),
  );
}

async function prepareRevisions(
  envelope: Envelope,
  context: PlanContext,
): Promise<DocumentChange[]> {
  const changes = await omitDismissalsOfUnknownConflicts(envelope, context);
  if (changes.length === 0) {
    return [];
  }
  const editedAt =
    envelope.editedAt < context.now ? envelope.editedAt : context.now;
  return prepareChanges(
    { id: envelope.id, editedAt, changes } as ChangeSet,
    context,
  );
}

async function listOpenConflicts(
  revisions: DocumentChange[],
  { reader }: PlanContext,
): Promise<Conflict[]> {
  const storedIds = revisions.flatMap(({ previous }) => previous?.id ?? []);
  return storedIds.length > 0 ? reader.listByOwner('conflict', storedIds) : [];
}

/** Reads history only for contested documents, so that an ordinary edit costs none. */
async function readLineage(
  revisions: DocumentChange[],
  openConflicts: Conflict[],
  history: HistoryReader,
): Promise<Lineage> {
  const documentIds = [
    ...revisions.filter(isConcurrent).map(({ next }) => next.id),
    ...openConflicts.map(({ documentId }) => documentId),
  ];
  return createLineage([
    ...(documentIds.length > 0
      ? await history.listRevisionLinks(documentIds)
      : []),
    ...revisions.map(({ baseRev, next }) => ({
      documentId: next.id,
      rev: next.rev,
      baseRev,
    })),
  ]);
}

function withdrawObsoleteConflicts(
  openConflicts: Conflict[],
  resolutions: Resolution[],
  lineage: Lineage,
): Conflict[] {
  const resolutionsById = new Map(
    resolutions.map((resolution) => [resolution.winner.id, resolution]),
  );
  return openConflicts
    .filter((conflict) => {
      const resolution = resolutionsById.get(conflict.documentId);
      return resolution && isConflictObsolete(conflict, resolution, lineage);
    })
    .map((conflict) => ({ ...conflict, deleted: true }));
}

/** Returns `winners` followed by the adjustments that they cause. */
async function adjustDocuments(
  winners: AnyDocument[],
  appliedChanges: DocumentChange[],
  { reader }: PlanContext,
): Promise<AnyDocument[]> {
  const resultingState = overlayReader(reader, winners);
  const objects = winners.filter((winner) => isEntity(winner, 'geoObject'));
  return [
    ...winners,
    ...(await detachChildren(objects, resultingState)),
    ...(await reparentExcludedChildren(
      appliedChanges,
      objects,
      resultingState,
    )),
    ...(await growRegionBounds(objects, resultingState)),
  ];
}

function keepLastById(documents: AnyDocument[]): AnyDocument[] {
  return [
    ...new Map(documents.map((document) => [document.id, document])).values(),
  ];
}

/**
 * Decides everything that a server stores for one change set, without writing.
 * `input` is unvalidated. Throws a `DomainError` if the change set is rejected.
 */
export async function planWrite(
  input: unknown,
  context: PlanContext,
): Promise<WritePlan> {
  const envelope = parseInput(envelopeSchema, input);
  await checkBaseRevisions(envelope, context.history);
  const revisions = await prepareRevisions(envelope, context);

  const openConflicts = await listOpenConflicts(revisions, context);
  const lineage = await readLineage(revisions, openConflicts, context.history);
  const resolutions = revisions.map((change) => resolveChange(change, lineage));
  const appliedChanges = resolutions
    .filter(({ change, winner }) => winner === change.next)
    .map(({ change }) => change);
  await checkRules(appliedChanges, context);

  const winners = appliedChanges.map(({ next }) => next);
  const documents = keepLastById([
    ...withdrawObsoleteConflicts(openConflicts, resolutions, lineage),
    ...(await adjustDocuments(
      [...winners, ...correctCreators(resolutions)],
      appliedChanges,
      context,
    )),
    ...resolutions.flatMap(
      (resolution) => createConflict(resolution, context) ?? [],
    ),
  ]);
  return { changeSetId: envelope.id, revisions, appliedChanges, documents };
}
