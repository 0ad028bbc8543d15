import type { Middleware } from '@reduxjs/toolkit';

import { DEVICE_SLICES, USER_SLICES } from './persistedSlices';
import { type RootState, type SliceName, slicesRestored } from './rootReducer';
import { DEVICE_SCOPE } from './StateStorage';
import type { StoreContext } from './storeContext';

/** Saves each persisted slice that an action changed. */
export function createPersistenceMiddleware({
  services,
  stateStorage,
}: StoreContext): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    if (slicesRestored.match(action)) {
      return result;
    }
    const state = store.getState();
    const saveChangedSlices = (scope: string, names: SliceName[]): void => {
      for (const name of names) {
        if (state[name] !== previousState[name]) {
          stateStorage
            .writeValue(scope, name, state[name])
            .catch(services.crashReporter.reportError);
        }
      }
    };
    saveChangedSlices(DEVICE_SCOPE, DEVICE_SLICES);
    // The reset at the end of a session must not overwrite the user's drafts.
    if (state.session.current) {
      saveChangedSlices(state.session.current.userId, USER_SLICES);
    }
    return result;
  };
}
