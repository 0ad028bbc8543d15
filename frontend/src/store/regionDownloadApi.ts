import { listRegionDownloads, type RegionDownload } from '../sync';
import { localApi } from './localApi';

export const { useListRegionDownloadsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listRegionDownloads: build.query<RegionDownload[], void>({
      query: () => (reader) => listRegionDownloads(reader),
      providesTags: ['syncState', 'region'],
    }),
  }),
});
