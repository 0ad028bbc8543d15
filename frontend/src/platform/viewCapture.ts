import type { View } from 'react-native';

export interface ViewCapture {
  /**
   * `view` needs `collapsable={false}`. A map inside it is blank on Android,
   * so show the map's own snapshot as an image instead.
   */
  capturePng(view: View): Promise<Uint8Array>;
}
