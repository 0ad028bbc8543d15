import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Keeps the label for screen readers only, for fields in a labelled row. */
  isLabelHidden?: boolean;
  /** Shown opposite the label. */
  labelAccessory?: ReactNode;
  hint?: string;
  isDisabled?: boolean;
}
