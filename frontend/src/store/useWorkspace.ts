import type { Member, Role } from '@standbook/domain';
import { useMemo } from 'react';

import { useAppSelector } from './hooks';
import { localApi } from './localApi';
import {
  loadOrganisation,
  type Organisation,
  resolveWorkspace,
  type Workspace,
} from './workspace';

const EMPTY_ORGANISATION: Organisation = {
  companies: [],
  operations: [],
  regions: [],
  members: [],
  roles: [],
};

const { useGetOrganisationQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getOrganisation: build.query<Organisation, void>({
      query: () => loadOrganisation,
      providesTags: ['company', 'operation', 'region', 'member', 'role'],
    }),
  }),
});

export interface CurrentWorkspace extends Workspace {
  /** The signed-in user's membership and role in `company`. */
  member?: Member;
  role?: Role;
  organisation: Organisation;
  isLoading: boolean;
  isError: boolean;
  refetch: () => unknown;
}

/** Screens behind the workspace gate get every field on their first render. */
export function useWorkspace(): CurrentWorkspace {
  const ids = useAppSelector((state) => state.workspace);
  const {
    data: organisation = EMPTY_ORGANISATION,
    isLoading,
    isError,
    refetch,
  } = useGetOrganisationQuery();

  return useMemo(() => {
    const workspace: Workspace = ids.regionId
      ? resolveWorkspace(organisation, ids)
      : {};
    const member = organisation.members.find(
      ({ companyId }) => companyId === workspace.company?.id,
    );
    const role = organisation.roles.find(({ id }) => id === member?.roleId);
    return {
      ...workspace,
      member,
      role,
      organisation,
      isLoading,
      isError,
      refetch,
    };
  }, [ids, organisation, isLoading, isError, refetch]);
}
