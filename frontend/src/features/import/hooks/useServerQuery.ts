import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 700;

interface QueryState<Data> {
  /** Survives a failed refresh. */
  data?: Data;
  error?: unknown;
}

export interface ServerQuery<Data> extends QueryState<Data> {
  refetch: () => void;
}

/** Loads when `key` changes, and again for as long as `shouldPoll` holds for the result. */
export function useServerQuery<Data>(
  key: string,
  load: (signal: AbortSignal) => Promise<Data>,
  shouldPoll: (data: Data) => boolean = () => false,
): ServerQuery<Data> {
  const [state, setState] = useState<QueryState<Data>>({});
  const [requestCount, setRequestCount] = useState(0);
  const loadData = useEffectEvent(load);
  const isPending = useEffectEvent(shouldPoll);

  useEffect(() => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    loadData(controller.signal).then(
      (data) => {
        if (controller.signal.aborted) return;
        setState({ data });
        if (!isPending(data)) return;
        timer = setTimeout(
          () => setRequestCount((count) => count + 1),
          POLL_INTERVAL_MS,
        );
      },
      (error: unknown) => {
        if (!controller.signal.aborted)
          setState(({ data }) => ({ data, error }));
      },
    );
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [key, requestCount]);

  return {
    ...state,
    refetch() {
      setState(({ data }) => ({ data }));
      setRequestCount((count) => count + 1);
    },
  };
}
