import {
  useFocusEffect,
  useGlobalSearchParams,
  usePathname,
  useRouter,
  useSegments,
} from 'expo-router';
import { useCallback, useState } from 'react';

import { pendingLinkSaved, useAppDispatch } from '../../../store';

/** With `shouldResumeLink`, the current route opens again after sign-in. */
export function SignInRedirect({
  shouldResumeLink,
}: {
  shouldResumeLink: boolean;
}): null {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const segments: string[] = useSegments();
  const queryEntries = Object.entries(params).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  const [link] = useState({
    pathname,
    params: Object.fromEntries(queryEntries),
  });

  useFocusEffect(
    useCallback(() => {
      if (shouldResumeLink && link.pathname !== '/') {
        dispatch(pendingLinkSaved(link));
      }
      // Returns to a sign-in screen that is already open instead of adding one.
      router.dismissTo('/sign-in');
    }, [dispatch, link, router, shouldResumeLink]),
  );
  return null;
}
