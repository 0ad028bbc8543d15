import type { Company, Member, Role } from '@standbook/domain';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState, Screen } from '../../../components';
import { useDocuments, useWorkspace } from '../../../store';
import { getMemberName } from '../lib/getMemberName';
import { sortRoles } from '../lib/sortRoles';

export interface Team {
  company: Company;
  /** Active and invited members, by name. */
  members: Member[];
  roles: Role[];
}

interface TeamLoaderProps {
  title: string;
  /** Returns a whole screen. */
  children: (team: Team) => ReactElement;
}

/** Shows the loading and error screens of the routes about members and roles. */
export function TeamLoader({ title, children }: TeamLoaderProps): ReactElement {
  const { company, organisation } = useWorkspace();
  const {
    data: members,
    isError,
    refetch,
  } = useDocuments('member', company ? { companyId: company.id } : null);

  if (!company || !members) {
    return (
      <Screen title={title}>
        {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  return children({
    company,
    members: members
      .filter(({ status }) => status !== 'removed')
      .sort((a, b) => getMemberName(a).localeCompare(getMemberName(b))),
    roles: sortRoles(
      organisation.roles.filter(({ companyId }) => companyId === company.id),
    ),
  });
}
