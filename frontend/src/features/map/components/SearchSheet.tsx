import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  ListRow,
  ObjectRow,
  SearchField,
  Sheet,
  useDebouncedValue,
} from '../../../components';
import {
  countActiveFilters,
  filtersCleared,
  selectMapFilters,
  useAppDispatch,
  useAppSelector,
  useObjectScope,
  useSearchObjectsQuery,
} from '../../../store';

const SEARCH_DELAY_MS = 200;

interface SearchSheetProps {
  onClose: () => void;
  onChooseObject: (id: string) => void;
  /** Omitted while the region has no objects. */
  onChooseRegion?: () => void;
}

export function SearchSheet({
  onClose,
  onChooseObject,
  onChooseRegion,
}: SearchSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const dispatch = useAppDispatch();
  const [input, setInput] = useState('');
  const text = useDebouncedValue(input.trim(), SEARCH_DELAY_MS);
  const filters = useAppSelector(selectMapFilters);
  const scope = useObjectScope(filters);
  const query = useSearchObjectsQuery(
    text === '' ? skipToken : { scope, text },
  );
  const results = text === '' ? undefined : query.data;
  const isFiltered = countActiveFilters(filters) > 0;

  function closeAndRun(action: () => void): void {
    Keyboard.dismiss();
    onClose();
    action();
  }

  return (
    <Sheet isOpen isTall onClose={onClose} title={t('search.title')}>
      <SearchField
        autoFocus
        value={input}
        onChangeText={setInput}
        placeholder={t('search.placeholder')}
      />
      {text === '' && onChooseRegion && (
        <ListRow
          icon="scan-outline"
          title={t('search.wholeRegion')}
          hasChevron
          onPress={() => closeAndRun(onChooseRegion)}
        />
      )}
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {results?.length === 0 && (
        <EmptyState
          icon="search"
          title={t('search.noMatchTitle')}
          message={t(
            isFiltered ? 'search.noMatchFiltered' : 'search.noMatchMessage',
          )}
          action={
            isFiltered
              ? {
                  label: t('filters.clear'),
                  onPress: () => dispatch(filtersCleared()),
                }
              : undefined
          }
        />
      )}
      <View>
        {results?.map((object) => (
          <ObjectRow
            key={object.id}
            object={object}
            onPress={() => closeAndRun(() => onChooseObject(object.id))}
          />
        ))}
      </View>
    </Sheet>
  );
}
