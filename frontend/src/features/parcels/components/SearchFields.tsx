import { suggestDistricts } from '@standbook/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Row, TextField } from '../../../components';
import type { IdentifiedParcel } from '../../../database';
import { useStyles } from '../../../theme';
import type { ParcelSearch } from '../hooks/useParcelSearch';
import { createStyles } from './SearchFields.styles';

const MAX_SUGGESTION_COUNT = 6;

interface SearchFieldsProps {
  parcels: IdentifiedParcel[];
  search: ParcelSearch;
}

export function SearchFields({
  parcels,
  search,
}: SearchFieldsProps): ReactElement {
  const { t } = useTranslation('parcels');
  const styles = useStyles(createStyles);
  const { district } = search;
  const suggestions = useMemo(
    () =>
      suggestDistricts(parcels, district)
        .filter((name) => name !== district)
        .slice(0, MAX_SUGGESTION_COUNT),
    [parcels, district],
  );
  const inputProps = {
    control: search.control,
    autoCorrect: false,
    returnKeyType: 'search',
    onSubmitEditing: () => void search.submit(),
  } as const;

  return (
    <>
      <TextField
        {...inputProps}
        name="district"
        label={t('field.district')}
        placeholder={t('search.districtPlaceholder')}
      />
      {suggestions.length > 0 && !search.query && (
        <View
          role="group"
          aria-label={t('search.suggestions')}
          style={styles.suggestions}
        >
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              onPress={() => {
                search.selectDistrict(name);
              }}
            />
          ))}
        </View>
      )}
      <Row minItemWidth={136}>
        <TextField
          {...inputProps}
          name="number"
          label={t('field.number')}
          placeholder={t('search.numberPlaceholder')}
          autoCapitalize="none"
          keyboardType="numbers-and-punctuation"
        />
        <TextField
          {...inputProps}
          name="section"
          label={t('field.section')}
          placeholder={t('search.optional')}
          keyboardType="numbers-and-punctuation"
        />
      </Row>
    </>
  );
}
