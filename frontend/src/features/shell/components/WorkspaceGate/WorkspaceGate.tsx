import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from '../../../../components';
import { useWorkspace } from '../../../../store';
import { MessagePage } from '../MessagePage/MessagePage';
import { MissingWorkspace } from './MissingWorkspace';

/** Holds a screen back until the device has a company and region to show. */
export function WorkspaceGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { region, role, isLoading, isError, refetch } = useWorkspace();

  if (region && role) {
    return <>{children}</>;
  }
  if (isError) {
    return (
      <MessagePage>
        <ErrorState onRetry={refetch} />
      </MessagePage>
    );
  }
  return isLoading ? <MessagePage /> : <MissingWorkspace />;
}
