import { isActiveObject, type Owner, type Parcel } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../locales';
import { useStyles } from '../../theme';
import { Card } from '../Card';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { OwnerSheet } from './OwnerSheet';
import { createStyles } from './ParcelPage.styles';

interface OwnersCardProps {
  parcel: Parcel;
  owners: Owner[];
}

export function OwnersCard({ parcel, owners }: OwnersCardProps): ReactElement {
  const { t } = useTranslation('parcels');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const checkPermission = usePermissionGuard();
  const [sheet, setSheet] = useState<{ owner?: Owner } | null>(null);
  const isActive = isActiveObject(parcel);
  const sortedOwners = [...owners].sort(
    (left, right) =>
      right.share - left.share || left.name.localeCompare(right.name),
  );

  function openSheet(owner?: Owner): void {
    if (checkPermission(['parcel'], owner ? 'u' : 'c')) setSheet({ owner });
  }

  const addButton = isActive && (
    <View style={styles.headerButton}>
      <IconButton
        variant="plain"
        icon="add"
        color="primary"
        label={t('owner.add')}
        onPress={() => openSheet()}
      />
    </View>
  );

  return (
    <>
      <Card
        variant={owners.length > 0 ? 'list' : 'default'}
        label={t('owner.title')}
        accessory={addButton}
      >
        {sortedOwners.map((owner) => (
          <ListRow
            key={owner.id}
            title={owner.name}
            value={format.percent(owner.share)}
            hasChevron={isActive}
            onPress={isActive ? () => openSheet(owner) : undefined}
          />
        ))}
        {owners.length === 0 && (
          <Text color="textMuted">{t('owner.empty')}</Text>
        )}
      </Card>
      {sheet && (
        <OwnerSheet
          parcel={parcel}
          owner={sheet.owner}
          otherOwners={owners.filter(({ id }) => id !== sheet.owner?.id)}
          onClose={() => {
            setSheet(null);
          }}
        />
      )}
    </>
  );
}
