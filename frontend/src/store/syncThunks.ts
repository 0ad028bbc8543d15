import type { AppThunk } from './createAppStore';

// These do nothing without a session, because React runs effect cleanups after
// a sign-out has closed the user's database.

export function startSync(): AppThunk<void> {
  return (_dispatch, _getState, { user }) => user?.syncClient.start();
}

export function stopSync(): AppThunk<void> {
  return (_dispatch, _getState, { services, user }) => {
    user?.syncClient.stop().catch(services.crashReporter.reportError);
  };
}

export function requestSync(): AppThunk<void> {
  return (_dispatch, _getState, { user }) => void user?.syncClient.syncNow();
}
