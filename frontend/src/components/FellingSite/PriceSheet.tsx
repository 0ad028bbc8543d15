import {
  priceListItemSchema,
  type PriceListItem,
  type UnpricedAssortment,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, NumberField, TextField, useZodForm } from '../Form';
import { Row } from '../Row';
import { useRowEditor, type RowSheetProps } from './useRowEditor';

const priceFormSchema = priceListItemSchema.pick({
  assortment: true,
  pricePerM3: true,
  estimatedVolumeM3: true,
});

interface PriceSheetProps extends RowSheetProps<PriceListItem> {
  /** The initial values of a new row. */
  suggestion?: UnpricedAssortment;
}

export function PriceSheet(props: PriceSheetProps): ReactElement {
  const { site, row, suggestion, onClose } = props;
  const { t } = useTranslation(['fellingSites', 'common']);
  const { rowKeys, saveRow, deleteRow } = useRowEditor(props);
  const { control, handleSubmit, formState } = useZodForm(
    priceFormSchema,
    row ?? suggestion ?? { assortment: '', estimatedVolumeM3: null },
  );
  const submit = handleSubmit((values) =>
    saveRow({ entity: 'priceListItem', ...rowKeys, ...values }),
  );

  return (
    <FormSheet
      onClose={onClose}
      title={t(row ? 'prices.edit' : 'prices.add')}
      subtitle={site.name}
      formState={formState}
      onSubmit={submit}
      deleteAction={
        row && {
          label: t('common:delete'),
          onPress: () => deleteRow(row.assortment),
        }
      }
    >
      <TextField
        control={control}
        name="assortment"
        label={t('prices.assortment')}
        placeholder={t('prices.assortmentExample')}
      />
      <Row>
        <NumberField
          control={control}
          name="pricePerM3"
          kind="money"
          unit="€/m³"
          label={t('prices.price')}
        />
        <NumberField
          control={control}
          name="estimatedVolumeM3"
          unit="m³"
          label={t('prices.volume')}
          placeholder={t('prices.optional')}
        />
      </Row>
    </FormSheet>
  );
}
