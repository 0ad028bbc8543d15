import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'info' | 'danger';
  /** For example Undo. */
  action?: { label: string; onPress: () => unknown };
}

export function showToast(options: ToastOptions): void {
  const needsTime = options.action !== undefined || options.tone === 'danger';
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: needsTime ? LONG_DURATION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}
