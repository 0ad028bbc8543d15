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
import { usePermissions, useWmsLayers } from '../../../store';
import { EditLayerForm } from '../components/EditLayerForm';

export function EditWmsLayerScreen(): ReactElement {
  const { t } = useTranslation('wms');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isAdministrator } = usePermissions();
  const { data: layers, isError, refetch } = useWmsLayers();
  const layer = layers?.find((candidate) => candidate.id === id);

  if (layer && isAdministrator) return <EditLayerForm key={id} layer={layer} />;

  function renderState(): ReactElement {
    if (!isAdministrator) return <DeniedState />;
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!layers) return <LoadingState />;
    return <EmptyState icon="layers-outline" title={t('list.notFound')} />;
  }

  return <Screen title={t('title')}>{renderState()}</Screen>;
}
