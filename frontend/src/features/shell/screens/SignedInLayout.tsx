import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { selectSession, useAppSelector } from '../../../store';
import { WorkspaceGate } from '../components/WorkspaceGate/WorkspaceGate';
import { useRejectionToast } from '../hooks/useRejectionToast';
import { useSyncLifecycle } from '../hooks/useSyncLifecycle';
import { ScreenErrorBoundary } from './ErrorScreen';

/** A removed member has no workspace, and exports unsent work on this screen. */
const UNGATED_ROUTE_NAME = 'sync';

function SessionStack(): ReactElement {
  useSyncLifecycle();
  useRejectionToast();

  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        route.name === UNGATED_ROUTE_NAME ? (
          children
        ) : (
          <WorkspaceGate>{children}</WorkspaceGate>
        )
      }
      unstable_screenErrorBoundary={ScreenErrorBoundary}
    />
  );
}

export function SignedInLayout(): ReactElement {
  const session = useAppSelector(selectSession);

  if (!session) {
    return <Redirect href="/sign-in" />;
  }
  return <SessionStack key={session.userId} />;
}
