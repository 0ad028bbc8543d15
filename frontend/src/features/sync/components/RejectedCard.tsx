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
import { useSyncClient } from '../../../store';
import type { QueueItem } from '../../../sync';
import { useSyncTranslator } from '../hooks/useSyncTranslator';
import { getCorrectableValues } from '../lib/correction';
import { getDocumentTitle } from '../lib/describeDocument';
import { CorrectionSheet } from './CorrectionSheet';
import { QueueItemRow } from './QueueItemRow';

export function RejectedCard({ item }: { item: QueueItem }): ReactElement {
  const t = useSyncTranslator();
  const getErrorMessage = useErrorMessage();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const syncClient = useSyncClient();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [isRetrying, setIsRetrying] = useState(false);
  const canCorrect = Object.keys(getCorrectableValues(item)).length > 0;

  async function retryItem(): Promise<void> {
    setIsRetrying(true);
    await runAction(
      () => syncClient.retryRejected(item.id),
      t('rejected.queued'),
    );
    setIsRetrying(false);
  }

  async function discardItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('rejected.discardTitle', {
        name: item.document ? getDocumentTitle(item.document, t) : t('file'),
      }),
      message: t('rejected.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed)
      await runAction(
        () => syncClient.discardRejected(item.id),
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
        {canCorrect && (
          <Button
            variant="outline"
            label={t('correction.action')}
            onPress={() => setIsCorrecting(true)}
          />
        )}
        <Button
          variant="danger"
          label={t('common:discard')}
          onPress={discardItem}
        />
      </Row>
      {isCorrecting && (
        <CorrectionSheet item={item} onClose={() => setIsCorrecting(false)} />
      )}
    </Card>
  );
}
