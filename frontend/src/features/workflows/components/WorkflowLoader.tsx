import type { Workflow } from '@standbook/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DeniedState,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
} from '../../../components';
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
  const { data: workflow, isError, refetch } = useDocument('workflow', id);
  if (isAllowed && workflow && !workflow.deleted) return children(workflow);

  function renderState(): ReactElement {
    if (!isAllowed) return <DeniedState />;
    if (isError) return <ErrorState onRetry={refetch} />;
    if (workflow === undefined) return <LoadingState />;
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
      />
    );
  }

  return <Screen title={t('one')}>{renderState()}</Screen>;
}
