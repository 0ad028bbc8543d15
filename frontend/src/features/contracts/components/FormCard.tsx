import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './ContractForm.styles';

interface FormCardProps {
  label: string;
  children: ReactNode;
  testID?: string;
}

export function FormCard({
  label,
  children,
  testID,
}: FormCardProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Card label={label} style={styles.card} testID={testID}>
      {children}
    </Card>
  );
}
