import type { HapticFeedback, Haptics } from '@standbook/frontend/src/platform';

export interface FakeHaptics extends Haptics {
  readonly playedFeedback: HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    playFeedback: (feedback) => playedFeedback.push(feedback),
  };
}
