import {
  findSitePlan,
  listPricedSites,
  listSiteSources,
  type PricedSite,
  type SitePlan,
} from '../../database';
import { localApi } from '../../store';

export const {
  useFindSitePlanQuery,
  useHasSiteSourceQuery,
  useListPricedSitesQuery,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    findSitePlan: build.query<SitePlan | null, string[]>({
      query: (ids) => (reader) => findSitePlan(reader, ids),
      providesTags: ['geoObject'],
    }),
    hasSiteSource: build.query<boolean, string[]>({
      query: (ids) => async (reader) =>
        (await listSiteSources(reader, ids)).length > 0,
      providesTags: ['geoObject'],
    }),
    listPricedSites: build.query<PricedSite[], string[]>({
      query: (regionIds) => (reader) => listPricedSites(reader, regionIds),
      providesTags: ['geoObject', 'priceListItem'],
    }),
  }),
});
