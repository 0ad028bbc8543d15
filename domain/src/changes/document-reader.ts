import type { AnyDocument, DocumentOf, Entity, GeoObject } from '../documents';
import type { Bounds } from '../geometry';
import type { ObjectType } from '../vocabulary';

export interface ObjectQuery {
  regionId: string;
  type: ObjectType;
  /** Matches objects whose bounding box intersects these bounds. */
  bounds: Bounds;
}

/**
 * The rules' view of one company's current documents: SQLite on the device,
 * MySQL on the server. Only `getDocuments` returns deleted documents.
 */
export interface DocumentReader {
  getDocuments(ids: string[]): Promise<AnyDocument[]>;
  /** For company-scoped entities, which are few. */
  listByEntity<E extends Entity>(entity: E): Promise<DocumentOf<E>[]>;
  /** Matches the field that `OWNER_FIELD_BY_ENTITY` names. */
  listByOwner<E extends Entity>(
    entity: E,
    ownerIds: string[],
  ): Promise<DocumentOf<E>[]>;
  listObjects(query: ObjectQuery): Promise<GeoObject[]>;
  hasObjects(regionId: string): Promise<boolean>;
}
