import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { selectSession, useAppSelector } from '../../../store';

export function SignedOutLayout(): ReactElement {
  const session = useAppSelector(selectSession);

  if (session) {
    return <Redirect href="/" />;
  }
  return <Stack screenOptions={{ headerShown: false }} />;
}
