import { useEffect, useRef } from 'react';

import {
  refreshLicence,
  selectSyncStatus,
  useAppDispatch,
  useAppSelector,
  useWorkspace,
} from '../../../../store';

const MINIMUM_INTERVAL_MS = 60_000;

/** Refreshes the stored licence figures after syncs, so that the licence page works offline. */
export function LicenceRefresher(): null {
  const dispatch = useAppDispatch();
  const { company } = useWorkspace();
  const lastSyncedAt = useAppSelector(
    (state) => selectSyncStatus(state).lastSyncedAt,
  );
  const lastRefresh = useRef({ companyRev: '', time: 0 });

  useEffect(() => {
    if (!company || lastSyncedAt === null) return;
    const { companyRev, time } = lastRefresh.current;
    // Another company, or a new invoice, is not throttled.
    const delayMs =
      companyRev === company.rev ? time + MINIMUM_INTERVAL_MS - Date.now() : 0;
    const timer = setTimeout(
      () => {
        void dispatch(refreshLicence(company.id)).then((isStored) => {
          if (isStored)
            lastRefresh.current = { companyRev: company.rev, time: Date.now() };
        });
      },
      Math.max(delayMs, 0),
    );
    return () => {
      clearTimeout(timer);
    };
  }, [company, dispatch, lastSyncedAt]);

  return null;
}
