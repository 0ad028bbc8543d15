import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> &
  Omit<InputProps, 'accessibilityLabel' | 'value' | 'onChangeText' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  labelAccessory,
  hint,
  isDisabled = false,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      labelAccessory={labelAccessory}
      hint={hint}
      error={fieldState.error?.message}
    >
      <Input
        {...inputProps}
        ref={ref}
        accessibilityLabel={label}
        value={typeof value === 'string' ? value : ''}
        onChangeText={onChange}
        onBlur={onBlur}
        editable={!isDisabled}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
