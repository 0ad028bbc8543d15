import {
  listVocabularyOptions,
  type AttributeDefinition,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import {
  ChipField,
  DateField,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
} from '../Form';
import { useFormat } from '../../locales';
import { EstablishmentYearField } from './EstablishmentYearField';
import { SpeciesSharesField } from './SpeciesSharesField';

interface AttributeFieldProps {
  definition: AttributeDefinition;
  /** The path in the form's values. The default is the attribute's key. */
  name?: string;
}

/** Needs a `FormProvider`. */
export function AttributeField({
  definition,
  name = definition.key,
}: AttributeFieldProps): ReactElement {
  const { control } = useFormContext();
  const { language } = useFormat();
  const fieldProps = { control, name, label: definition.label[language] };

  switch (definition.kind) {
    case 'text':
      return <TextField {...fieldProps} />;
    case 'longText':
      return <TextField {...fieldProps} multiline />;
    case 'integer':
      return <NumberField {...fieldProps} kind="integer" />;
    case 'decimal':
      return <NumberField {...fieldProps} unit={definition.unit} />;
    case 'year':
      return <EstablishmentYearField {...fieldProps} />;
    case 'date':
      return <DateField {...fieldProps} isClearable />;
    case 'boolean':
      return <SwitchField {...fieldProps} />;
    case 'choice':
      return (
        <SelectField
          {...fieldProps}
          isClearable
          options={listVocabularyOptions(definition.vocabulary, language)}
        />
      );
    case 'multipleChoice':
      return (
        <ChipField
          {...fieldProps}
          options={listVocabularyOptions(definition.vocabulary, language)}
        />
      );
    case 'speciesShares':
      return <SpeciesSharesField {...fieldProps} />;
  }
}
