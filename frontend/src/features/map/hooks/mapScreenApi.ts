import type { GeoObject } from '@standbook/domain';

import {
  getDocument,
  getSelectionTotals,
  hasObjects,
  type DatabaseReader,
  type SelectionTotals,
} from '../../../database';
import { localApi } from '../../../store';

interface SelectedObjects {
  totals: SelectionTotals | null;
  onlyObject: GeoObject | null;
}

async function getSelectedObjects(
  reader: DatabaseReader,
  ids: string[],
): Promise<SelectedObjects> {
  const totals = await getSelectionTotals(reader, ids);
  const onlyId = totals && ids.length === 1 ? ids[0] : undefined;
  return {
    totals,
    onlyObject: onlyId ? await getDocument(reader, 'geoObject', onlyId) : null,
  };
}

export const { useGetSelectedObjectsQuery, useHasObjectsQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      getSelectedObjects: build.query<SelectedObjects, string[]>({
        query: (ids) => (reader) => getSelectedObjects(reader, ids),
        providesTags: ['geoObject'],
      }),
      hasObjects: build.query<boolean, string>({
        query: (regionId) => (reader) => hasObjects(reader, regionId),
        providesTags: ['geoObject'],
      }),
    }),
  });
