import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  Text,
  useAdministratorGuard,
} from '../../../components';
import {
  usePermissions,
  useVisibleWmsLayers,
  useWmsLayers,
  useWorkspace,
} from '../../../store';
import { LayerRow } from '../components/LayerRow';

export function WmsLayersScreen(): ReactElement {
  const { t } = useTranslation(['wms', 'settings']);
  const router = useRouter();
  const { company } = useWorkspace();
  const { isAdministrator } = usePermissions();
  const runAsAdministrator = useAdministratorGuard();
  const { data: layers, isError, refetch } = useWmsLayers();
  const visibleIds = useVisibleWmsLayers().map(({ id }) => id);

  function renderBody(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!layers) return <LoadingState />;
    if (layers.length === 0) {
      return (
        <EmptyState
          icon="layers-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      );
    }
    return (
      <>
        <Card variant="list" label={t('list.stack')}>
          {[...layers].reverse().map((layer) => (
            <LayerRow
              key={layer.id}
              layer={layer}
              stack={layers}
              isVisible={visibleIds.includes(layer.id)}
            />
          ))}
        </Card>
        <Text variant="caption" color="textMuted">
          {t('list.hint')}
        </Text>
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={company?.name}
      footer={
        <Button
          icon="add"
          label={t('add.title')}
          onPress={() =>
            runAsAdministrator(() => router.push('/settings/wms/new'))
          }
        />
      }
    >
      {!isAdministrator && (
        <Notice
          tone="neutral"
          icon="lock-closed"
          message={t('settings:readOnly')}
        />
      )}
      {renderBody()}
    </Screen>
  );
}
