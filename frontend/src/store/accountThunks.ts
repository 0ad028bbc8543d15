import type { InvitedRegisterRequest, ResetPasswordRequest } from '../api';
import type { AppThunk } from './createAppStore';
import { endSession, enqueueTransition } from './sessionLifecycle';
import { getApiClient, startSession } from './sessionThunks';
import { getUserResources } from './storeContext';
import { openWorkspace } from './workspaceThunks';

export function registerInvitedUser(request: InvitedRegisterRequest): AppThunk {
  return async (dispatch, _getState, context) => {
    const api = getApiClient(context);
    await dispatch(
      startSession(await api.members.registerInvitedUser(request)),
    );
  };
}

/** Joins as the signed-in user, and switches to the new company. */
export function acceptInvitation(code: string, companyId: string): AppThunk {
  return async (dispatch, _getState, context) => {
    const { api, syncClient } = getUserResources(context);
    await api.members.acceptInvitation(code);
    await syncClient.syncNow();
    await dispatch(openWorkspace({ companyId }));
  };
}

/** Sends queued changes first, because the server refuses them afterwards. */
export function leaveCompany(companyId: string, memberId: string): AppThunk {
  return async (_dispatch, _getState, context) => {
    const { api, syncClient } = getUserResources(context);
    await syncClient.syncNow();
    await api.members.removeMember(companyId, memberId);
    await syncClient.syncNow();
  };
}

export function resetPassword(request: ResetPasswordRequest): AppThunk {
  return async (dispatch, _getState, context) => {
    const api = getApiClient(context);
    await dispatch(startSession(await api.account.resetPassword(request)));
  };
}

export function renameUser(name: string): AppThunk {
  return async (dispatch, _getState, context) => {
    const { api, credentials } = getUserResources(context);
    const user = await api.account.updateProfile({ name });
    await dispatch(startSession({ token: credentials.token, user }));
  };
}

/** One transition, so that the 401 after the deletion cannot end the session first and keep its data. */
export function deleteAccount(password: string): AppThunk {
  return enqueueTransition(async (dispatch, _getState, context) => {
    const { api, syncClient } = getUserResources(context);
    await syncClient.syncNow();
    await api.account.deleteAccount(password);
    await dispatch(endSession('accountDeleted'));
  });
}
