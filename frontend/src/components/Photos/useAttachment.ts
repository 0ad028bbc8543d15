import { useEffect, useState } from 'react';
import { isExpectedError } from '../../locales';
import { useServices } from '../../platform';
import { useSyncClient } from '../../store';
import { getBackoffMs } from '../../sync/backoff';

type AttachmentState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'ready'; uri: string; fileName: string };

/** Downloads the file unless it is on the device. Key the caller by `attachmentId`. */
export function useAttachment(
  companyId: string,
  attachmentId: string,
): AttachmentState & { retry: () => void } {
  const { crashReporter, files } = useServices();
  const syncClient = useSyncClient();
  const [state, setState] = useState<AttachmentState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function loadFile(failureCount: number): Promise<void> {
      try {
        const fileName = await syncClient.loadAttachment(
          companyId,
          attachmentId,
        );
        const uri = await files.getUri(fileName);
        if (isCurrent) setState({ status: 'ready', fileName, uri });
      } catch (error) {
        if (!isCurrent) return;
        if (failureCount === 0 && !isExpectedError(error))
          crashReporter.reportError(error);
        setState({ status: 'missing' });
        // A photo's document syncs before its file, and no notification follows the upload.
        timer = setTimeout(
          () => void loadFile(failureCount + 1),
          getBackoffMs(failureCount + 1),
        );
      }
    }

    void loadFile(0);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [attachmentId, companyId, crashReporter, files, retryCount, syncClient]);

  return {
    ...state,
    retry: () => {
      setState({ status: 'loading' });
      setRetryCount(retryCount + 1);
    },
  };
}
