import type { Bounds, GeoObject } from '@standbook/domain';

import {
  createMapContentLoader,
  listObjectsInBounds,
  type MapContent,
  type MapContentRequest,
  type ObjectScope,
} from '../database';
import { localApi, provideScopeTags } from './localApi';

const loadMapContent = createMapContentLoader();

export const { useGetMapContentQuery, useListObjectsInBoundsQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      getMapContent: build.query<MapContent, MapContentRequest>({
        query: (request) => (reader) => loadMapContent(reader, request),
        providesTags: provideScopeTags,
        // The loader already reuses unchanged objects, without comparing vertices.
        structuralSharing: false,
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
