import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebViewProps {
  html: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Called when the page and its images have loaded. */
  onLoad?: () => void;
  onError?: (error: Error) => void;
  /**
   * Receives what the page passes to `window.ReactNativeWebView.postMessage`.
   * Scripts run only when this is set.
   */
  onMessage?: (message: string) => void;
}

/** Shows `html` and never navigates away from it. */
export type WebViewComponent = ComponentType<WebViewProps>;
