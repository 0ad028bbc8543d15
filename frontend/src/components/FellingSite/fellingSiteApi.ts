import type { Language, SitePlan, UnpricedAssortment } from '@standbook/domain';
import {
  findSitePlan,
  hasSiteSource,
  listPricedSites,
  listSiteAssortments,
  type PricedSite,
} from '../../database';
import { localApi } from '../../store';

export const {
  useFindSitePlanQuery,
  useHasSiteSourceQuery,
  useListPricedSitesQuery,
  useListSiteAssortmentsQuery,
} = localApi.injectEndpoints({
  endpoints: (build) => ({
    findSitePlan: build.query<SitePlan | null, string[]>({
      query: (ids) => (reader) => findSitePlan(reader, ids),
      providesTags: ['geoObject'],
    }),
    hasSiteSource: build.query<boolean, string[]>({
      query: (ids) => (reader) => hasSiteSource(reader, ids),
      providesTags: ['geoObject'],
    }),
    listSiteAssortments: build.query<
      UnpricedAssortment[],
      { siteId: string; language: Language }
    >({
      query:
        ({ siteId, language }) =>
        (reader) =>
          listSiteAssortments(reader, siteId, language),
      providesTags: ['geoObject'],
    }),
    listPricedSites: build.query<PricedSite[], string[]>({
      query: (regionIds) => (reader) => listPricedSites(reader, regionIds),
      providesTags: ['geoObject', 'priceListItem'],
    }),
  }),
});
