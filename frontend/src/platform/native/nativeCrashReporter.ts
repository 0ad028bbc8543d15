import type * as Crashlytics from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../crashReporter';

const consoleReporter: CrashReporter = {
  // eslint-disable-next-line no-console -- The device log is the only destination without Firebase.
  reportError: (error) => console.warn(error),
};

export function createNativeCrashReporter(hasFirebase: boolean): CrashReporter {
  if (!hasFirebase) {
    return consoleReporter;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import throws in a build whose Firebase modules are unlinked.
  const library = require<
    typeof Crashlytics
  >('@react-native-firebase/crashlytics');
  // Creating the instance installs the handlers for uncaught errors.
  const crashlytics = library.getCrashlytics();
  return {
    reportError(error) {
      try {
        library.recordError(
          crashlytics,
          error instanceof Error ? error : new Error(String(error)),
        );
      } catch {
        consoleReporter.reportError(error);
      }
    },
  };
}
