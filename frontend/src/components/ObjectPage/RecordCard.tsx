import type { GeoObject } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales';
import { Card } from '../Card';
import { useAuthorName } from '../hooks/useAuthorName';
import { ListRow } from '../ListRow';

export function RecordCard({ object }: { object: GeoObject }): ReactElement {
  const { t } = useTranslation('objects');
  const format = useFormat();
  const router = useRouter();
  const getAuthorName = useAuthorName(object.companyId);

  return (
    <Card variant="list">
      <ListRow
        icon="person-outline"
        title={t('detail.createdBy', {
          author: getAuthorName(object.createdBy),
        })}
        subtitle={format.dateTime(object.createdAt)}
      />
      <ListRow
        icon="time-outline"
        title={t('action.history')}
        subtitle={t('detail.lastChange', {
          time: format.dateTime(object.updatedAt),
          author: getAuthorName(object.updatedBy),
        })}
        hasChevron
        onPress={() => {
          router.push(`/objects/${object.id}/history`);
        }}
      />
    </Card>
  );
}
