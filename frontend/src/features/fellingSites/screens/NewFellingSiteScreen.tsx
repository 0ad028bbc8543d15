import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DeniedState,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  useFindSitePlanQuery,
} from '../../../components';
import { usePermissions } from '../../../store';
import { NewSiteForm } from '../components/NewSiteForm';

export function NewFellingSiteScreen(): ReactElement {
  const { t } = useTranslation('fellingSites');
  const { can } = usePermissions();
  const params = useLocalSearchParams<{ ids?: string }>();
  const ids = params.ids?.split(',') ?? [];
  const { currentData: plan, isError, refetch } = useFindSitePlanQuery(ids);
  const isAllowed = can('fellingSite', 'c');
  if (isAllowed && plan) {
    return (
      <NewSiteForm
        plan={plan}
        skippedCount={ids.length - plan.sources.length}
      />
    );
  }

  function renderState(): ReactElement {
    if (!isAllowed) return <DeniedState />;
    if (isError) return <ErrorState onRetry={refetch} />;
    if (plan === undefined) return <LoadingState />;
    return (
      <EmptyState
        icon="mci:axe"
        title={t('create.emptyTitle')}
        message={t('create.emptyMessage')}
      />
    );
  }

  return (
    <Screen title={t('create.title')} leading="close">
      {renderState()}
    </Screen>
  );
}
