import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  MiniMap,
  ObjectRow,
  Row,
  useShowOnMap,
} from '../../../components';
import { useDocument, useWorkspace } from '../../../store';

const MAP_HEIGHT = 132;

export function ParcelResultCard({
  parcelId,
}: {
  parcelId: string;
}): ReactElement | null {
  const { t } = useTranslation('parcels');
  const router = useRouter();
  const showOnMap = useShowOnMap();
  const { organisation } = useWorkspace();
  const { data: parcel } = useDocument('geoObject', parcelId);
  if (!parcel) return null;

  const region = organisation.regions.find(({ id }) => id === parcel.regionId);

  function openParcel(): void {
    router.push(`/objects/${parcelId}`);
  }

  return (
    <Card
      label={t('search.foundIn', { regionName: region?.name })}
      testID="parcel-result"
    >
      <MiniMap object={parcel} height={MAP_HEIGHT} />
      <ObjectRow object={parcel} onPress={openParcel} />
      <Row>
        <Button
          variant="outline"
          label={t('search.showOnMap')}
          onPress={() => showOnMap([parcel.id], parcel.regionId)}
        />
        <Button
          variant="outline"
          label={t('search.open')}
          onPress={openParcel}
        />
      </Row>
    </Card>
  );
}
