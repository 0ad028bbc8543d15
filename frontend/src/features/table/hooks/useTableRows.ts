import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import type { TableQuery, TableRow, TableTotals } from '../../../database';
import {
  useGetTablePagesInfiniteQuery,
  useGetTableTotalsQuery,
} from '../lib/tableApi';

interface TableRows {
  /** The previous result stays until the next one has loaded. */
  rows: TableRow[] | undefined;
  totals: TableTotals | undefined;
  isError: boolean;
  refetch: () => unknown;
  loadNextPage: () => void;
}

export function useTableRows(query: TableQuery): TableRows {
  const isFocused = useIsFocused();
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useGetTablePagesInfiniteQuery(query);
  // Totals read the whole region, so they are not refreshed while another screen is in front.
  const { data: totals } = useGetTableTotalsQuery(
    { scope: query.scope, searchText: query.searchText },
    { skip: !isFocused },
  );
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);
  const [exhaustedRowCount, setExhaustedRowCount] = useState<number>();

  // The list reports its end only once, and a request during a refresh would be dropped.
  const isNextPageDue =
    hasNextPage &&
    !isFetching &&
    !isError &&
    exhaustedRowCount === rows?.length;
  useEffect(() => {
    if (isNextPageDue) void fetchNextPage();
  }, [isNextPageDue, fetchNextPage]);

  return {
    rows,
    totals,
    isError,
    refetch,
    loadNextPage: () => {
      setExhaustedRowCount(rows?.length);
    },
  };
}
