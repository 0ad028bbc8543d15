import { isContractLocked, type Contract } from '@standbook/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, UnavailableState } from '../../../components';
import { useDocument, usePermissions } from '../../../store';
import { useTierAccess } from '../hooks/useTierAccess';
import { UpgradeScreen } from './UpgradeScreen';

interface ContractLoaderProps {
  /** With `u`, the contract must be open to changes when the screen opens. */
  action?: 'r' | 'u';
  /** Returns a whole screen. It is called again whenever the contract changes. */
  children: (contract: Contract) => ReactElement;
}

type GateProps = Pick<ContractLoaderProps, 'children'> & { contract: Contract };

function EditableGate({ contract, children }: GateProps): ReactElement {
  const { t } = useTranslation(['contracts', 'errors']);
  // A screen that signs the contract must outlast the lock that it causes.
  const [wasLocked] = useState(isContractLocked(contract));
  const hasTierAccess = useTierAccess(contract.kind);

  if (wasLocked) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('state.lockedTitle')}
          message={t('errors:CONTRACT_LOCKED')}
        />
      </Screen>
    );
  }
  return hasTierAccess ? children(contract) : <UpgradeScreen />;
}

/** Shows the loading, error, missing, denied and locked screens of the route's contract. */
export function ContractLoader({
  action = 'r',
  children,
}: ContractLoaderProps): ReactElement {
  const { t } = useTranslation('contracts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { can } = usePermissions();
  const query = useDocument('contract', id);
  const contract = query.data;
  const isAllowed = can('contract', action);

  if (contract && !contract.deleted && isAllowed) {
    return action === 'r' ? (
      children(contract)
    ) : (
      <EditableGate contract={contract}>{children}</EditableGate>
    );
  }

  return (
    <Screen title={t('title')}>
      <UnavailableState
        isAllowed={isAllowed}
        query={query}
        icon="help-circle-outline"
        title={t('state.missingTitle')}
        message={t('state.missingMessage')}
      />
    </Screen>
  );
}
