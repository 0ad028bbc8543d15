import {
  getTablePage,
  getTableTotals,
  type TableCursor,
  type TableFilter,
  type TablePage,
  type TableQuery,
  type TableTotals,
} from '../../../database';
import { localApi, provideScopeTags } from '../../../store';

export const { useGetTablePagesInfiniteQuery, useGetTableTotalsQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      getTablePages: build.infiniteQuery<
        TablePage,
        TableQuery,
        TableCursor | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: ({ nextCursor }) => nextCursor,
        },
        query:
          ({ queryArg, pageParam }) =>
          (reader) =>
            getTablePage(reader, queryArg, pageParam),
        providesTags: provideScopeTags,
      }),
      getTableTotals: build.query<TableTotals, TableFilter>({
        query: (filter) => (reader) => getTableTotals(reader, filter),
        providesTags: provideScopeTags,
      }),
    }),
  });
