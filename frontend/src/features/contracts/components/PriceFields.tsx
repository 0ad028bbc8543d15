import {
  calculateEstimatedTotals,
  CONTRACT_WORDING,
  LIMITS,
  stumpageTermsSchema,
} from '@standbook/domain';
import { Fragment, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Divider,
  KeyValueRow,
  NumberField,
  Row,
  Text,
  TextField,
  Touchable,
} from '../../../components';
import { useFormat } from '../../../locales';
import { useStyles } from '../../../theme';
import { BLANK_PRICE, type TermsControl } from '../lib/contractForm';
import { createStyles } from './ContractForm.styles';
import { FormCard } from './FormCard';

const amountsSchema = stumpageTermsSchema.shape.prices.element.omit({
  assortment: true,
});

function EstimatedValue({
  control,
}: {
  control: TermsControl;
}): ReactElement | null {
  const format = useFormat();
  const rows = useWatch({ control, name: 'prices' }) as unknown[];
  const totals = calculateEstimatedTotals(
    rows.flatMap((row) => amountsSchema.safeParse(row).data ?? []),
    null,
  );

  return (
    totals && (
      <KeyValueRow
        isTotal
        label={CONTRACT_WORDING[format.language].estimatedNet}
        value={format.money(totals.net)}
      />
    )
  );
}

export function PriceFields({
  control,
}: {
  control: TermsControl;
}): ReactElement {
  const { t } = useTranslation(['contracts', 'common']);
  const wording = CONTRACT_WORDING[useFormat().language];
  const styles = useStyles(createStyles);
  const { fields, append, remove } = useFieldArray({ control, name: 'prices' });

  function renderRemoveButton(index: number): ReactElement {
    return (
      <Touchable
        aria-label={t('form.removePrice', { number: index + 1 })}
        hitSlop={16}
        onPress={() => remove(index)}
        style={styles.removeButton}
      >
        <Text variant="captionStrong" color="danger">
          {t('common:remove')}
        </Text>
      </Touchable>
    );
  }

  return (
    <FormCard label={wording.priceList}>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <TextField
            control={control}
            name={`prices.${index}.assortment`}
            label={wording.assortment}
            labelAccessory={fields.length > 1 && renderRemoveButton(index)}
          />
          <Row minItemWidth={120}>
            <NumberField
              control={control}
              name={`prices.${index}.pricePerM3`}
              label={wording.netPrice}
              kind="money"
              unit="€/m³"
            />
            <NumberField
              control={control}
              name={`prices.${index}.estimatedVolumeM3`}
              label={t('form.volume')}
              unit="m³"
            />
          </Row>
          <Divider />
        </Fragment>
      ))}
      <EstimatedValue control={control} />
      <Button
        variant="outline"
        icon="add"
        label={t('form.addPrice')}
        isDisabled={fields.length >= LIMITS.contractPriceCount}
        onPress={() => append(BLANK_PRICE)}
      />
    </FormCard>
  );
}
