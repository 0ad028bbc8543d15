import type { GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument, usePermissions } from '../../store';
import { Screen } from '../Screen';
import { UnavailableState } from '../States';

interface ObjectLoaderProps {
  objectId: string;
  /** The permission on the object's type that the screen needs. */
  action?: 'r' | 'u';
  /** Returns a whole screen. It is called again whenever the object changes. */
  children: (object: GeoObject) => ReactElement;
}

/** Shows the loading, error, missing and denied screens of any route about one object. */
export function ObjectLoader({
  objectId,
  action = 'r',
  children,
}: ObjectLoaderProps): ReactElement {
  const { t } = useTranslation('objects');
  const { can } = usePermissions();
  const query = useDocument('geoObject', objectId);
  const object = query.data;
  const isAllowed = !object || can(object.type, action);
  if (object && isAllowed) return children(object);

  return (
    <Screen title={t('detail.title')}>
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
