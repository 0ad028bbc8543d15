import type { AnyDocument } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Notice,
  Row,
  useConfirm,
  useRunAction,
} from '../../../components';
import { useErrorMessage } from '../../../locales';
import { useDatabase, useSyncClient } from '../../../store';
import { listChangeSetDocuments, type QueueItem } from '../../../sync';
import { useSyncTranslator } from '../hooks/useSyncTranslator';
import { isCorrectable } from '../lib/correction';
import { getDocumentTitle } from '../lib/describeDocument';
import { QueueItemRow } from './QueueItemRow';
import { RejectedChangeSheet } from './RejectedChangeSheet';

export function RejectedCard({ item }: { item: QueueItem }): ReactElement {
  const { document } = item;
  const t = useSyncTranslator();
  const getErrorMessage = useErrorMessage();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const syncClient = useSyncClient();
  const database = useDatabase();
  const [openDocuments, setOpenDocuments] = useState<AnyDocument[] | null>(
    null,
  );
  const [isRetrying, setIsRetrying] = useState(false);

  async function openChange(firstDocument: AnyDocument): Promise<void> {
    setOpenDocuments(
      item.action === 'upload'
        ? [firstDocument]
        : await database.read((reader) =>
            listChangeSetDocuments(reader, item.id),
          ),
    );
  }

  async function retryItem(): Promise<void> {
    setIsRetrying(true);
    await runAction(
      () => syncClient.retryRejectedItem(item.id),
      t('rejected.queued'),
    );
    setIsRetrying(false);
  }

  async function discardItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('rejected.discardTitle', {
        name: document ? getDocumentTitle(document, t) : t('file'),
      }),
      message: t('rejected.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed)
      await runAction(
        () => syncClient.discardRejectedItem(item.id),
        t('rejected.discarded'),
      );
  }

  return (
    <Card testID="rejected-item">
      <QueueItemRow item={item} />
      <Notice message={getErrorMessage(item.error)} />
      <Button
        variant="outline"
        icon="refresh"
        label={t('common:retry')}
        isLoading={isRetrying}
        onPress={retryItem}
      />
      <Row minItemWidth={112}>
        {document && (
          <Button
            variant="outline"
            label={t(
              isCorrectable(item) ? 'correction.action' : 'correction.view',
            )}
            onPress={() => runAction(() => openChange(document))}
          />
        )}
        <Button
          variant="danger"
          label={t('common:discard')}
          onPress={discardItem}
        />
      </Row>
      {openDocuments && (
        <RejectedChangeSheet
          item={item}
          documents={openDocuments}
          onClose={() => setOpenDocuments(null)}
        />
      )}
    </Card>
  );
}
