import { skipToken } from '@reduxjs/toolkit/query';
import { isEntity } from '@standbook/domain';

import {
  findRestrictions,
  getDocuments,
  listRestrictedObjects,
  type PlannedArea,
  type Restrictions,
} from '../database';
import { localApi } from './localApi';

const restrictionApi = localApi.injectEndpoints({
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
    listRestrictedNames: build.query<string[], PlannedArea>({
      query: (area) => async (reader) =>
        (await listRestrictedObjects(reader, area)).map(({ name }) => name),
      providesTags: ['geoObject'],
    }),
  }),
});

export const { useListRestrictedNamesQuery } = restrictionApi;

/** Follows edits of the objects and of the areas around them. Undefined while loading. */
export function useRestrictions(
  objectIds: readonly string[] | null,
): Restrictions | undefined {
  return restrictionApi.useGetRestrictionsQuery(objectIds ?? skipToken)
    .currentData;
}
