import type { ReactElement, ReactNode } from 'react';

import { useWorkspace } from '../../../../store';
import { MessagePage } from '../MessagePage/MessagePage';
import { MissingWorkspace } from './MissingWorkspace';

/** Holds a screen back until the device has a company and region to show. */
export function WorkspaceGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { region, role, isLoading } = useWorkspace();

  if (isLoading) {
    return <MessagePage />;
  }
  return region && role ? <>{children}</> : <MissingWorkspace />;
}
