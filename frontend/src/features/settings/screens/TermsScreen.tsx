import type { ReactElement } from 'react';
import { TextField } from '../../../components';
import { useStyles } from '../../../theme';
import { CompanyForm } from '../components/CompanyForm';
import { createStyles } from './TermsScreen.styles';

export function TermsScreen(): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <CompanyForm
      page="terms"
      renderFields={(getFieldProps) => (
        <TextField
          {...getFieldProps('conditions')}
          multiline
          style={styles.conditions}
        />
      )}
    />
  );
}
