import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../store';
import { Button } from '../Button';
import { useRunAction } from '../hooks/useRunAction';

export function RequestProButton({
  companyId,
  variant,
}: {
  companyId: string;
  variant?: 'outline';
}): ReactElement {
  const { t } = useTranslation('contracts');
  const api = useApiClient();
  const runAction = useRunAction();
  const [status, setStatus] = useState<'idle' | 'sending' | 'sent'>('idle');

  async function requestPro(): Promise<void> {
    setStatus('sending');
    const isSent = await runAction(
      () => api.support.requestPro(companyId),
      t('upgrade.requestSent'),
    );
    setStatus(isSent ? 'sent' : 'idle');
  }

  return (
    <Button
      variant={variant}
      icon={status === 'sent' ? 'checkmark' : 'mail-outline'}
      label={t(status === 'sent' ? 'upgrade.requested' : 'upgrade.request')}
      isLoading={status === 'sending'}
      isDisabled={status === 'sent'}
      onPress={requestPro}
    />
  );
}
