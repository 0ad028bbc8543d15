import {
  labelSchema,
  parseCadastralKey,
  type ParcelQuery,
} from '@standbook/domain';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useZodForm } from '../../../components';

const fieldsSchema = z.object({
  district: labelSchema,
  section: labelSchema,
  number: labelSchema,
});

type SearchValues = z.infer<typeof fieldsSchema>;

export interface ParcelSearch {
  control: Control<SearchValues>;
  district: string;
  /** Null before the first search, and once a field has changed since. */
  query: ParcelQuery | null;
  submit: () => Promise<void>;
  refineQuery: (query: ParcelQuery) => void;
  selectDistrict: (name: string) => void;
}

function hasCadastralKey({ district, number }: SearchValues): boolean {
  return [district, number].some((text) => parseCadastralKey(text) !== null);
}

export function useParcelSearch(): ParcelSearch {
  const { t } = useTranslation('parcels');
  const schema = fieldsSchema
    .refine((values) => values.district !== '' || hasCadastralKey(values), {
      path: ['district'],
      message: t('search.districtRequired'),
    })
    .refine((values) => values.number !== '' || hasCadastralKey(values), {
      path: ['number'],
      message: t('search.numberRequired'),
    });
  const { control, handleSubmit, setFocus, setValue } = useZodForm(schema, {
    district: '',
    section: '',
    number: '',
  });
  const typedValues = useWatch({
    control,
    name: ['district', 'section', 'number'],
  });
  const inputKey = JSON.stringify(typedValues);
  const [lastSearch, setLastSearch] = useState<{
    inputKey: string;
    query: ParcelQuery;
  }>();

  function setQuery(query: ParcelQuery): void {
    setLastSearch({ inputKey, query });
  }

  return {
    control,
    district: typedValues[0],
    query: lastSearch?.inputKey === inputKey ? lastSearch.query : null,
    submit: handleSubmit((values) => {
      Keyboard.dismiss();
      setQuery({ ...values, section: values.section || undefined });
    }),
    refineQuery: setQuery,
    selectDistrict: (name) => {
      setValue('district', name, { shouldValidate: true });
      setFocus('number');
    },
  };
}
