import { useWindowDimensions } from 'react-native';

/** In font-scaled points. */
const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and on a larger one with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
