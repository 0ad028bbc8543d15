import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '../../../components';
import { CompanyForm } from '../components/CompanyForm';

export function PaymentScreen(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <CompanyForm
      page="payment"
      renderFields={(fieldProps) => (
        <>
          <TextField
            {...fieldProps}
            name="paymentTerms"
            label={t('fields.paymentTerms.label')}
            hint={t('fields.paymentTerms.hint')}
            multiline
          />
          <TextField
            {...fieldProps}
            name="bankDetails"
            label={t('fields.bankDetails.label')}
            hint={t('fields.bankDetails.hint')}
            autoCorrect={false}
            multiline
          />
          <TextField
            {...fieldProps}
            name="taxNumber"
            label={t('fields.taxNumber.label')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <NumberField
            {...fieldProps}
            name="vatRatePercent"
            label={t('fields.vatRatePercent.label')}
            hint={t('fields.vatRatePercent.hint')}
            unit="%"
          />
        </>
      )}
    />
  );
}
