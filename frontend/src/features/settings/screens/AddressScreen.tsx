import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';
import { CompanyForm } from '../components/CompanyForm';

export function AddressScreen(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <CompanyForm
      page="address"
      renderFields={(fieldProps) => (
        <TextField
          {...fieldProps}
          name="address"
          label={t('fields.address.label')}
          hint={t('fields.address.hint')}
          autoCapitalize="words"
          autoComplete="street-address"
          multiline
        />
      )}
    />
  );
}
