import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DeniedState,
  EmptyState,
  ErrorState,
  LoadingState,
  NewWorkflowButton,
  Screen,
  SyncBanner,
} from '../../../components';
import {
  useCountWorkflowsQuery,
  usePermissions,
  useWorkspace,
} from '../../../store';
import { WorkflowFilterChips } from '../components/WorkflowFilterChips';
import { WorkflowList } from '../components/WorkflowList';
import { INITIAL_LIST_FILTERS, NO_LIST_FILTERS } from '../lib/listFilters';

function RegionWorkflows({ regionId }: { regionId: string }): ReactElement {
  const { t } = useTranslation('workflows');
  const { member } = useWorkspace();
  const { can } = usePermissions();
  const [filters, setFilters] = useState(INITIAL_LIST_FILTERS);
  const {
    data: workflowCount,
    isError,
    refetch,
  } = useCountWorkflowsQuery({ regionId });
  if (isError) return <ErrorState onRetry={refetch} />;
  if (workflowCount === undefined) return <LoadingState />;
  if (workflowCount === 0) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title={t('list.emptyTitle')}
        message={t(
          can('workflow', 'c')
            ? 'list.emptyMessage'
            : 'list.emptyReadOnlyMessage',
        )}
      />
    );
  }

  const { isMine, ...fieldFilters } = filters;
  const filter = {
    ...fieldFilters,
    regionId,
    assigneeId: isMine ? member?.id : undefined,
  };
  return (
    <>
      <WorkflowFilterChips filters={filters} onChange={setFilters} />
      <WorkflowList
        // The key scrolls a new result to its top.
        key={JSON.stringify(filter)}
        filter={filter}
        emptyState={
          <EmptyState
            icon="funnel-outline"
            title={t('list.noMatchTitle')}
            message={t('list.noMatchMessage')}
            action={{
              label: t('list.showAll'),
              onPress: () => setFilters(NO_LIST_FILTERS),
            }}
          />
        }
      />
    </>
  );
}

export function WorkflowsScreen(): ReactElement {
  const { t } = useTranslation('workflows');
  const { region } = useWorkspace();
  const canRead = usePermissions().can('workflow', 'r');

  return (
    <Screen
      isScrollable={false}
      leading="menu"
      title={t('title')}
      subtitle={<SyncBanner prefix={region?.name} />}
      footer={canRead ? <NewWorkflowButton targetIds={[]} /> : undefined}
    >
      {canRead && region ? (
        <RegionWorkflows key={region.id} regionId={region.id} />
      ) : (
        <DeniedState />
      )}
    </Screen>
  );
}
