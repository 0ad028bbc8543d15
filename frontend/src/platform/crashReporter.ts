export interface CrashReporter {
  /** Records a non-fatal error. Never throws. */
  reportError: (error: unknown) => void;
}
