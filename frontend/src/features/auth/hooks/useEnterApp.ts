import { useNavigation, useRouter } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useState } from 'react';
import { selectIsSessionExpired, useAppSelector } from '../../../store';

/**
 * For screens of the root stack that start a session. The returned function replaces
 * the history with the map, or returns to the screens that an expired session left open.
 */
export function useEnterApp(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  const [wasSessionExpired] = useState(useAppSelector(selectIsSessionExpired));

  return () =>
    wasSessionExpired
      ? router.dismissAll()
      : navigation.dispatch(
          CommonActions.reset({ routes: [{ name: '(app)' }] }),
        );
}
