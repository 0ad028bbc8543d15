import { skipToken } from '@reduxjs/toolkit/query';
import type { GeoObject } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../locales';
import {
  useListWorkflowsQuery,
  usePermissions,
  useReadableTypes,
} from '../../store';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { NewWorkflowButton, WorkflowRow } from '../Workflows';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 25;

interface WorkflowsCardProps {
  object: GeoObject;
  /** For a page whose footer has another main action. */
  hasNewButton: boolean;
}

export function WorkflowsCard({
  object,
  hasNewButton,
}: WorkflowsCardProps): ReactElement | null {
  const { t } = useTranslation('workflows');
  const format = useFormat();
  const { can } = usePermissions();
  const readableTypes = useReadableTypes();
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
  const filter = { regionId: object.regionId, objectId: object.id };
  const { data } = useListWorkflowsQuery(
    can('workflow', 'r') ? { filter, readableTypes, limit } : skipToken,
  );
  if (!data || (data.totalCount === 0 && !hasNewButton)) return null;

  return (
    <Card
      variant="list"
      label={t('title')}
      accessory={<Text variant="label">{format.number(data.totalCount)}</Text>}
    >
      {data.items.map((item) => (
        <WorkflowRow key={item.workflow.id} item={item} />
      ))}
      {data.totalCount > limit && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setLimit(limit + ROW_COUNT_STEP)}
        />
      )}
      {hasNewButton && (
        <NewWorkflowButton
          variant="text"
          targetIds={[object.id]}
          regionId={object.regionId}
        />
      )}
    </Card>
  );
}
