import { CONTRACT_WORDING, LANGUAGES, TERMS } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipField,
  DateField,
  Notice,
  NumberField,
  Row,
  TextField,
} from '../../../components';
import { useFormat } from '../../../locales';
import type { TermsControl } from '../lib/contractForm';
import { FormCard } from './FormCard';

interface FieldsProps {
  control: TermsControl;
}

function toOptions(
  labels: Record<string, string>,
): { value: string; label: string }[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function ExecutionFields({ control }: FieldsProps): ReactElement {
  const { language } = useFormat();
  const wording = CONTRACT_WORDING[language];
  const terms = TERMS[language];

  return (
    <FormCard label={wording.execution}>
      <ChipField
        control={control}
        name="measurementMethod"
        label={wording.measurementMethod}
        options={toOptions(terms.measurementMethod)}
      />
      <ChipField
        control={control}
        name="riskTransfer"
        label={wording.riskTransfer}
        options={toOptions(terms.riskTransfer)}
      />
      <DateField
        control={control}
        name="fellingDeadline"
        label={wording.fellingDeadline}
        isClearable
      />
      <DateField
        control={control}
        name="removalDeadline"
        label={wording.removalDeadline}
        isClearable
      />
    </FormCard>
  );
}

export function UsageKindFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('contracts');
  const { language } = useFormat();
  const { lessor, lessee, subject } = CONTRACT_WORDING[language];
  const isHuntingLease =
    useWatch({ control, name: 'usageKind' }) === 'huntingLease';

  return (
    <FormCard label={subject}>
      <ChipField
        control={control}
        name="usageKind"
        label={t('form.usageKind')}
        options={toOptions(TERMS[language].usageKind)}
      />
      {isHuntingLease && <Notice tone="info" message={t('paper.required')} />}
      <ChipField
        control={control}
        name="companyRole"
        label={t('form.companyRole')}
        options={toOptions({ lessor, lessee })}
      />
    </FormCard>
  );
}

export function RentFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('contracts');
  const { language } = useFormat();
  const wording = CONTRACT_WORDING[language];

  return (
    <FormCard label={wording.termAndRent}>
      <DateField control={control} name="startDate" label={wording.startDate} />
      <DateField
        control={control}
        name="endDate"
        label={wording.endDate}
        hint={t('form.endDateHint')}
        isClearable
      />

      <NumberField
        control={control}
        name="rent"
        label={wording.netRent}
        kind="money"
      />
      <ChipField
        control={control}
        name="rentInterval"
        label={wording.rentInterval}
        options={toOptions(TERMS[language].rentInterval)}
      />
    </FormCard>
  );
}

export function PaymentFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('contracts');
  const wording = CONTRACT_WORDING[useFormat().language];
  const languageOptions = LANGUAGES.map((value) => ({
    value,
    label: t(`form.languages.${value}`),
  }));

  return (
    <FormCard label={t('form.paymentAndTerms')}>
      <Row minItemWidth={120}>
        <NumberField
          control={control}
          name="vatRatePercent"
          label={wording.vat}
          unit="%"
        />
        <TextField
          control={control}
          name="taxNumber"
          label={wording.taxNumber}
        />
      </Row>
      <TextField
        control={control}
        name="bankDetails"
        label={wording.bankDetails}
        multiline
      />
      <TextField
        control={control}
        name="paymentTerms"
        label={t('form.paymentTerms')}
        multiline
      />
      <TextField
        control={control}
        name="conditions"
        label={wording.conditions}
        multiline
      />
      <ChipField
        control={control}
        name="language"
        label={t('form.language')}
        options={languageOptions}
      />
    </FormCard>
  );
}
