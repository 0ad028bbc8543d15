import {
  getOwnerId,
  isEntity,
  type AnyDocument,
  type DocumentOf,
  type Entity,
} from '../documents';
import { doBoundsIntersect } from '../geometry';
import type { DocumentReader } from './document-reader';

export function createMemoryReader(documents: AnyDocument[]): DocumentReader {
  function listExisting<E extends Entity>(entity: E): DocumentOf<E>[] {
    return documents
      .filter((document) => !document.deleted)
      .filter((document) => isEntity(document, entity));
  }

  return {
    getDocuments: (ids) => {
      const idSet = new Set(ids);
      return Promise.resolve(documents.filter(({ id }) => idSet.has(id)));
    },
    listByEntity: (entity) => Promise.resolve(listExisting(entity)),
    listByOwner: (entity, ownerIds) => {
      const ownerIdSet = new Set<string | null>(ownerIds);
      return Promise.resolve(
        listExisting(entity).filter((document) =>
          ownerIdSet.has(getOwnerId(document)),
        ),
      );
    },
    listObjects: ({ regionId, type, bounds }) =>
      Promise.resolve(
        listExisting('geoObject').filter(
          (object) =>
            object.regionId === regionId &&
            object.type === type &&
            doBoundsIntersect(object.bounds, bounds),
        ),
      ),
    hasObjects: (regionId) =>
      Promise.resolve(
        listExisting('geoObject').some(
          (object) => object.regionId === regionId,
        ),
      ),
  };
}

/** Returns a reader of the state that results from writing `documents`. */
export function overlayReader(
  storedReader: DocumentReader,
  documents: AnyDocument[],
): DocumentReader {
  const changedReader = createMemoryReader(documents);
  const changedIds = new Set(documents.map(({ id }) => id));

  async function readBoth<T extends AnyDocument>(
    read: (reader: DocumentReader) => Promise<T[]>,
  ): Promise<T[]> {
    const storedDocuments = await read(storedReader);
    return [
      ...storedDocuments.filter(({ id }) => !changedIds.has(id)),
      ...(await read(changedReader)),
    ];
  }

  return {
    getDocuments: (ids) => readBoth((reader) => reader.getDocuments(ids)),
    listByEntity: (entity) => readBoth((reader) => reader.listByEntity(entity)),
    listByOwner: (entity, ownerIds) =>
      readBoth((reader) => reader.listByOwner(entity, ownerIds)),
    listObjects: (query) => readBoth((reader) => reader.listObjects(query)),
    hasObjects: async (regionId) =>
      (await changedReader.hasObjects(regionId)) ||
      storedReader.hasObjects(regionId),
  };
}

export async function getDocumentsById(
  reader: DocumentReader,
  ids: string[],
): Promise<Map<string, AnyDocument>> {
  const documents =
    ids.length > 0 ? await reader.getDocuments([...new Set(ids)]) : [];
  return new Map(documents.map((document) => [document.id, document]));
}
