import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** Every font that must be loaded before the first screen renders. */
export const fontAssets = {
  Manrope_500Medium,
  Manrope_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
