import { listTableIds, type ObjectScope } from '../../../database';
import { localApi } from '../../../store';

export const { useListRegionObjectIdsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    /** The active and the archived objects of `scope`. */
    listRegionObjectIds: build.query<string[], ObjectScope>({
      query: (scope) => async (reader) => {
        const listIds = (status: ObjectScope['status']): Promise<string[]> =>
          listTableIds(reader, { scope: { ...scope, status }, searchText: '' });
        return [...(await listIds('active')), ...(await listIds('archived'))];
      },
      providesTags: ['geoObject'],
    }),
  }),
});
