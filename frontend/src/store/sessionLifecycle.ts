import { createApiClient } from '../api';
import {
  type DatabaseReader,
  getDatabaseName,
  openLocalDatabase,
} from '../database';
import { createSyncClient, listPendingItems, listRejectedItems } from '../sync';
import { connectUser } from './connectUser';
import type { AppThunk } from './createAppStore';
import { localApi } from './localApi';
import { slicesRestored } from './rootReducer';
import { deleteSession, type SavedSession } from './savedSession';
import { selectDraftCount } from './selectDraftCount';
import { sessionEnded, sessionExpired, sessionUpdated } from './sessionSlice';
import type { StoreContext, UserResources } from './storeContext';
import { openWorkspace } from './workspaceThunks';

type SessionEndReason = 'signedOut' | 'accountDeleted';

/** Runs `transition` after all earlier ones, so that sessions never overlap. */
export function enqueueTransition(transition: AppThunk): AppThunk {
  return (dispatch, _getState, context) => {
    const result = context.sessionTransition.then(() => dispatch(transition));
    context.sessionTransition = Promise.allSettled([result]);
    return result;
  };
}

/** Leaves the user's resources open, for `startSession` to give them a new token. */
function expireSession(token: string): AppThunk {
  return enqueueTransition(async (dispatch, _getState, context) => {
    // Another session can have started while this transition waited.
    if (context.user?.credentials.token === token) {
      dispatch(sessionExpired());
      await deleteSession(context);
    }
  });
}

function openUserResources(
  session: SavedSession,
): AppThunk<Promise<UserResources>> {
  return async (dispatch, _getState, { services }) => {
    const { userId } = session;
    const {
      files,
      crypto,
      crashReporter: { reportError },
    } = services;
    const credentials = { token: session.token };
    const api = createApiClient({
      baseUrl: services.apiUrl,
      getToken: () => credentials.token,
      onSessionRefused: () => {
        dispatch(expireSession(credentials.token)).catch(reportError);
      },
    });
    const database = await openLocalDatabase(services.sqlite, userId);
    try {
      const syncClient = await createSyncClient({
        userId,
        database,
        api,
        files,
        crypto,
        reportError,
      });
      const unsubscribe = dispatch(connectUser({ database, syncClient }));
      return { userId, credentials, api, database, syncClient, unsubscribe };
    } catch (error) {
      await database.close();
      throw error;
    }
  };
}

/** Needs no connection. */
export function openSession(savedSession: SavedSession): AppThunk {
  return async (dispatch, _getState, context) => {
    const { token, ...session } = savedSession;
    const savedSlices = await context.stateStorage.readScope(session.userId);
    context.user = await dispatch(openUserResources(savedSession));
    dispatch(localApi.util.resetApiState());
    dispatch(slicesRestored(savedSlices));
    await dispatch(openWorkspace());
    dispatch(sessionUpdated(session));
  };
}

export async function closeUserResources(user: UserResources): Promise<void> {
  user.unsubscribe();
  await user.syncClient.stop();
  await user.database.close();
}

async function hasUnsentWork(reader: DatabaseReader): Promise<boolean> {
  const pendingItems = await listPendingItems(reader);
  const rejectedItems = await listRejectedItems(reader);
  return pendingItems.length + rejectedItems.length > 0;
}

async function eraseUserData(
  { services, stateStorage }: StoreContext,
  user: UserResources,
): Promise<void> {
  await user.syncClient.eraseFiles();
  await closeUserResources(user);
  await services.sqlite.deleteDatabase(getDatabaseName(user.userId));
  await stateStorage.deleteScope(user.userId);
}

async function shouldEraseData(
  { database }: UserResources,
  reason: SessionEndReason,
  draftCount: number,
): Promise<boolean> {
  switch (reason) {
    case 'accountDeleted':
      return true;
    case 'signedOut':
      return draftCount === 0 && !(await database.read(hasUnsentWork));
  }
}

export function endSession(reason: SessionEndReason): AppThunk {
  return async (dispatch, getState, context) => {
    const { user } = context;
    if (!user) {
      return;
    }
    await deleteSession(context);
    user.unsubscribe();
    context.user = null;
    const draftCount = selectDraftCount(getState());
    dispatch(sessionEnded());
    await user.syncClient.stop();
    if (await shouldEraseData(user, reason, draftCount)) {
      await eraseUserData(context, user);
    } else {
      await closeUserResources(user);
    }
  };
}
