import type { AnyDocument, DocumentDraft } from '@standbook/domain';

/** Computes a draft from the current document, inside the commit's transaction. */
export interface DocumentUpdate {
  id: string;
  update: (current: AnyDocument) => DocumentDraft;
}

export type DocumentEdit = DocumentDraft | DocumentUpdate;

type Fields = Record<string, unknown>;

const ATTRIBUTE_PREFIX = 'attrs.';

/** Lists each attribute of an object as a field of its own, `attrs.<name>`. */
function flattenFields({ attrs = {}, ...fields }: Fields): Fields {
  const attributeEntries = Object.entries(attrs as Fields).map(
    ([name, value]): [string, unknown] => [ATTRIBUTE_PREFIX + name, value],
  );
  return { ...fields, ...Object.fromEntries(attributeEntries) };
}

/** Returns paths such as `name` and `attrs.notes`. */
export function listChangedFields(before: Fields, after: Fields): string[] {
  const beforeFields = flattenFields(before);
  const afterFields = flattenFields(after);
  return Object.keys({ ...beforeFields, ...afterFields }).filter(
    (path) =>
      JSON.stringify(beforeFields[path]) !== JSON.stringify(afterFields[path]),
  );
}

function copyFields(target: Fields, source: Fields, paths: string[]): Fields {
  const sourceFields = flattenFields(source);
  const result = { ...target };
  for (const path of paths) {
    if (path.startsWith(ATTRIBUTE_PREFIX)) {
      result.attrs = {
        ...(result.attrs as Fields),
        [path.slice(ATTRIBUTE_PREFIX.length)]: sourceFields[path],
      };
    } else {
      result[path] = sourceFields[path];
    }
  }
  return result;
}

/**
 * Writes only the fields in which `edited` differs from `original`, the
 * document that the form was opened with.
 */
export function createFieldUpdate(
  original: AnyDocument,
  edited: DocumentDraft,
): DocumentUpdate {
  const paths = listChangedFields(original, { ...original, ...edited });
  return {
    id: original.id,
    update: (current) => copyFields(current, edited, paths) as DocumentDraft,
  };
}

/** Lists the edited fields that `current` has meanwhile set to another value. */
export function listConflictingFields(
  original: AnyDocument,
  edited: DocumentDraft,
  current: AnyDocument,
): string[] {
  const completeDraft = { ...original, ...edited };
  const changedMeanwhile = listChangedFields(original, current);
  const differingNow = listChangedFields(current, completeDraft);
  return listChangedFields(original, completeDraft).filter(
    (path) => changedMeanwhile.includes(path) && differingNow.includes(path),
  );
}
