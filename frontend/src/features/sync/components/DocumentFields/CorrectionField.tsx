import { listVocabularyOptions } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import {
  AttributeField,
  DateField,
  NumberField,
  SelectField,
  TextField,
} from '../../../../components';
import { useFormat } from '../../../../locales';
import type { CorrectionInput } from '../../lib/documentFields';

interface CorrectionFieldProps {
  name: string;
  label: string;
  input: CorrectionInput;
}

export function CorrectionField({
  name,
  label,
  input,
}: CorrectionFieldProps): ReactElement {
  const { control } = useFormContext();
  const { language } = useFormat();
  const fieldProps = { control, name, label };

  switch (input.kind) {
    case 'text':
      return <TextField {...fieldProps} />;
    case 'longText':
      return <TextField {...fieldProps} multiline />;
    case 'date':
      return <DateField {...fieldProps} isClearable />;
    case 'money':
      return <NumberField {...fieldProps} kind="money" />;
    case 'decimal':
      return <NumberField {...fieldProps} unit={input.unit} />;
    case 'choice':
      return (
        <SelectField
          {...fieldProps}
          options={listVocabularyOptions(input.vocabulary, language)}
        />
      );
    case 'attribute':
      return <AttributeField name={name} definition={input.definition} />;
  }
}
