import { isContractLocked, isEntity } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, useAuthorName } from '../../../components';
import { useFormat } from '../../../locales';
import type { ConflictEntry } from '../lib/syncOverviewApi';
import { ComparisonSheet } from './ComparisonSheet/ComparisonSheet';
import { DocumentRow } from './DocumentRow';
import { LockedContractConflict } from './LockedContractConflict';

export function ConflictCard({
  entry,
}: {
  entry: ConflictEntry;
}): ReactElement {
  const { conflict, current } = entry;
  const { t } = useTranslation('sync');
  const format = useFormat();
  const getAuthorName = useAuthorName(conflict.companyId);
  const [isComparing, setIsComparing] = useState(false);

  return (
    <Card testID="conflict-item">
      <DocumentRow
        content={conflict.losingContent}
        details={[
          t('conflict.replaced', {
            time: format.recentTime(conflict.createdAt),
          }),
        ]}
      />
      {isEntity(current, 'contract') && isContractLocked(current) ? (
        <LockedContractConflict conflict={conflict} contract={current} />
      ) : (
        <>
          <Notice
            tone="info"
            message={
              current
                ? t('conflict.reason', {
                    name: getAuthorName(current.updatedBy),
                  })
                : t('conflict.notOnDevice')
            }
          />
          <Button
            variant="outline"
            icon="git-compare-outline"
            label={t('conflict.compare')}
            onPress={() => setIsComparing(true)}
          />
        </>
      )}
      {isComparing && (
        <ComparisonSheet entry={entry} onClose={() => setIsComparing(false)} />
      )}
    </Card>
  );
}
