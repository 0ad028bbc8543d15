import {
  isActiveObject,
  roundToHectares,
  type Parcel,
} from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../locales';
import { useStyles } from '../../theme';
import { Card } from '../Card';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { IconButton } from '../IconButton';
import { KeyValueRow } from '../KeyValueRow';
import { Text } from '../Text';
import { createStyles } from './ParcelPage.styles';

export function CadastreCard({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation(['parcels', 'common']);
  const format = useFormat();
  const styles = useStyles(createStyles);
  const router = useRouter();
  const checkPermission = usePermissionGuard();
  const { district, districtCode, section, number, officialAreaM2 } =
    parcel.attrs;
  const values = {
    district: [district, districtCode].filter(Boolean).join(' · '),
    section,
    number,
    measuredArea: format.area(parcel.areaHa, parcel.areaM2),
    officialArea:
      officialAreaM2 === undefined
        ? undefined
        : format.area(roundToHectares(officialAreaM2), officialAreaM2),
  };
  const fields = Object.keys(values) as (keyof typeof values)[];

  const editButton = isActiveObject(parcel) && (
    <View style={styles.headerButton}>
      <IconButton
        variant="plain"
        icon="create-outline"
        color="primary"
        label={t('common:edit')}
        onPress={() => {
          if (checkPermission(['parcel'], 'u'))
            router.push(`/objects/${parcel.id}/edit`);
        }}
      />
    </View>
  );

  return (
    <Card label={t('cadastre.title')} accessory={editButton}>
      <View>
        {fields.map((field) =>
          values[field] ? (
            <KeyValueRow
              key={field}
              label={t(`field.${field}`)}
              value={values[field]}
            />
          ) : null,
        )}
      </View>
      {!(values.district && number) && (
        <Text variant="caption" color="textMuted">
          {t('cadastre.incomplete')}
        </Text>
      )}
    </Card>
  );
}
