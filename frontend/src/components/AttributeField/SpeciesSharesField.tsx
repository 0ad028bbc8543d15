import {
  listVocabularyOptions,
  sumDecimals,
  TERMS,
  type SpeciesShare,
} from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../locales';
import { useStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { FieldError, NumberField } from '../Form';
import { IconButton } from '../IconButton';
import { OptionList } from '../OptionList';
import { ShareBar } from '../ShareBar';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { createStyles } from './SpeciesSharesField.styles';

interface SpeciesSharesFieldProps {
  control: Control;
  name: string;
  label: string;
}

export function SpeciesSharesField({
  control,
  name,
  label,
}: SpeciesSharesFieldProps): ReactElement {
  const { t } = useTranslation('objects');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fields, append, remove } = useFieldArray({ control, name });
  const rows = useWatch({ control, name }) as SpeciesShare[];
  const shares = rows.map(({ share }) =>
    share !== null && share > 0 ? share : 0,
  );
  const shareSum = sumDecimals(shares);
  const unusedOptions = listVocabularyOptions(
    'species',
    format.language,
  ).filter(({ value }) => !rows.some(({ species }) => species === value));

  return (
    <Card label={label}>
      {shareSum > 0 && (
        <ShareBar segments={shares.map((value) => ({ value }))} total={100} />
      )}
      {fields.map((field, index) => {
        const species =
          TERMS[format.language].species[
            (field as typeof field & SpeciesShare).species
          ];
        return (
          <View key={field.id} style={styles.row}>
            <Text variant="bodyStrong" style={styles.species}>
              {species}
            </Text>
            <View style={styles.share}>
              <NumberField
                control={control}
                name={`${name}.${index}.share`}
                label={t('form.shareOf', { species })}
                isLabelHidden
                unit="%"
              />
            </View>
            <IconButton
              variant="plain"
              icon="close"
              color="textMuted"
              label={t('form.removeSpecies', { species })}
              onPress={() => {
                remove(index);
              }}
            />
          </View>
        );
      })}
      {shareSum > 100 && (
        <FieldError
          message={t('form.sharesExceed', { sum: format.percent(shareSum) })}
        />
      )}
      {rows.length > 0 && shareSum < 100 && (
        <Text variant="caption" color="textMuted">
          {t('form.shareHint')}
        </Text>
      )}
      <Button
        variant="outline"
        icon="add"
        label={t('form.addSpecies')}
        onPress={() => {
          setIsPickerOpen(true);
        }}
      />
      <Sheet
        isTall
        isOpen={isPickerOpen}
        onClose={() => {
          setIsPickerOpen(false);
        }}
        title={t('form.addSpecies')}
      >
        <OptionList
          isSearchable
          options={unusedOptions}
          selectedValues={[]}
          onSelect={(species) => {
            append({ species, share: null }, { shouldFocus: false });
            setIsPickerOpen(false);
          }}
        />
      </Sheet>
    </Card>
  );
}
