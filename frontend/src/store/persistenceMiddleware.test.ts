import { createSqlJsDriver } from '../database/testing';
import type { Services } from '../platform';
import { type AppStore, createAppStore } from './createAppStore';
import { preferencesChanged } from './preferencesSlice';
import { slicesRestored } from './rootReducer';
import { sessionEnded, sessionUpdated } from './sessionSlice';
import { DEVICE_SCOPE } from './StateStorage';
import { workspaceSelected } from './workspaceSlice';

const WORKSPACE = {
  companyId: 'eichgrund',
  operationId: 'upland',
  regionId: 'north',
};

function createSignedInStore(): AppStore {
  const services: Partial<Services> = {
    sqlite: createSqlJsDriver(),
    crashReporter: { reportError: jest.fn() },
  };
  const store = createAppStore(services as Services);
  store.dispatch(
    sessionUpdated({ userId: 'anna', email: 'anna@example.com', name: 'Anna' }),
  );
  return store;
}

function readSavedSlices(store: AppStore, scope: string): Promise<object> {
  return store.dispatch((_dispatch, _getState, { stateStorage }) =>
    stateStorage.readScope(scope),
  );
}

describe('state persistence', () => {
  it('saves a user slice for that user only', async () => {
    const store = createSignedInStore();

    store.dispatch(workspaceSelected(WORKSPACE));

    expect(await readSavedSlices(store, 'anna')).toEqual({
      workspace: WORKSPACE,
    });
    expect(await readSavedSlices(store, DEVICE_SCOPE)).toEqual({});
  });

  it('clears a user slice from memory but not from disk when the session ends', async () => {
    const store = createSignedInStore();
    store.dispatch(workspaceSelected(WORKSPACE));

    store.dispatch(sessionEnded());

    expect(store.getState().workspace.regionId).toBeNull();
    expect(await readSavedSlices(store, 'anna')).toEqual({
      workspace: WORKSPACE,
    });
  });

  it('keeps the preferences after a sign-out', () => {
    const store = createSignedInStore();
    store.dispatch(preferencesChanged({ language: 'de' }));

    store.dispatch(sessionEnded());

    expect(store.getState().preferences.language).toBe('de');
  });

  it('gives a field that the saved slice lacks its initial value', () => {
    const store = createSignedInStore();

    store.dispatch(slicesRestored({ preferences: { language: 'de' } }));

    expect(store.getState().preferences).toEqual({
      language: 'de',
      theme: 'system',
    });
  });
});
