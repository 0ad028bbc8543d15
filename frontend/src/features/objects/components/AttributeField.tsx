import {
  listVocabularyOptions,
  type AttributeDefinition,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import {
  ChipField,
  DateField,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
} from '../../../components';
import { useFormat } from '../../../locales';
import { EstablishmentYearField } from './EstablishmentYearField';
import { SpeciesSharesField } from './SpeciesSharesField';

interface AttributeFieldProps {
  control: Control;
  definition: AttributeDefinition;
}

export function AttributeField({
  control,
  definition,
}: AttributeFieldProps): ReactElement {
  const { language } = useFormat();
  const fieldProps = {
    control,
    name: definition.key,
    label: definition.label[language],
  };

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
