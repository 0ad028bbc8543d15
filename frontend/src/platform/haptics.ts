export type HapticFeedback = 'tap' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
