import { shallowEqual } from 'react-redux';

import type { AppThunk } from './createAppStore';
import { loadOrganisation, resolveWorkspace } from './workspace';
import { type WorkspaceIds, workspaceSelected } from './workspaceSlice';

/**
 * Switches to the company, operation or region in `ids`, and downloads the
 * region. Without `ids`, replaces a selection that no longer exists.
 */
export function openWorkspace(ids?: Partial<WorkspaceIds>): AppThunk {
  return async (dispatch, getState, context) => {
    const { user } = context;
    if (!user) {
      return;
    }
    const organisation = await user.database.read((reader) =>
      loadOrganisation(reader, user.userId),
    );
    if (context.user !== user) {
      return;
    }
    const currentIds = getState().workspace;
    const { region } = resolveWorkspace(organisation, ids ?? currentIds);
    const nextIds = {
      companyId: region?.companyId ?? null,
      operationId: region?.operationId ?? null,
      regionId: region?.id ?? null,
    };
    if (!shallowEqual(nextIds, currentIds)) {
      dispatch(workspaceSelected(nextIds));
    }
    if (region) {
      await user.syncClient.downloadRegion(region.id);
    }
  };
}
