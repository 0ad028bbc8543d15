import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Import } from '../../../api';
import { Card, Notice, ProgressBar, Text } from '../../../components';
import { toCountOptions, useErrorMessage, useFormat } from '../../../locales';
import { getProgress } from '../lib/importStatus';

/** The progress of a running import or undo, or how it ended. */
export function ImportProgress({
  record,
}: {
  record: Import;
}): ReactElement | null {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { status, revertedCount, keptCount } = record;
  const { doneCount, totalCount } = getProgress(record);

  switch (status) {
    case 'draft':
      return null;
    case 'running':
    case 'undoing':
      return (
        <Card>
          <Text variant="subheading">{t(`result.${status}`)}</Text>
          <ProgressBar
            progress={doneCount / Math.max(totalCount, 1)}
            accessibilityLabel={t(`result.${status}`)}
          />
          <Text color="textMuted">
            {t('result.progress', {
              done: format.number(doneCount),
              total: format.number(totalCount),
            })}
          </Text>
        </Card>
      );
    case 'finished':
      return (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          title={t('result.finished')}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          title={t('result.failed')}
          message={`${getErrorMessage(record.error)} ${t('result.failedHint')}`}
        />
      );
    case 'undone':
      return (
        <>
          <Notice
            tone="success"
            icon="arrow-undo-outline"
            title={t('result.undone')}
            message={t(
              'result.reverted',
              toCountOptions(format, revertedCount),
            )}
          />
          {keptCount > 0 && (
            <Notice
              tone="warning"
              message={t('result.kept', toCountOptions(format, keptCount))}
            />
          )}
        </>
      );
  }
}
