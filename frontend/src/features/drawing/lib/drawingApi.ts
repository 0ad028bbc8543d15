import type { ObjectType } from '@standbook/domain';

import { localApi } from '../../../store';
import {
  checkPlacement,
  countObjectsByType,
  type PlacedObject,
  type Placement,
} from './placement';

export const drawingApi = localApi.injectEndpoints({
  endpoints: (build) => ({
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
