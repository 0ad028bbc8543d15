import type { GeoObject, ObjectType } from '@standbook/domain';

import { localApi } from '../../../store';
import {
  checkPlacement,
  countObjectsByType,
  listNeighbours,
  type NeighbourQuery,
  type PlacedObject,
  type Placement,
} from './placement';

export const drawingApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listNeighbours: build.query<GeoObject[], NeighbourQuery>({
      query: (query) => (reader) => listNeighbours(reader, query),
    }),
    countObjectsByType: build.query<
      Partial<Record<ObjectType, number>>,
      string
    >({
      query: (regionId) => (reader) => countObjectsByType(reader, regionId),
      providesTags: ['geoObject'],
    }),
    checkPlacement: build.query<Placement, PlacedObject>({
      query: (object) => (reader) => checkPlacement(reader, object),
      providesTags: ['geoObject'],
    }),
  }),
});
