import type { Company } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, KeyValueRow } from '../../../components';
import { useFormat } from '../../../locales';

export function InvoiceCard({
  company,
}: {
  company: Company;
}): ReactElement | null {
  const { t } = useTranslation('licence');
  const format = useFormat();
  const { lastInvoiceDate, lastInvoiceActiveHa, nextRenewalDate } = company;
  if (lastInvoiceActiveHa === null) return null;

  return (
    <Card>
      {lastInvoiceDate !== null && (
        <KeyValueRow
          label={t('lastInvoice')}
          value={format.date(lastInvoiceDate)}
        />
      )}
      <KeyValueRow
        label={t('invoicedArea')}
        value={format.hectares(lastInvoiceActiveHa)}
      />
      {nextRenewalDate !== null && (
        <KeyValueRow
          label={t('nextRenewal')}
          value={format.date(nextRenewalDate)}
        />
      )}
    </Card>
  );
}
