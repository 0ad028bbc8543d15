import type { Conflict, Contract } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, useRunAction } from '../../../components';
import { useSyncClient } from '../../../store';

interface LockedContractConflictProps {
  conflict: Conflict;
  /** Signed or void, so the losing revision cannot be restored. */
  contract: Contract;
}

export function LockedContractConflict({
  conflict,
  contract,
}: LockedContractConflictProps): ReactElement {
  const { t } = useTranslation('contracts');
  const router = useRouter();
  const runAction = useRunAction();
  const syncClient = useSyncClient();
  const { losingContent } = conflict;
  const lateSignature =
    losingContent.entity === 'contract' && losingContent.status === 'signed'
      ? losingContent.signature
      : null;
  const consequence = lateSignature
    ? t('conflict.lateSignature', { name: lateSignature.signerName })
    : t('conflict.lateEdit');

  return (
    <>
      <Notice
        tone={lateSignature ? 'warning' : 'info'}
        message={`${t('conflict.reason')} ${consequence}`}
      />
      <Row>
        <Button
          variant="outline"
          label={t('conflict.open')}
          onPress={() => router.push(`/contracts/${contract.id}/history`)}
        />
        <Button
          variant="outline"
          label={t('conflict.dismiss')}
          onPress={() => runAction(() => syncClient.dismissConflict(conflict))}
        />
      </Row>
    </>
  );
}
