import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Screen,
  UnavailableState,
  useFindSitePlanQuery,
} from '../../../components';
import { usePermissions } from '../../../store';
import { NewSiteForm } from '../components/NewSiteForm';

export function NewFellingSiteScreen(): ReactElement {
  const { t } = useTranslation('fellingSites');
  const router = useRouter();
  const isAllowed = usePermissions().can('fellingSite', 'c');
  const params = useLocalSearchParams<{ ids?: string }>();
  const ids = params.ids?.split(',') ?? [];
  const query = useFindSitePlanQuery(ids);
  if (isAllowed && query.data) {
    return <NewSiteForm plan={query.data} selectedCount={ids.length} />;
  }

  return (
    <Screen title={t('create.title')} leading="close">
      <UnavailableState
        isAllowed={isAllowed}
        query={query}
        icon="mci:axe"
        title={t('create.emptyTitle')}
        message={t('create.emptyMessage')}
        action={{
          label: t('create.draw'),
          icon: 'mci:vector-polyline-edit',
          onPress: () => router.replace('/draw?type=fellingSite'),
        }}
      />
    </Screen>
  );
}
