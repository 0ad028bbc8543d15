import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { createStyles } from './Form.styles';

interface FieldLayoutProps {
  label: string;
  isLabelHidden?: boolean;
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above any control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  labelAccessory,
  hint,
  error,
  children,
}: FieldLayoutProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelLine}>
          <Text variant="bodyStrong" style={[styles.fill, styles.label]}>
            {label}
          </Text>
          {labelAccessory}
        </View>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
