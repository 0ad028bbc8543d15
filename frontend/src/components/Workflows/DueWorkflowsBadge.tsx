import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday, useFormat } from '../../locales';
import {
  selectRegionId,
  useAppSelector,
  useCountDueWorkflowsQuery,
  usePermissions,
} from '../../store';
import { Badge } from '../Badge';

export function DueWorkflowsBadge(): ReactElement | null {
  const { t } = useTranslation('workflows');
  const format = useFormat();
  const regionId = useAppSelector(selectRegionId);
  const { can } = usePermissions();
  const { currentData: dueCount } = useCountDueWorkflowsQuery(
    regionId && can('workflow', 'r')
      ? { regionId, today: getToday() }
      : skipToken,
  );
  if (!dueCount) return null;

  return (
    <Badge
      tone="warning"
      label={t('dueCount', { formattedCount: format.number(dueCount) })}
    />
  );
}
