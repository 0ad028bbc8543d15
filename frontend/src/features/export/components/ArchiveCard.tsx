import type { Company } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ListRow,
  Notice,
  Text,
  useAdministratorGuard,
  useCancellableAction,
} from '../../../components';
import { getToday, useFormat } from '../../../locales';
import { useServices } from '../../../platform';
import {
  selectIsOffline,
  useApiClient,
  useAppSelector,
  useSyncClient,
} from '../../../store';

const BYTES_PER_MB = 1_000_000;

export function ArchiveCard({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation(['export', 'common']);
  const format = useFormat();
  const { shareSheet } = useServices();
  const api = useApiClient();
  const syncClient = useSyncClient();
  const runAsAdministrator = useAdministratorGuard();
  const action = useCancellableAction();
  const [receivedMb, setReceivedMb] = useState(0);
  const isOffline = useAppSelector(selectIsOffline);

  async function shareArchive(signal: AbortSignal): Promise<void> {
    setReceivedMb(0);
    await syncClient.syncNow();
    await shareSheet.shareDownload({
      ...api.exports.getArchiveSource(company.id),
      name: `${company.name} ${getToday()}.zip`,
      mimeType: 'application/zip',
      signal,
      onProgress: (byteCount) =>
        setReceivedMb(Math.floor(byteCount / BYTES_PER_MB)),
    });
  }

  return (
    <Card label={t('archive.label')}>
      <ListRow
        icon="archive-outline"
        title={company.name}
        subtitle={t('archive.subtitle')}
      />
      <Text color="textMuted">{t('archive.description')}</Text>
      {isOffline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('common:needsConnection')}
        />
      )}
      {action.isRunning ? (
        <Notice
          tone="info"
          icon="cloud-download-outline"
          message={t('archive.progress', { size: format.number(receivedMb) })}
          action={{ label: t('common:cancel'), onPress: action.cancel }}
        />
      ) : (
        <Button
          variant="outline"
          icon="download-outline"
          label={t('archive.submit')}
          isDisabled={isOffline}
          onPress={() => runAsAdministrator(() => action.run(shareArchive))}
        />
      )}
    </Card>
  );
}
