import type { GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

type NamedObject = Pick<GeoObject, 'id' | 'name'>;

interface RestrictedNoticeProps {
  object: NamedObject;
  /** The inactive other area that restricts `object`; it may be `object` itself. */
  area: NamedObject;
  action?: { label: string; onPress: () => unknown };
}

export function RestrictedNotice({
  object,
  area,
  action,
}: RestrictedNoticeProps): ReactElement {
  const { t } = useTranslation('objects');

  return (
    <Notice
      icon="lock-closed"
      title={t('restriction.title', { name: object.name })}
      message={
        area.id === object.id
          ? t('restriction.itself')
          : t('restriction.inside', { areaName: area.name })
      }
      action={action}
    />
  );
}
