import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components';
import { useStyles } from '../../../theme';
import { CompanyForm } from '../components/CompanyForm';
import { createStyles } from './TermsScreen.styles';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);

  return (
    <CompanyForm
      page="terms"
      renderFields={(fieldProps) => (
        <TextField
          {...fieldProps}
          name="conditions"
          label={t('fields.conditions.label')}
          hint={t('fields.conditions.hint')}
          multiline
          style={styles.conditions}
        />
      )}
    />
  );
}
