import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import {
  selectPendingLink,
  selectSession,
  useAppSelector,
} from '../../../store';

export function SignedOutLayout(): ReactElement {
  const session = useAppSelector(selectSession);
  const pendingLink = useAppSelector(selectPendingLink);

  if (session) {
    return pendingLink ? (
      <Redirect href={pendingLink} withAnchor />
    ) : (
      <Redirect href="/" />
    );
  }
  return <Stack screenOptions={{ headerShown: false }} />;
}
