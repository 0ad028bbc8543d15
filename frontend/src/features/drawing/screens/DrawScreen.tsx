import { OBJECT_TYPES } from '@standbook/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DeniedState,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
} from '../../../components';
import {
  selectRegionId,
  useAppSelector,
  useDocument,
  usePermissions,
} from '../../../store';
import { DrawingEditor } from '../components/DrawingEditor';

/** `?type=` draws a new object, `?objectId=` edits a saved one, and neither measures. */
export function DrawScreen(): ReactElement {
  const { t } = useTranslation('drawing');
  const params = useLocalSearchParams<{ type?: string; objectId?: string }>();
  const { role, can } = usePermissions();
  const currentRegionId = useAppSelector(selectRegionId);
  const objectQuery = useDocument('geoObject', params.objectId);
  const savedObject = objectQuery.data ?? null;

  const objectId = params.objectId ?? null;
  const regionId = savedObject?.regionId ?? currentRegionId;
  const objectType =
    savedObject?.type ??
    OBJECT_TYPES.find((type) => type === params.type) ??
    null;
  const target = useMemo(
    () => (regionId ? { regionId, objectType, objectId } : null),
    [regionId, objectType, objectId],
  );

  const renderState = (state: ReactElement): ReactElement => (
    <Screen title={t('title.screen')} leading="close">
      {state}
    </Screen>
  );

  if (objectQuery.isError)
    return renderState(<ErrorState onRetry={objectQuery.refetch} />);
  if (!target || !role || objectQuery.isLoading)
    return renderState(<LoadingState />);
  if (objectId && (!savedObject || savedObject.deleted)) {
    return renderState(
      <EmptyState
        icon="map-outline"
        title={t('draft.objectMissingTitle')}
        message={t('draft.objectMissingMessage')}
      />,
    );
  }
  if (objectType && !can(objectType, objectId ? 'u' : 'c'))
    return renderState(<DeniedState />);
  return <DrawingEditor target={target} savedObject={savedObject} />;
}
