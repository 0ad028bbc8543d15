import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, UnavailableState } from '../../../components';
import { usePermissions, useWmsLayers } from '../../../store';
import { EditLayerForm } from '../components/EditLayerForm';

export function EditWmsLayerScreen(): ReactElement {
  const { t } = useTranslation('wms');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isAdministrator } = usePermissions();
  const query = useWmsLayers();
  const layer = query.data?.find((candidate) => candidate.id === id);

  if (layer && isAdministrator) return <EditLayerForm key={id} layer={layer} />;

  return (
    <Screen title={t('title')}>
      <UnavailableState
        isAllowed={isAdministrator}
        query={query}
        icon="layers-outline"
        title={t('list.notFound')}
      />
    </Screen>
  );
}
