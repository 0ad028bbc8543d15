import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Text, useRunAction } from '../../../components';
import { useApiClient } from '../../../store';

export function ProCard({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation('licence');
  const api = useApiClient();
  const runAction = useRunAction();
  const [status, setStatus] = useState<'idle' | 'sending' | 'sent'>('idle');

  async function requestPro(): Promise<void> {
    setStatus('sending');
    const isSent = await runAction(() => api.support.requestPro(companyId));
    setStatus(isSent ? 'sent' : 'idle');
  }

  return (
    <Card label={t('pro.title')}>
      <Text>{t('pro.message')}</Text>
      {status === 'sent' ? (
        <Notice tone="success" message={t('pro.requested')} />
      ) : (
        <Button
          variant="outline"
          icon="sparkles-outline"
          label={t('pro.request')}
          isLoading={status === 'sending'}
          onPress={requestPro}
        />
      )}
    </Card>
  );
}
