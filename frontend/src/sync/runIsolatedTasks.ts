import { hasErrorCode, NetworkError } from '../api';

/**
 * Runs `task` for each item in turn, so that one item's failure does not block
 * the others, and then throws the first error. Stops at once on an error that
 * would recur for every item.
 */
export async function runIsolatedTasks<T>(
  items: T[],
  task: (item: T) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    try {
      await task(item);
    } catch (error) {
      if (
        error instanceof NetworkError ||
        hasErrorCode(error, 'UNAUTHENTICATED', 'RATE_LIMITED')
      ) {
        throw error;
      }
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
