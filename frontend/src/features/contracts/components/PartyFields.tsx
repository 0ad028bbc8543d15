import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, TextField } from '../../../components';
import type { TermsControl } from '../lib/contractForm';
import { FormCard } from './FormCard';

interface PartyFieldsProps {
  control: TermsControl;
  party: 'seller' | 'buyer';
  label: string;
  /** Shown below the name. */
  suggestions?: ReactNode;
}

export function PartyFields({
  control,
  party,
  label,
  suggestions,
}: PartyFieldsProps): ReactElement {
  const { t } = useTranslation('contracts');

  return (
    <FormCard label={label} testID={`${party}-fields`}>
      <TextField
        control={control}
        name={`parties.${party}.name`}
        label={t('form.name')}
        autoCapitalize="words"
      />
      {suggestions}
      <TextField
        control={control}
        name={`parties.${party}.address`}
        label={t('form.address')}
        multiline
      />
      <EmailField
        control={control}
        name={`parties.${party}.email`}
        label={t('form.email')}
        hint={t(`form.emailHint.${party}`)}
        autoComplete="off"
      />
    </FormCard>
  );
}
