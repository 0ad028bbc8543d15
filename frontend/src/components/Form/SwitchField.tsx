import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isDisabled,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label={label} isLabelHidden error={fieldState.error?.message}>
      <SwitchRow
        label={label}
        description={hint}
        value={Boolean(field.value)}
        isDisabled={isDisabled}
        onChange={field.onChange}
      />
    </Field>
  );
}
