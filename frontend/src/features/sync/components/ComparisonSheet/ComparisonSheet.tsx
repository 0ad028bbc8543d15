import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Notice,
  Sheet,
  Text,
  useRunAction,
} from '../../../../components';
import { useSyncClient } from '../../../../store';
import { useStyles } from '../../../../theme';
import { useConflictDifferences } from '../../hooks/useConflictDifferences';
import { useSyncTranslator } from '../../hooks/useSyncTranslator';
import { getDocumentTitle } from '../../lib/describeDocument';
import type { ConflictEntry } from '../../lib/syncOverviewApi';
import { createStyles } from './ComparisonSheet.styles';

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
  const styles = useStyles(createStyles);
  const runAction = useRunAction();
  const syncClient = useSyncClient();
  const differences = useConflictDifferences(entry);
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
      {differences.length === 0 && (
        <Notice
          tone="neutral"
          message={t(
            current ? 'conflict.noDifferences' : 'conflict.notOnDevice',
          )}
        />
      )}
      {differences.map(({ label, before, after }) => (
        <View key={label} style={styles.field}>
          <Text variant="label">{label}</Text>
          <View style={styles.versions}>
            <View accessible style={[styles.version, styles.ownVersion]}>
              <Text variant="caption" color="info">
                {t('conflict.yours')}
              </Text>
              <Text variant="bodyStrong">{before}</Text>
            </View>
            <View accessible style={styles.version}>
              <Text variant="caption" color="textMuted">
                {t('conflict.current')}
              </Text>
              <Text variant="bodyStrong">{after}</Text>
            </View>
          </View>
        </View>
      ))}
    </Sheet>
  );
}
