import type { ReactElement } from 'react';
import { TextField } from '../../../components';
import { CompanyForm } from '../components/CompanyForm';

export function AddressScreen(): ReactElement {
  return (
    <CompanyForm
      page="address"
      renderFields={(getFieldProps) => (
        <TextField
          {...getFieldProps('address')}
          autoCapitalize="words"
          autoComplete="street-address"
          multiline
        />
      )}
    />
  );
}
