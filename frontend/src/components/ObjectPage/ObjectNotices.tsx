import type { GeoObject } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestrictions } from '../../store';
import { Notice } from '../Notice';
import { RestrictedNotice } from '../RestrictedNotice';

export function ObjectNotices({
  object,
}: {
  object: GeoObject;
}): ReactElement | null {
  const { t } = useTranslation('objects');
  const router = useRouter();
  const area = useRestrictions([object.id])?.[object.id];

  if (object.deleted) {
    return (
      <Notice
        tone="danger"
        icon="trash"
        title={t('detail.deletedTitle')}
        message={t('detail.deletedMessage')}
      />
    );
  }
  if (object.archived) {
    return (
      <Notice
        tone="info"
        icon="archive"
        title={t('detail.archivedTitle')}
        message={t('detail.archivedMessage')}
      />
    );
  }
  if (!area) return null;

  const openAreaAction = {
    label: t('restriction.openArea', { areaName: area.name }),
    onPress: () => {
      router.push(`/objects/${area.id}`);
    },
  };
  return (
    <RestrictedNotice
      object={object}
      area={area}
      action={area.id === object.id ? undefined : openAreaAction}
    />
  );
}
