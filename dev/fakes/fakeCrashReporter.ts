import type { CrashReporter } from '@standbook/frontend/src/platform';

export interface FakeCrashReporter extends CrashReporter {
  readonly errors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = [];
  return {
    errors,
    reportError(error) {
      errors.push(error);
      console.error(error);
    },
  };
}
