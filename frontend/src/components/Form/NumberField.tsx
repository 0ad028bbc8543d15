import type { Language } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
  formatDecimalInput,
  parseDecimalInput,
  useFormat,
} from '../../locales';
import { Input } from '../Input';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

interface NumberFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  unit?: string;
  placeholder?: string;
  /** Marks the field for an error that concerns several fields and is shown elsewhere. */
  isInvalid?: boolean;
  /** For a narrow field, whose caller shows the error message at full width. */
  isErrorHidden?: boolean;
  /** With `money`, the user types euros and the form holds integer cents. */
  kind?: 'decimal' | 'integer' | 'money';
}

function parseCents(text: string, language: Language): number | null {
  const euros = parseDecimalInput(text, language);
  if (euros === null) return null;
  // A third decimal is most likely a thousands separator; rounding would store a wrong amount.
  return /[.,]\d{3}/.test(text) ? Number.NaN : Math.round(euros * 100);
}

/** The form value is a number, null when the field is blank, or NaN when it is not a number. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  kind = 'decimal',
  unit = kind === 'money' ? '€' : undefined,
  placeholder,
  isInvalid = false,
  isErrorHidden = false,
  isDisabled = false,
  ...layoutProps
}: NumberFieldProps<Values, Output>): ReactElement {
  const { language } = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  const isMoney = kind === 'money';
  const parseText = isMoney ? parseCents : parseDecimalInput;
  const formValue = typeof value === 'number' ? Number(value) : null;
  const formattedValue =
    isMoney && formValue !== null
      ? formatDecimalInput(formValue / 100, language, 2)
      : formatDecimalInput(formValue, language);

  // Typed text such as "1," is kept for as long as it still means the form value.
  const text = Object.is(parseText(typedText, language), formValue)
    ? typedText
    : formattedValue;

  return (
    <Field
      {...layoutProps}
      error={isErrorHidden ? undefined : fieldState.error?.message}
    >
      <Input
        ref={ref}
        accessibilityLabel={layoutProps.label}
        inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
        unit={unit}
        placeholder={placeholder}
        value={text}
        onChangeText={(nextText) => {
          setTypedText(nextText);
          onChange(parseText(nextText, language));
        }}
        onBlur={onBlur}
        editable={!isDisabled}
        isInvalid={isInvalid || fieldState.invalid}
      />
    </Field>
  );
}
