import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, RadioCard, SelectField } from '../../../components';
import { useStyles } from '../../../theme';
import type { OfferedStyle } from '../../../wms';
import type { LayerFormValues } from '../lib/layerForm';
import { createStyles } from './WmsComponents.styles';

const MAX_INLINE_STYLE_COUNT = 4;

interface StyleFieldProps {
  control: Control<LayerFormValues>;
  offeredStyles: OfferedStyle[];
}

export function StyleField({
  control,
  offeredStyles,
}: StyleFieldProps): ReactElement {
  const { t } = useTranslation('wms');
  const styles = useStyles(createStyles);
  const { field, formState } = useController({ control, name: 'style' });
  const label = t('form.style');
  const savedStyle = formState.defaultValues?.style ?? '';
  const isSavedStyleOffered = offeredStyles.some(
    ({ name }) => name === savedStyle,
  );
  const options = [
    ...offeredStyles,
    ...(isSavedStyleOffered ? [] : [{ name: savedStyle, title: savedStyle }]),
  ].map(({ name, title }) => ({
    value: name,
    label: /^(default)?$/.test(title) ? t('form.defaultStyle') : title,
  }));

  if (options.length > MAX_INLINE_STYLE_COUNT) {
    return (
      <SelectField
        control={control}
        name="style"
        label={label}
        options={options}
      />
    );
  }
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <RadioCard
            key={option.value}
            title={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
