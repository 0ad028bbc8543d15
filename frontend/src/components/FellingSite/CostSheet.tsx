import { actualCostSchema, type ActualCost } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getToday, useFormat } from '../../locales';
import {
  DateField,
  FormSheet,
  NumberField,
  TextField,
  useZodForm,
} from '../Form';
import { Row } from '../Row';
import { useRowEditor, type RowSheetProps } from './useRowEditor';

const costFormSchema = actualCostSchema.pick({
  date: true,
  volumeM3: true,
  amount: true,
  note: true,
});

export function CostSheet(props: RowSheetProps<ActualCost>): ReactElement {
  const { site, row, onClose } = props;
  const { t } = useTranslation(['fellingSites', 'common']);
  const format = useFormat();
  const { rowKeys, saveRow, deleteRow } = useRowEditor(props);
  const { control, handleSubmit, formState } = useZodForm(
    costFormSchema,
    row ?? { date: getToday(), note: '' },
  );
  const submit = handleSubmit((values) =>
    saveRow({ entity: 'actualCost', ...rowKeys, ...values }),
  );

  return (
    <FormSheet
      onClose={onClose}
      title={t(row ? 'costs.edit' : 'costs.add')}
      subtitle={site.name}
      formState={formState}
      onSubmit={submit}
      deleteAction={
        row && {
          label: t('common:delete'),
          onPress: () => deleteRow(row.note || format.date(row.date)),
        }
      }
    >
      <DateField control={control} name="date" label={t('costs.date')} />
      <Row>
        <NumberField
          control={control}
          name="amount"
          kind="money"
          unit="€"
          label={t('costs.amount')}
        />
        <NumberField
          control={control}
          name="volumeM3"
          unit="m³"
          label={t('costs.volume')}
          hint={t('costs.volumeHint')}
        />
      </Row>
      <TextField
        control={control}
        name="note"
        label={t('costs.note')}
        placeholder={t('costs.noteExample')}
      />
    </FormSheet>
  );
}
