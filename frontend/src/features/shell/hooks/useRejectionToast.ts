import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useErrorMessage } from '../../../locales';
import { useServices } from '../../../platform';
import { useDatabase, useSyncClient } from '../../../store';
import { listRejectedItems } from '../../../sync';

/** An external signer holds the device there, and the toast would lead into the company's data. */
const SIGNER_PATH = /^\/contracts\/[^/]+\/sign$/;

/** Says why, whenever the server rejects a change. */
export function useRejectionToast(): void {
  const { t } = useTranslation('shell');
  const getErrorMessage = useErrorMessage();
  const { crashReporter } = useServices();
  const database = useDatabase();
  const syncClient = useSyncClient();
  const isSignerPresent = SIGNER_PATH.test(usePathname());

  useEffect(() => {
    if (isSignerPresent) return;

    async function showLatestRejection(): Promise<void> {
      const item = (await database.read(listRejectedItems)).at(-1);
      if (item) {
        showToast({
          message: getErrorMessage(item.error),
          tone: 'danger',
          action: {
            label: t('review'),
            onPress: () => router.navigate('/sync'),
          },
        });
      }
    }

    let previousCount = syncClient.getStatus().rejectedCount;
    return syncClient.subscribe(({ rejectedCount }) => {
      if (rejectedCount > previousCount) {
        showLatestRejection().catch(crashReporter.reportError);
      }
      previousCount = rejectedCount;
    });
  }, [
    crashReporter,
    database,
    getErrorMessage,
    isSignerPresent,
    syncClient,
    t,
  ]);
}
