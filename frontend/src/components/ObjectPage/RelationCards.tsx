import { isActiveObject, type GeoObject } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listChildObjects, type ObjectList } from '../../database';
import { localApi, useDocument } from '../../store';
import { Button } from '../Button';
import { Card } from '../Card';
import { ObjectRow } from '../ObjectRow';
import { Text } from '../Text';
import { useFormat } from '../../locales';

const INITIAL_CHILD_COUNT = 5;
const CHILD_COUNT_STEP = 25;

const { useListChildObjectsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listChildObjects: build.query<
      ObjectList,
      { parentId: string; limit: number }
    >({
      query:
        ({ parentId, limit }) =>
        (reader) =>
          listChildObjects(reader, parentId, limit),
      providesTags: ['geoObject'],
    }),
  }),
});

function LinkedObjectRow({ object }: { object: GeoObject }): ReactElement {
  const router = useRouter();

  return (
    <ObjectRow
      object={object}
      onPress={() => {
        router.push(`/objects/${object.id}`);
      }}
    />
  );
}

/** A deleted or archived parent counts as none, even before the server has cleared `parentId`. */
export function ParentCard({
  object,
}: {
  object: GeoObject;
}): ReactElement | null {
  const { t } = useTranslation('objects');
  const { data: parent } = useDocument('geoObject', object.parentId);
  if (!parent || !isActiveObject(parent)) return null;

  return (
    <Card variant="list" label={t('field.parentId')}>
      <LinkedObjectRow object={parent} />
    </Card>
  );
}

export function ChildrenCard({
  object,
}: {
  object: GeoObject;
}): ReactElement | null {
  const { t } = useTranslation('objects');
  const format = useFormat();
  const [limit, setLimit] = useState(INITIAL_CHILD_COUNT);
  const { data } = useListChildObjectsQuery({ parentId: object.id, limit });
  if (!data?.totalCount || !isActiveObject(object)) return null;

  return (
    <Card
      variant="list"
      label={t('detail.children')}
      accessory={<Text variant="label">{format.number(data.totalCount)}</Text>}
    >
      {data.objects.map((child) => (
        <LinkedObjectRow key={child.id} object={child} />
      ))}
      {data.totalCount > limit && (
        <Button
          variant="text"
          label={t('detail.showMore')}
          onPress={() => {
            setLimit(limit + CHILD_COUNT_STEP);
          }}
        />
      )}
    </Card>
  );
}
