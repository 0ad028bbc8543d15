import type { Bounds, GeoObject } from '@standbook/domain';

import {
  createMapContentLoader,
  listObjectsInBounds,
  searchObjects,
  type MapContent,
  type MapContentRequest,
  type ObjectScope,
} from '../database';
import { localApi, provideScopeTags } from './localApi';

const loadMapContent = createMapContentLoader();

export const {
  useGetMapContentQuery,
  useListObjectsInBoundsQuery,
  useSearchObjectsQuery,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    getMapContent: build.query<MapContent, MapContentRequest>({
      query: (request) => (reader) => loadMapContent(reader, request),
      providesTags: provideScopeTags,
      // The loader already reuses unchanged objects, without comparing vertices.
      structuralSharing: false,
    }),
    searchObjects: build.query<
      GeoObject[],
      { scope: ObjectScope; text: string }
    >({
      query:
        ({ scope, text }) =>
        (reader) =>
          searchObjects(reader, scope, text),
      providesTags: provideScopeTags,
    }),
    listObjectsInBounds: build.query<
      GeoObject[],
      { scope: ObjectScope; bounds: Bounds; limit: number }
    >({
      query:
        ({ scope, bounds, limit }) =>
        (reader) =>
          listObjectsInBounds(reader, scope, bounds, limit),
      providesTags: provideScopeTags,
    }),
  }),
});
