import { suggestDistricts } from '@standbook/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, SuggestionChips, TextField } from '../../../components';
import type { IdentifiedParcel } from '../../../database';
import type { ParcelSearch } from '../hooks/useParcelSearch';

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
      <SuggestionChips
        accessibilityLabel={t('search.suggestions')}
        suggestions={search.query ? [] : suggestions}
        onSelect={search.selectDistrict}
      />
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
