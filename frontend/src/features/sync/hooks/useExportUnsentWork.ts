import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../components';
import { getToday } from '../../../locales';
import { useServices } from '../../../platform';
import { useDatabase } from '../../../store';
import { exportUnsentWork } from '../../../sync';

/** Returns a function that opens the share sheet with all unsent changes as one file. */
export function useExportUnsentWork(): () => Promise<boolean> {
  const { t } = useTranslation('sync');
  const { shareSheet } = useServices();
  const database = useDatabase();
  const runAction = useRunAction();

  return () =>
    runAction(async () => {
      const json = await database.read(exportUnsentWork);
      await shareSheet.shareFile({
        name: `${t('export.fileName')} ${getToday()}.json`,
        mimeType: 'application/json',
        bytes: new TextEncoder().encode(json),
      });
    });
}
