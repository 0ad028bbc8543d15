import { findLandUseContract, type LandUse } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocuments, usePermissions } from '../../store';
import { useStyles } from '../../theme';
import { usePermissionGuard } from '../hooks/usePermissionGuard';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { createStyles } from './LandUseContractLink.styles';

interface LandUseContractLinkProps {
  /** A saved row. */
  landUse: Pick<LandUse, 'id' | 'parcelId' | 'useType'>;
}

/** Opens the row's usage contract, or the editor when it has none. */
export function LandUseContractLink({
  landUse,
}: LandUseContractLinkProps): ReactElement | null {
  const { t } = useTranslation(['contracts', 'terms']);
  const styles = useStyles(createStyles);
  const router = useRouter();
  const { can } = usePermissions();
  const checkPermission = usePermissionGuard();
  const { data: contracts } = useDocuments('contract', {
    ownerIds: [landUse.parcelId],
  });
  if (!contracts || !can('contract', 'r')) return null;

  const contract = findLandUseContract(contracts, landUse.id);
  const label =
    contract?.kind === 'usage'
      ? `${t(`terms:usageKind.${contract.usageKind}`)} · ${t(`terms:contractStatus.${contract.status}`)}`
      : t('card.addUsage');

  function openContract(): void {
    if (contract) router.push(`/contracts/${contract.id}`);
    else if (checkPermission(['contract'], 'c'))
      router.push(`/contracts/new?landUseId=${landUse.id}`);
  }

  return (
    <Touchable
      aria-label={`${t(`terms:landUseType.${landUse.useType}`)}: ${label}`}
      hitSlop={12}
      onPress={openContract}
      style={styles.link}
    >
      <Text variant="captionStrong" color="primary" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} color="primary" />
    </Touchable>
  );
}
