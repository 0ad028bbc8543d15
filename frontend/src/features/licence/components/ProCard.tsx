import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RequestProButton, Text } from '../../../components';

export function ProCard({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation('licence');

  return (
    <Card label={t('pro.title')}>
      <Text>{t('pro.message')}</Text>
      <RequestProButton companyId={companyId} variant="outline" />
    </Card>
  );
}
