import { useEffect, useState } from 'react';
import { useServices } from '../../platform';
import { selectSyncStatus, useAppSelector, useSyncClient } from '../../store';

type AttachmentState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'ready'; uri: string; fileName: string };

/**
 * Downloads the file unless it is on the device. A missing file is requested
 * again after each sync. Key the caller by `attachmentId`, so that its state resets.
 */
export function useAttachment(
  companyId: string,
  attachmentId: string,
): AttachmentState & { retry: () => void } {
  const { files } = useServices();
  const syncClient = useSyncClient();
  const lastSyncedAt = useAppSelector(
    (state) => selectSyncStatus(state).lastSyncedAt,
  );
  const [state, setState] = useState<AttachmentState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const isReady = state.status === 'ready';

  useEffect(() => {
    if (isReady) return;
    let isCurrent = true;
    void syncClient
      .loadAttachment(companyId, attachmentId)
      .then(async (fileName): Promise<AttachmentState> => ({
        status: 'ready',
        fileName,
        uri: await files.getUri(fileName),
      }))
      // Offline and not yet uploaded are both ordinary, and the placeholder shows them.
      .catch((): AttachmentState => ({ status: 'missing' }))
      .then((nextState) => {
        if (isCurrent) setState(nextState);
      });
    return () => {
      isCurrent = false;
    };
  }, [
    attachmentId,
    companyId,
    files,
    isReady,
    lastSyncedAt,
    retryCount,
    syncClient,
  ]);

  return {
    ...state,
    retry: () => {
      setState({ status: 'loading' });
      setRetryCount(retryCount + 1);
    },
  };
}
