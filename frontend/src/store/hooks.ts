import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { ApiClient } from '../api';
import type { LocalDatabase } from '../database';
import type { SyncClient } from '../sync';
import type { AppDispatch } from './createAppStore';
import type { RootState } from './rootReducer';
import { getApiClient } from './sessionThunks';
import { getUserResources, type UserResources } from './storeContext';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Read once, because a screen can render again while a sign-out unmounts it. */
function useUserResources(): UserResources {
  const dispatch = useAppDispatch();
  const [user] = useState(() =>
    dispatch((_dispatch, _getState, context) => getUserResources(context)),
  );
  return user;
}

/** For calls that need a connection. Documents come from the database instead. */
export function useApiClient(): ApiClient {
  const dispatch = useAppDispatch();
  const [api] = useState(() =>
    dispatch((_dispatch, _getState, context) => getApiClient(context)),
  );
  return api;
}

export function useSyncClient(): SyncClient {
  return useUserResources().syncClient;
}

/** For one-off reads in event handlers. Rendered data comes from `localApi`. */
export function useDatabase(): Pick<LocalDatabase, 'read'> {
  return useUserResources().database;
}
