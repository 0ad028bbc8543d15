import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, PickerInput } from '../../../components';
import { getChoiceLabel, OptionSheet, type ChoiceProps } from './OptionSheet';

interface ChoiceFieldProps<
  Value extends string | null,
> extends ChoiceProps<Value> {
  label: string;
  hint?: string;
}

/** A select for a value that lives outside a form. */
export function ChoiceField<Value extends string | null>({
  label,
  hint,
  ...choice
}: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field label={label} hint={hint}>
      <PickerInput
        label={label}
        text={getChoiceLabel(choice)}
        placeholder={t('field.choose')}
        icon="chevron-down"
        isInvalid={false}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...choice}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
