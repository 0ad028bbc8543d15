import type { AnyDocument, DocumentDraft } from '../documents';

/** One user action. Its documents are valid or rejected together. */
export interface ChangeSet {
  /** Becomes the `rev` of each document. */
  id: string;
  /** The edit time, which decides conflicts. */
  editedAt: string;
  changes: {
    /** The writer's current revision of the document; null for a new one. */
    baseRev: string | null;
    document: DocumentDraft;
  }[];
}

export interface DocumentChange {
  baseRev: string | null;
  previous: AnyDocument | null;
  next: AnyDocument;
}
