import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { selectSession, useAppSelector } from '../../../store';
import { SignInRedirect } from '../components/SignInRedirect';
import { LicenceRefresher } from '../components/LicenceRefresher/LicenceRefresher';
import { SessionGate } from '../components/SessionGate/SessionGate';
import { WorkspaceGate } from '../components/WorkspaceGate/WorkspaceGate';
import { useRejectionToast } from '../hooks/useRejectionToast';
import { useSyncLifecycle } from '../hooks/useSyncLifecycle';
import { ScreenErrorBoundary } from './ErrorScreen';

/** A removed member has no workspace, but can export unsent work and delete the account. */
const UNGATED_ROUTE_NAMES = ['sync', 'settings/account/delete'];

function SessionStack(): ReactElement {
  useSyncLifecycle();
  useRejectionToast();

  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        UNGATED_ROUTE_NAMES.includes(route.name) ? (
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
  // Otherwise a session has just ended, and its last screen is not the next user's.
  const [isOpenedSignedOut] = useState(!session);

  if (!session) {
    return <SignInRedirect shouldResumeLink={isOpenedSignedOut} />;
  }
  return (
    <SessionGate key={session.userId} email={session.email}>
      <SessionStack />
      <LicenceRefresher />
    </SessionGate>
  );
}
