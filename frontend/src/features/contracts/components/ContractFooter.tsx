import { listSignatureMethods, type Contract } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, usePermissionGuard } from '../../../components';
import type { LifecycleActions } from '../hooks/useLifecycleActions';
import { useSigningActions } from '../hooks/useSigningActions';
import { useTierAccess } from '../hooks/useTierAccess';

interface ContractFooterProps {
  contract: Contract;
  actions: LifecycleActions;
  onExport: () => unknown;
}

export function ContractFooter({
  contract,
  actions,
  onExport,
}: ContractFooterProps): ReactElement {
  const { t } = useTranslation(['contracts', 'pdf']);
  const router = useRouter();
  const checkPermission = usePermissionGuard();
  const hasTierAccess = useTierAccess(contract.kind);
  const { signOnDevice, send, isSending } = useSigningActions(contract);

  function renderExportButton(variant: 'filled' | 'outline'): ReactElement {
    return (
      <Button
        variant={variant}
        icon="share-outline"
        label={t('pdf:export')}
        onPress={onExport}
      />
    );
  }

  function recordPaperSignature(): void {
    if (checkPermission(['contract'], 'u'))
      router.push(`/contracts/${contract.id}/paper`);
  }

  if (!hasTierAccess) return renderExportButton('filled');
  if (contract.status === 'signed') {
    return (
      <>
        {renderExportButton('filled')}
        <Button
          variant="outline"
          icon="copy-outline"
          label={t('action.voidAndRedraft')}
          onPress={actions.voidAndRedraft}
        />
      </>
    );
  }
  if (contract.status === 'void') {
    return (
      <Row fitsContent>
        {renderExportButton('outline')}
        <Button
          icon="copy-outline"
          label={t('action.redraft')}
          onPress={actions.redraft}
        />
      </Row>
    );
  }
  if (!listSignatureMethods(contract).includes('device')) {
    return (
      <>
        <Button
          icon="scan-outline"
          label={t('action.paper')}
          onPress={recordPaperSignature}
        />
        {renderExportButton('outline')}
      </>
    );
  }
  const isSent = contract.status === 'sent';
  return (
    <>
      <Button
        icon="mci:draw"
        label={t('action.signOnDevice')}
        isDisabled={isSending}
        onPress={signOnDevice}
      />
      <Row fitsContent>
        {renderExportButton('outline')}
        <Button
          variant="outline"
          label={t(isSent ? 'action.sendAgain' : 'action.send')}
          isLoading={isSending}
          onPress={send}
        />
      </Row>
    </>
  );
}
