import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { CrashReporter } from '../crashReporter';
import type { KeepAwake } from '../keepAwake';

export function createNativeKeepAwake(crashReporter: CrashReporter): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      const tag = `standbook-${lockCount}`;
      const activation = activateKeepAwakeAsync(tag).catch(
        crashReporter.reportError,
      );
      return () => {
        activation
          .then(() => deactivateKeepAwake(tag))
          .catch(crashReporter.reportError);
      };
    },
  };
}
