import { buildDocument, documentMetadataSchema } from '@standbook/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, Notice, Sheet, useRunAction } from '../../../../components';
import { useSyncClient } from '../../../../store';
import { useSyncTranslator } from '../../hooks/useSyncTranslator';
import { getDocumentTitle } from '../../lib/describeDocument';
import type { ConflictEntry } from '../../lib/syncOverviewApi';
import { DocumentFields } from '../DocumentFields/DocumentFields';
import { Differences } from './Differences';

interface ComparisonSheetProps {
  entry: ConflictEntry;
  onClose: () => void;
}

export function ComparisonSheet({
  entry,
  onClose,
}: ComparisonSheetProps): ReactElement {
  const { conflict, current } = entry;
  const t = useSyncTranslator();
  const runAction = useRunAction();
  const syncClient = useSyncClient();
  // The conflict stores content only, and an object's fields include its measured area.
  const lost = useMemo(
    () =>
      buildDocument(
        conflict.losingContent,
        documentMetadataSchema.parse(conflict),
        current,
      ),
    [conflict, current],
  );
  const [isSaving, setIsSaving] = useState(false);

  async function resolveConflict(
    action: () => Promise<void>,
    successMessage: string,
  ): Promise<void> {
    setIsSaving(true);
    if (await runAction(action, successMessage)) onClose();
    setIsSaving(false);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={getDocumentTitle(current ?? conflict.losingContent, t)}
      subtitle={t('conflict.subtitle')}
      footer={
        <>
          {current && (
            <Button
              label={t('conflict.restore')}
              isDisabled={isSaving}
              onPress={() =>
                resolveConflict(
                  () => syncClient.restoreConflict(conflict),
                  t('conflict.restored'),
                )
              }
            />
          )}
          <Button
            variant="outline"
            label={t('conflict.keep')}
            isDisabled={isSaving}
            onPress={() =>
              resolveConflict(
                () => syncClient.dismissConflict(conflict),
                t('conflict.kept'),
              )
            }
          />
        </>
      }
    >
      {current ? (
        <Differences lost={lost} current={current} />
      ) : (
        <>
          <Notice tone="neutral" message={t('conflict.notOnDevice')} />
          <DocumentFields document={lost} />
        </>
      )}
    </Sheet>
  );
}
