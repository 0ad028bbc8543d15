import { DomainError } from '@standbook/domain';

import {
  type ApiClient,
  createApiClient,
  type LoginRequest,
  NetworkError,
  type NewSession,
  type RegisterRequest,
} from '../api';
import type { AppThunk } from './createAppStore';
import { slicesRestored } from './rootReducer';
import { loadSession, saveSession } from './savedSession';
import {
  closeUserResources,
  endSession,
  enqueueTransition,
  openSession,
} from './sessionLifecycle';
import { sessionUpdated } from './sessionSlice';
import { DEVICE_SCOPE } from './StateStorage';
import type { StoreContext } from './storeContext';

/** Sends the current session's token, if there is a session. */
export function getApiClient({ services, user }: StoreContext): ApiClient {
  return (
    user?.api ??
    createApiClient({
      baseUrl: services.apiUrl,
      getToken: () => null,
      onSessionRefused: () => {},
    })
  );
}

/** Loads the device's preferences and the last session, without the network. */
export function restoreState(): AppThunk {
  return enqueueTransition(async (dispatch, _getState, context) => {
    dispatch(
      slicesRestored(await context.stateStorage.readScope(DEVICE_SCOPE)),
    );
    const savedSession = await loadSession(context);
    if (savedSession && !context.user) {
      await dispatch(openSession(savedSession));
    }
  });
}

/** Closes the databases and keeps the session for `restoreState`. */
export function closeStore(): AppThunk {
  return enqueueTransition(async (_dispatch, _getState, context) => {
    const { user } = context;
    context.user = null;
    if (user) {
      await closeUserResources(user);
    }
    await context.stateStorage.close();
  });
}

/** Accepts the response of any route that issues a token. */
export function startSession({
  token,
  user,
}: Pick<NewSession, 'token' | 'user'>): AppThunk {
  const session = { userId: user.id, email: user.email, name: user.name };
  return enqueueTransition(async (dispatch, _getState, context) => {
    if (context.user?.userId !== user.id) {
      await dispatch(endSession('signedOut'));
    }
    await saveSession(context, { ...session, token });
    if (context.user) {
      context.user.credentials.token = token;
      dispatch(sessionUpdated(session));
    } else {
      await dispatch(openSession({ ...session, token }));
    }
  });
}

export function signIn(request: LoginRequest): AppThunk {
  return async (dispatch, _getState, context) =>
    dispatch(startSession(await getApiClient(context).auth.login(request)));
}

export function registerAccount(request: RegisterRequest): AppThunk {
  return async (dispatch, _getState, context) =>
    dispatch(startSession(await getApiClient(context).auth.register(request)));
}

/** A token that cannot be revoked now is forgotten, and expires on the server. */
async function revokeToken(api: ApiClient): Promise<void> {
  try {
    await api.auth.logout();
  } catch (error) {
    if (!(error instanceof NetworkError || error instanceof DomainError)) {
      throw error;
    }
  }
}

/** Does not wait for the server, so it works offline. */
export function signOut(): AppThunk {
  return enqueueTransition(async (dispatch, _getState, { services, user }) => {
    if (user) {
      revokeToken(user.api).catch(services.crashReporter.reportError);
      await dispatch(endSession('signedOut'));
    }
  });
}
