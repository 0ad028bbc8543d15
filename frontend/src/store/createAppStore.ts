import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../platform';
import { localApi } from './localApi';
import { createPersistenceMiddleware } from './persistenceMiddleware';
import { rootReducer, type RootState } from './rootReducer';
import { StateStorage } from './StateStorage';
import type { StoreContext } from './storeContext';

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;

export function createAppStore(services: Services): AppStore {
  const context: StoreContext = {
    services,
    stateStorage: new StateStorage(services.sqlite),
    user: null,
    sessionTransition: Promise.resolve(),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks would visit every vertex on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware, createPersistenceMiddleware(context)),
  });
}
