import { useEffect, useState } from 'react';
import {
  refreshLicence,
  selectSyncStatus,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

export interface SnapshotRefresh {
  status: 'loading' | 'loaded' | 'failed';
  retry: () => void;
}

/** Requests the server's figures on mount, and again after each sync. */
export function useSnapshotRefresh(companyId: string): SnapshotRefresh {
  const dispatch = useAppDispatch();
  const lastSyncedAt = useAppSelector(
    (state) => selectSyncStatus(state).lastSyncedAt,
  );
  const [status, setStatus] = useState<SnapshotRefresh['status']>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void dispatch(refreshLicence(companyId)).then((isStored) => {
      if (isCurrent) setStatus(isStored ? 'loaded' : 'failed');
    });
    return () => {
      isCurrent = false;
    };
  }, [companyId, dispatch, lastSyncedAt, retryCount]);

  return {
    status,
    retry: () => {
      setStatus('loading');
      setRetryCount(retryCount + 1);
    },
  };
}
