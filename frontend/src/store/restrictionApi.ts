import { skipToken } from '@reduxjs/toolkit/query';
import { isEntity } from '@standbook/domain';

import { findRestrictions, getDocuments, type Restrictions } from '../database';
import { localApi } from './localApi';

const { useGetRestrictionsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getRestrictions: build.query<Restrictions, readonly string[]>({
      query: (ids) => async (reader) => {
        const documents = await getDocuments(reader, ids);
        return findRestrictions(
          reader,
          documents.filter((document) => isEntity(document, 'geoObject')),
        );
      },
      providesTags: ['geoObject'],
    }),
  }),
});

/** Follows edits of the objects and of the areas around them. Undefined while loading. */
export function useRestrictions(
  objectIds: readonly string[] | null,
): Restrictions | undefined {
  return useGetRestrictionsQuery(objectIds ?? skipToken).currentData;
}
