import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../../../components';

export function CodeField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof TextField<Values, Output>>,
): ReactElement {
  return (
    <TextField
      placeholder="XXXX-XXXX-XXXX"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
