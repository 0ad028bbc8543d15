import { MIN_PASSWORD_LENGTH } from '@standbook/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from './PasswordField';
import type { TextFieldProps } from './TextField';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <PasswordField
      autoComplete="new-password"
      hint={t('passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
}
