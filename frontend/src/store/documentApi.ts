import { skipToken } from '@reduxjs/toolkit/query';
import type { AnyDocument, DocumentOf, Entity } from '@standbook/domain';

import { type DocumentFilter, getDocument, listDocuments } from '../database';
import { localApi } from './localApi';

const { useGetDocumentQuery, useListDocumentsQuery } = localApi.injectEndpoints(
  {
    endpoints: (build) => ({
      getDocument: build.query<
        AnyDocument | null,
        { entity: Entity; id: string }
      >({
        query:
          ({ entity, id }) =>
          (reader) =>
            getDocument(reader, entity, id),
        providesTags: (_result, _error, { entity }) => [entity],
      }),
      listDocuments: build.query<
        AnyDocument[],
        { entity: Entity; filter: DocumentFilter }
      >({
        query:
          ({ entity, filter }) =>
          (reader) =>
            listDocuments(reader, entity, filter),
        providesTags: (_result, _error, { entity }) => [entity],
      }),
    }),
  },
);

export interface QueryResult<Data> {
  /** Undefined until the first result for the current arguments. */
  data: Data | undefined;
  isLoading: boolean;
  isError: boolean;
  refetch: () => unknown;
}

function toQueryResult<Data>(query: {
  currentData?: unknown;
  isFetching: boolean;
  isError: boolean;
  refetch: () => unknown;
}): QueryResult<Data> {
  return {
    data: query.currentData as Data | undefined,
    isLoading: query.isFetching && query.currentData === undefined,
    isError: query.isError,
    refetch: query.refetch,
  };
}

/** `data` is null for an unknown id, and may be a deleted document. */
export function useDocument<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): QueryResult<DocumentOf<E> | null> {
  return toQueryResult(useGetDocumentQuery(id ? { entity, id } : skipToken));
}

/** Loads every match, so page or bound a region's objects with a query of their own. */
export function useDocuments<E extends Entity>(
  entity: E,
  filter: DocumentFilter | null,
): QueryResult<DocumentOf<E>[]> {
  return toQueryResult(
    useListDocumentsQuery(filter ? { entity, filter } : skipToken),
  );
}
