import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/** For screens of the root stack: replaces the whole history with the map. */
export function useOpenMap(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(CommonActions.reset({ routes: [{ name: '(app)' }] }));
}
