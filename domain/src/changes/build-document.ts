import {
  isEntity,
  type AnyDocument,
  type DerivedObjectFields,
  type DocumentContent,
  type DocumentMetadata,
  type GeoObjectContent,
} from '../documents';
import { DomainError } from '../errors';
import {
  getBounds,
  getGeometryKind,
  measureGeometryInDetail,
  validateGeometry,
} from '../geometry';
import {
  createSearchKey,
  createSortKey,
  GEOMETRY_KINDS_BY_TYPE,
} from '../objects';

type GeometryFields = Omit<DerivedObjectFields, 'searchKey' | 'sortKey'>;

function deriveGeometryFields(
  { id, type, geometry }: GeoObjectContent,
  previous: AnyDocument | null,
): GeometryFields {
  // Validating and measuring a large outline takes seconds on a phone.
  if (
    isEntity(previous, 'geoObject') &&
    JSON.stringify(previous.geometry) === JSON.stringify(geometry)
  ) {
    const { areaHa, areaM2, perimeterM, bounds } = previous;
    return { areaHa, areaM2, perimeterM, bounds };
  }
  const errorCode = GEOMETRY_KINDS_BY_TYPE[type].includes(
    getGeometryKind(geometry),
  )
    ? validateGeometry(geometry)
    : 'GEOMETRY_KIND_MISMATCH';
  if (errorCode) {
    throw new DomainError(errorCode, { documentId: id });
  }
  return { ...measureGeometryInDetail(geometry), bounds: getBounds(geometry) };
}

/** Adds `metadata` and the derived fields. Throws for an invalid geometry. */
export function buildDocument(
  content: DocumentContent,
  metadata: DocumentMetadata,
  previous: AnyDocument | null = null,
): AnyDocument {
  if (content.entity !== 'geoObject') {
    return { ...content, ...metadata };
  }
  const derivedFields = Object.assign(deriveGeometryFields(content, previous), {
    activeForest:
      content.type === 'stand' ||
      (content.type === 'otherArea' && content.activeForest),
    searchKey: createSearchKey(content.name),
    sortKey: createSortKey(content.name),
  });
  // Several spreads in one literal take over four times as long.
  return Object.assign({}, content, metadata, derivedFields);
}
