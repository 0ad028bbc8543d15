import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup } from '../ChipGroup';
import { toggleValue, type Option } from '../OptionList';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

interface ChipFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'isDisabled'
> {
  options: readonly Option[];
}

/** A choice among few options; an array as the form value allows several. */
export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...layoutProps
}: ChipFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selection = field.value as string | string[] | null | undefined;

  return (
    <Field {...layoutProps} error={fieldState.error?.message}>
      <ChipGroup
        accessibilityLabel={layoutProps.label}
        options={options}
        value={selection}
        onSelect={(value) => {
          field.onChange(
            Array.isArray(selection) ? toggleValue(selection, value) : value,
          );
        }}
      />
    </Field>
  );
}
