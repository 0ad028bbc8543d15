import { compareNames, createSearchKey } from '../objects';
import {
  createDistrictKey,
  createParcelNumberKey,
  createSectionKey,
  parseCadastralKey,
  type ParcelIdentifier,
} from './parcel-identifier';

export interface ParcelQuery {
  /** A district's name or code, or a cadastral key. */
  district: string;
  /** A parcel number or a cadastral key. */
  number: string;
  /** Undefined matches any section; '' matches parcels without one. */
  section?: string;
  /** Undefined matches any code; '' matches parcels without one. */
  districtCode?: string;
}

export type AmbiguousParcelField = 'districtCode' | 'section';

export type ParcelSearchResult<T> =
  | { kind: 'notFound' }
  /** Several parcels only when their complete identifiers are equal. */
  | { kind: 'found'; parcels: T[] }
  | { kind: 'ambiguous'; field: AmbiguousParcelField; values: string[] };

const KEY_FACTORIES = {
  districtCode: createDistrictKey,
  section: createSectionKey,
} satisfies Record<AmbiguousParcelField, (text?: string) => string>;

const AMBIGUOUS_FIELDS: AmbiguousParcelField[] = ['districtCode', 'section'];

function expandCadastralKey(query: ParcelQuery): ParcelQuery {
  const parts =
    parseCadastralKey(query.number) ?? parseCadastralKey(query.district);
  return parts ? { ...parts, district: parts.districtCode } : query;
}

function createMatcher(
  query: ParcelQuery,
): (identifier: ParcelIdentifier) => boolean {
  const districtKey = createDistrictKey(query.district);
  const numberKey = createParcelNumberKey(query.number);
  if (!districtKey || !numberKey) {
    return () => false;
  }
  return (identifier) =>
    createParcelNumberKey(identifier.number) === numberKey &&
    [identifier.district, identifier.districtCode].some(
      (district) => createDistrictKey(district) === districtKey,
    ) &&
    AMBIGUOUS_FIELDS.every(
      (field) =>
        query[field] === undefined ||
        KEY_FACTORIES[field](identifier[field]) ===
          KEY_FACTORIES[field](query[field]),
    );
}

/** Compares parsed parts for equality, and never chooses between districts or sections. */
export function searchParcels<T extends { attrs: ParcelIdentifier }>(
  parcels: readonly T[],
  query: ParcelQuery,
): ParcelSearchResult<T> {
  const isMatch = createMatcher(expandCadastralKey(query));
  const matches = parcels.filter(({ attrs }) => isMatch(attrs));
  if (matches.length === 0) {
    return { kind: 'notFound' };
  }
  for (const field of AMBIGUOUS_FIELDS) {
    const values = new Set(
      matches.map(({ attrs }) => KEY_FACTORIES[field](attrs[field])),
    );
    if (values.size > 1) {
      return {
        kind: 'ambiguous',
        field,
        values: [...values].sort(compareNames),
      };
    }
  }
  return { kind: 'found', parcels: matches };
}

/** Lists the distinct district names that contain `text`, ignoring accents. */
export function suggestDistricts(
  parcels: readonly { attrs: ParcelIdentifier }[],
  text: string,
): string[] {
  const names = new Set(parcels.flatMap(({ attrs }) => attrs.district || []));
  const namesByKey = new Map(
    [...names].map((name) => [createDistrictKey(name), name]),
  );
  const searchKey = createSearchKey(text);
  return [...namesByKey.values()]
    .sort(compareNames)
    .filter((name) => createSearchKey(name).includes(searchKey));
}
