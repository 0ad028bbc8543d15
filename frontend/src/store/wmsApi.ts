import { skipToken } from '@reduxjs/toolkit/query';

import {
  fetchCapabilities,
  fetchImage,
  WmsError,
  type WmsAddress,
  type WmsCapabilities,
  type WmsProblem,
} from '../wms';
import { useAppSelector } from './hooks';
import { localApi } from './localApi';
import { selectIsOffline } from './syncSlice';

const CACHE_DURATION_S = 120;

async function runWmsRequest<Data>(
  request: Promise<Data>,
): Promise<{ data: Data } | { error: WmsError }> {
  try {
    return { data: await request };
  } catch (error) {
    if (error instanceof WmsError) return { error };
    throw error;
  }
}

const { useGetWmsCapabilitiesQuery, useGetWmsImageQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      getWmsCapabilities: build.query<WmsCapabilities, WmsAddress>({
        queryFn: (address) => runWmsRequest(fetchCapabilities(address)),
        keepUnusedDataFor: CACHE_DURATION_S,
      }),
      getWmsImage: build.query<string, string>({
        queryFn: (url) => runWmsRequest(fetchImage(url)),
      }),
    }),
  });

export interface WmsResult<Data> {
  data: Data | undefined;
  problem: WmsProblem | null;
  isLoading: boolean;
  retry: () => void;
}

function toWmsResult<Data>(
  query: {
    currentData?: Data;
    error?: unknown;
    isError: boolean;
    isFetching: boolean;
    isUninitialized: boolean;
    refetch: () => unknown;
  },
  isWaitingForConnection: boolean,
): WmsResult<Data> {
  function getProblem(): WmsProblem | null {
    if (isWaitingForConnection) return { kind: 'offline' };
    if (!query.isError || query.isFetching) return null;
    return query.error instanceof WmsError
      ? query.error.problem
      : { kind: 'invalidResponse' };
  }
  return {
    data: query.currentData,
    problem: getProblem(),
    isLoading: query.isFetching,
    retry() {
      if (!query.isUninitialized) query.refetch();
    },
  };
}

/** Requests nothing while offline or while `address` is null, and again on reconnecting. */
export function useWmsCapabilities(
  address: WmsAddress | null,
): WmsResult<WmsCapabilities> {
  const isOffline = useAppSelector(selectIsOffline);
  const query = useGetWmsCapabilitiesQuery(
    address && !isOffline
      ? { url: address.url, version: address.version }
      : skipToken,
  );
  return toWmsResult(query, isOffline && address !== null);
}

/** `data` is a data URI. Requests like `useWmsCapabilities`. */
export function useWmsImage(url: string | null): WmsResult<string> {
  const isOffline = useAppSelector(selectIsOffline);
  const query = useGetWmsImageQuery(url && !isOffline ? url : skipToken);
  return toWmsResult(query, isOffline && url !== null);
}
