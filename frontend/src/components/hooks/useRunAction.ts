import { useCallback } from 'react';
import { isExpectedError, useErrorMessage } from '../../locales';
import { useServices } from '../../platform';
import { showToast } from '../Toast';

/** Resolves to whether `action` succeeded; never rejects. */
type RunAction = (
  action: () => Promise<unknown>,
  successMessage?: string,
) => Promise<boolean>;

/** Returns a function that runs a user's action, shows its outcome and reports unexpected errors. */
export function useRunAction(): RunAction {
  const getErrorMessage = useErrorMessage();
  const { crashReporter } = useServices();

  return useCallback<RunAction>(
    async (action, successMessage) => {
      try {
        await action();
      } catch (error) {
        if (!isExpectedError(error)) crashReporter.reportError(error);
        showToast({ message: getErrorMessage(error), tone: 'danger' });
        return false;
      }
      if (successMessage) showToast({ message: successMessage });
      return true;
    },
    [crashReporter, getErrorMessage],
  );
}
