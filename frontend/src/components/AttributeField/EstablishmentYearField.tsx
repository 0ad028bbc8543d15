import { ATTRIBUTE_SCHEMAS, getStandAge } from '@standbook/domain';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../Form';

interface EstablishmentYearFieldProps {
  control: Control;
  name: string;
  label: string;
}

export function EstablishmentYearField(
  props: EstablishmentYearFieldProps,
): ReactElement {
  const { t } = useTranslation('objects');
  const value: unknown = useWatch({ control: props.control, name: props.name });
  const { data: establishmentYear } =
    ATTRIBUTE_SCHEMAS.stand.shape.establishmentYear.safeParse(value);
  const age = getStandAge({ establishmentYear }, dayjs().year());

  return (
    <NumberField
      {...props}
      kind="integer"
      hint={age === null ? undefined : t('form.ageHint', { count: age })}
    />
  );
}
