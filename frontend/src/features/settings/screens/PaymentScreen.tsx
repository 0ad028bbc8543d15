import type { ReactElement } from 'react';
import { NumberField, TextField } from '../../../components';
import { CompanyForm } from '../components/CompanyForm';

export function PaymentScreen(): ReactElement {
  return (
    <CompanyForm
      page="payment"
      renderFields={(getFieldProps) => (
        <>
          <TextField {...getFieldProps('paymentTerms')} multiline />
          <TextField
            {...getFieldProps('bankDetails')}
            autoCorrect={false}
            multiline
          />
          <TextField
            {...getFieldProps('taxNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <NumberField {...getFieldProps('vatRatePercent')} unit="%" />
        </>
      )}
    />
  );
}
