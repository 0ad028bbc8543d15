import type { GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { KeyValueRow } from '../KeyValueRow';

export function ExtraDetailsCard({
  object,
}: {
  object: GeoObject;
}): ReactElement | null {
  const { t } = useTranslation('objects');
  const entries = Object.entries(object.attrs.extraDetails ?? {});
  if (entries.length === 0) return null;

  return (
    <Card label={t('field.extraDetails')}>
      {entries.map(([label, value]) => (
        <KeyValueRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
