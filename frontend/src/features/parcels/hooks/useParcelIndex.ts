import type { Region } from '@standbook/domain';
import {
  listParcelIdentifiers,
  type IdentifiedParcel,
} from '../../../database';
import {
  localApi,
  useListRegionDownloadsQuery,
  useWorkspace,
} from '../../../store';

const { useListParcelIdentifiersQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listParcelIdentifiers: build.query<IdentifiedParcel[], string[]>({
      query: (regionIds) => (reader) =>
        listParcelIdentifiers(reader, regionIds),
      providesTags: ['geoObject'],
    }),
  }),
});

interface ParcelIndex {
  /** The current company's parcels on this device; undefined while loading. */
  parcels: IdentifiedParcel[] | undefined;
  /** The company's regions whose download has not completed. */
  missingRegions: Region[];
  isError: boolean;
  refetch: () => unknown;
}

export function useParcelIndex(): ParcelIndex {
  const { company, organisation } = useWorkspace();
  const regionIds = organisation.regions
    .filter(({ companyId }) => companyId === company?.id)
    .map(({ id }) => id);
  const { currentData, isError, refetch } =
    useListParcelIdentifiersQuery(regionIds);
  const { data: downloads = [] } = useListRegionDownloadsQuery();

  return {
    parcels: currentData,
    missingRegions: downloads
      .filter(
        ({ region, state }) =>
          state !== 'downloaded' && regionIds.includes(region.id),
      )
      .map(({ region }) => region),
    isError,
    refetch,
  };
}
