import { useRouter } from 'expo-router';

import { objectsFocused, openWorkspace, useAppDispatch } from '../../store';
import { useRunAction } from './useRunAction';

/** Pass `regionId` when the objects may lie in another region than the current one. */
type ShowOnMap = (objectIds: string[], regionId?: string) => Promise<unknown>;

/** Returns a function that opens the map with the objects selected and in view. */
export function useShowOnMap(): ShowOnMap {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();

  return (objectIds, regionId) =>
    runAction(async () => {
      if (regionId) await dispatch(openWorkspace({ regionId }));
      dispatch(objectsFocused(objectIds));
      if (router.canDismiss()) router.dismissAll();
      router.navigate('/');
    });
}
