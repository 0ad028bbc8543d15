import type { GeoObjectContent } from '../documents';

const OWN_FIELD_KEYS = [
  'name',
  'activeForest',
  'geometry',
  'parentId',
  'archived',
  'deleted',
] as const;

/** The editable properties of an object and its attributes, in one flat record. */
export type ObjectFields = Record<string, unknown>;

export function getObjectFields(object: GeoObjectContent): ObjectFields {
  return {
    ...Object.fromEntries(OWN_FIELD_KEYS.map((key) => [key, object[key]])),
    ...object.attrs,
  };
}

export function listChangedFieldKeys(
  before: ObjectFields,
  after: ObjectFields,
): string[] {
  return Object.keys({ ...after, ...before }).filter(
    (key) => JSON.stringify(before[key]) !== JSON.stringify(after[key]),
  );
}

/** Lists the keys of `changes` that somebody else set to a different value since `base`. */
export function listConflictingFieldKeys(
  changes: ObjectFields,
  base: GeoObjectContent,
  current: GeoObjectContent,
): string[] {
  const currentFields = getObjectFields(current);
  const differingKeys = listChangedFieldKeys(currentFields, changes);
  return listChangedFieldKeys(getObjectFields(base), currentFields).filter(
    (key) => key in changes && differingKeys.includes(key),
  );
}

/** Keeps every field that `changes` omits. An undefined value removes the attribute. */
export function applyFieldChanges<Content extends GeoObjectContent>(
  object: Content,
  changes: ObjectFields,
): Content {
  const entries = Object.entries({
    ...getObjectFields(object),
    ...changes,
  }).filter(([, value]) => value !== undefined);
  const isOwnField = ([key]: [string, unknown]): boolean =>
    OWN_FIELD_KEYS.some((ownKey) => ownKey === key);
  return {
    ...object,
    ...Object.fromEntries(entries.filter(isOwnField)),
    attrs: Object.fromEntries(entries.filter((entry) => !isOwnField(entry))),
  };
}
