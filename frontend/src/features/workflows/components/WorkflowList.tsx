import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Divider,
  ErrorState,
  LoadingState,
  Text,
  WorkflowRow,
} from '../../../components';
import type { WorkflowFilter } from '../../../database';
import { toCountOptions, useFormat } from '../../../locales';
import { useListWorkflowsQuery, useReadableTypes } from '../../../store';
import { useStyles } from '../../../theme';
import { createStyles } from './WorkflowList.styles';

const PAGE_SIZE = 100;

interface WorkflowListProps {
  filter: WorkflowFilter;
  emptyState: ReactElement;
}

export function WorkflowList({
  filter,
  emptyState,
}: WorkflowListProps): ReactElement {
  const { t } = useTranslation('workflows');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const readableTypes = useReadableTypes();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, isError, refetch } = useListWorkflowsQuery({
    filter,
    readableTypes,
    limit,
  });
  if (isError) return <ErrorState onRetry={refetch} />;
  if (!data) return <LoadingState />;
  if (data.totalCount === 0) return emptyState;

  return (
    <View style={styles.list}>
      <Text variant="label" style={styles.total}>
        {t('count', toCountOptions(format, data.totalCount))}
      </Text>
      <Divider />
      <FlashList
        data={data.items}
        keyExtractor={({ workflow }) => workflow.id}
        renderItem={({ item }) => (
          <WorkflowRow item={item} style={styles.row} />
        )}
        ItemSeparatorComponent={Divider}
        onEndReached={() => {
          if (data.totalCount > data.items.length)
            setLimit(data.items.length + PAGE_SIZE);
        }}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}
