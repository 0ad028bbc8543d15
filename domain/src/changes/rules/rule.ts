import { isEntity, type DocumentOf, type Entity } from '../../documents';
import type { Violation } from '../../errors';
import type { Actor } from '../../permissions';
import type { DocumentChange } from '../change-set';
import type { DocumentReader } from '../document-reader';

export interface RuleContext {
  companyId: string;
  actor: Actor;
  changes: DocumentChange[];
  /** Reads the documents as they will be once `changes` are written. */
  resultingState: DocumentReader;
}

export type Rule = (context: RuleContext) => Promise<Violation | null>;

export interface EntityChange<E extends Entity> {
  baseRev: string | null;
  previous: DocumentOf<E> | null;
  next: DocumentOf<E>;
}

export function selectChanges<E extends Entity>(
  changes: DocumentChange[],
  entity: E,
): EntityChange<E>[] {
  return changes.filter((change): change is EntityChange<E> =>
    isEntity(change.next, entity),
  );
}

export function listDeletedIds(
  changes: DocumentChange[],
  entity: Entity,
): string[] {
  return changes
    .filter(({ next }) => next.entity === entity && next.deleted)
    .map(({ next }) => next.id);
}
