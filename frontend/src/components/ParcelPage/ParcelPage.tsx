import type { LandUse, Owner, Parcel } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocuments } from '../../store';
import { Card } from '../Card';
import { ObjectPage } from '../ObjectPage';
import { Screen } from '../Screen';
import { ErrorState, LoadingState } from '../States';
import { Text } from '../Text';
import { CadastreCard } from './CadastreCard';
import { LandUseActions } from './LandUseActions';
import { LandUseCard } from './LandUseCard';
import { OwnersCard } from './OwnersCard';
import { useLandUseForm } from './useLandUseForm';

interface LoadedParcelPageProps {
  parcel: Parcel;
  landUses: LandUse[];
  owners: Owner[];
}

function LoadedParcelPage({
  parcel,
  landUses,
  owners,
}: LoadedParcelPageProps): ReactElement {
  const { t } = useTranslation('parcels');
  const form = useLandUseForm(parcel, landUses);

  return (
    <ObjectPage
      object={parcel}
      hasFigures={false}
      formActions={<LandUseActions form={form} />}
    >
      <CadastreCard parcel={parcel} />
      <OwnersCard parcel={parcel} owners={owners} />
      <LandUseCard parcel={parcel} form={form} />
      {parcel.attrs.notes ? (
        <Card label={t('field.notes')}>
          <Text selectable>{parcel.attrs.notes}</Text>
        </Card>
      ) : null}
    </ObjectPage>
  );
}

export function ParcelPage({ parcel }: { parcel: Parcel }): ReactElement {
  const landUses = useDocuments('landUse', { ownerIds: [parcel.id] });
  const owners = useDocuments('owner', { ownerIds: [parcel.id] });
  if (landUses.data && owners.data) {
    return (
      <LoadedParcelPage
        key={parcel.id}
        parcel={parcel}
        landUses={landUses.data}
        owners={owners.data}
      />
    );
  }
  const failedQuery = [landUses, owners].find(({ isError }) => isError);

  return (
    <Screen title={parcel.name}>
      {failedQuery ? (
        <ErrorState onRetry={failedQuery.refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
