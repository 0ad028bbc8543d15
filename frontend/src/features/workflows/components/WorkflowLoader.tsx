import type { Workflow } from '@standbook/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, UnavailableState } from '../../../components';
import { useDocument, usePermissions } from '../../../store';

interface WorkflowLoaderProps {
  action: 'r' | 'u';
  /** Returns a whole screen. */
  children: (workflow: Workflow) => ReactElement;
}

/** Shows the loading, error, missing and denied screens for the route's workflow. */
export function WorkflowLoader({
  action,
  children,
}: WorkflowLoaderProps): ReactElement {
  const { t } = useTranslation('workflows');
  const { id } = useLocalSearchParams<{ id: string }>();
  const isAllowed = usePermissions().can('workflow', action);
  const query = useDocument('workflow', id);
  const workflow = query.data;
  if (isAllowed && workflow && !workflow.deleted) return children(workflow);

  return (
    <Screen title={t('one')}>
      <UnavailableState
        isAllowed={isAllowed}
        query={query}
        icon="help-circle-outline"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
      />
    </Screen>
  );
}
