import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ErrorState,
  ExportSheet,
  ListRow,
  Screen,
  Text,
} from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { NO_FILTERS, useObjectScope, useWorkspace } from '../../../store';
import { ArchiveCard } from '../components/ArchiveCard';
import { useListRegionObjectIdsQuery } from '../lib/exportApi';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation(['export', 'common']);
  const format = useFormat();
  const { company, region } = useWorkspace();
  const query = useListRegionObjectIdsQuery(useObjectScope(NO_FILTERS));
  const objectIds = query.currentData ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="share-outline"
          label={t('region.submit')}
          isDisabled={objectIds.length === 0}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      {query.isError ? (
        <ErrorState onRetry={query.refetch} />
      ) : (
        <Card label={t('region.label')}>
          <ListRow
            icon="map-outline"
            title={region?.name ?? ''}
            subtitle={
              query.currentData
                ? t('region.count', toCountOptions(format, objectIds.length))
                : t('common:loading')
            }
          />
          <Text color="textMuted">{t('region.description')}</Text>
        </Card>
      )}
      {company && <ArchiveCard company={company} />}
      <ExportSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        objectCount={objectIds.length}
        listObjectIds={() => objectIds}
      />
    </Screen>
  );
}
