import { useEffect, useRef, useState } from 'react';

import { useRunAction } from '../hooks/useRunAction';

interface CancellableAction {
  isRunning: boolean;
  /** Shows a failure unless the user cancelled. Resolves to whether `action` finished. */
  run: (action: (signal: AbortSignal) => Promise<void>) => Promise<boolean>;
  cancel: () => void;
}

export function useCancellableAction(): CancellableAction {
  const runAction = useRunAction();
  const [isRunning, setIsRunning] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isRunning,
    async run(action) {
      const controller = new AbortController();
      const { signal } = controller;
      controllerRef.current = controller;
      setIsRunning(true);
      const hasSucceeded = await runAction(() =>
        action(signal).catch((error: unknown) => {
          if (!signal.aborted) throw error;
        }),
      );
      if (signal.aborted) return false;
      setIsRunning(false);
      return hasSucceeded;
    },
    cancel() {
      controllerRef.current?.abort();
      setIsRunning(false);
    },
  };
}
