import {
  getContractTitle,
  isActiveObject,
  type Contract,
  type ContractStatus,
  type GeoObject,
} from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listObjectContracts } from '../../database';
import { useFormat } from '../../locales';
import { localApi, usePermissions } from '../../store';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { ListRow } from '../ListRow';
import type { Tone } from '../tones';

const STATUS_TONES: Record<ContractStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  signed: 'success',
  void: 'danger',
};

const { useListObjectContractsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listObjectContracts: build.query<
      Contract[],
      Pick<GeoObject, 'id' | 'regionId'>
    >({
      query: (object) => (reader) => listObjectContracts(reader, object),
      providesTags: ['contract'],
    }),
  }),
});

function ContractRow({
  contract,
  objectId,
}: {
  contract: Contract;
  objectId: string;
}): ReactElement {
  const { t } = useTranslation('terms');
  const format = useFormat();
  const router = useRouter();
  const title = contract.parties.buyer.name;
  const status = t(`contractStatus.${contract.status}`);
  const subtitle = [
    getContractTitle(contract, format.language),
    contract.ownerObjectId === objectId
      ? format.date(contract.signature?.signedAt ?? contract.createdAt)
      : contract.subject.name,
  ].join(' · ');

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, subtitle, status].join(', ')}
      trailing={<Badge label={status} tone={STATUS_TONES[contract.status]} />}
      onPress={() => router.push(`/contracts/${contract.id}`)}
    />
  );
}

/** The contracts of `object` and those that name it as a parent. A felling site can add one. */
export function ContractsCard({
  object,
}: {
  object: GeoObject;
}): ReactElement | null {
  const { t } = useTranslation('contracts');
  const router = useRouter();
  const { can } = usePermissions();
  const checkPermission = usePermissionGuard();
  const { id, regionId } = object;
  const { data: contracts } = useListObjectContractsQuery({ id, regionId });
  const canAdd = object.type === 'fellingSite' && isActiveObject(object);
  if (!contracts || !can('contract', 'r')) return null;
  if (contracts.length === 0 && !canAdd) return null;

  function openEditor(): void {
    if (checkPermission(['contract'], 'c'))
      router.push(`/contracts/new?fellingSiteId=${id}`);
  }

  return (
    <Card variant="list" label={t('card.label')} testID="contracts-card">
      {contracts.map((contract) => (
        <ContractRow key={contract.id} contract={contract} objectId={id} />
      ))}
      {canAdd && (
        <ListRow
          icon="add"
          title={t('card.add')}
          titleColor="primary"
          subtitle={contracts.length === 0 ? t('card.addHint') : undefined}
          onPress={openEditor}
        />
      )}
    </Card>
  );
}
