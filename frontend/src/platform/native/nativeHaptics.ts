import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { CrashReporter } from '../crashReporter';
import type { HapticFeedback, Haptics } from '../haptics';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createNativeHaptics(crashReporter: CrashReporter): Haptics {
  return {
    playFeedback(feedback) {
      PLAYERS[feedback]().catch(crashReporter.reportError);
    },
  };
}
