import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { PickerInput } from '../Input';
import { OptionList, toggleValue, type Option } from '../OptionList';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  options: readonly Option[];
  placeholder?: string;
  /** The form value is an array of option values. */
  isMultiple?: boolean;
  /** Offers to reset the value to null, or to an empty array. */
  isClearable?: boolean;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  isMultiple = false,
  isClearable = false,
  isDisabled,
  ...layoutProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = ([field.value] as unknown[])
    .flat()
    .filter((value) => typeof value === 'string');
  const selectedLabels = options
    .filter(({ value }) => selectedValues.includes(value))
    .map(({ label }) => label);
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const canClear = isClearable && selectedValues.length > 0;

  function closeSheet(): void {
    setIsOpen(false);
    field.onBlur();
  }

  function selectValue(value: string): void {
    field.onChange(isMultiple ? toggleValue(selectedValues, value) : value);
    if (!isMultiple) closeSheet();
  }

  function clearValue(): void {
    field.onChange(isMultiple ? [] : null);
    closeSheet();
  }

  const footer = (canClear || isMultiple) && (
    <Row>
      {canClear && (
        <Button variant="outline" label={t('clear')} onPress={clearValue} />
      )}
      {isMultiple && <Button label={t('done')} onPress={closeSheet} />}
    </Row>
  );

  return (
    <Field {...layoutProps} error={fieldState.error?.message}>
      <PickerInput
        label={layoutProps.label}
        text={selectedLabels.join(', ')}
        placeholder={placeholder ?? t('field.choose')}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={layoutProps.label}
        isTall={isSearchable}
        footer={footer}
      >
        <OptionList
          options={options}
          selectedValues={selectedValues}
          onSelect={selectValue}
          isMultiple={isMultiple}
          isSearchable={isSearchable}
        />
      </Sheet>
    </Field>
  );
}
