import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  LoadingState,
  ObjectRow,
  SearchField,
  Sheet,
  useDebouncedValue,
} from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import {
  NO_FILTERS,
  useObjectScope,
  useSearchObjectsQuery,
} from '../../../store';

const SEARCH_DELAY_MS = 200;

interface TargetPickerSheetProps {
  regionId: string;
  selectedIds: string[];
  onToggle: (objectId: string) => void;
  onClose: () => void;
}

export function TargetPickerSheet({
  regionId,
  selectedIds,
  onToggle,
  onClose,
}: TargetPickerSheetProps): ReactElement {
  const { t } = useTranslation(['workflows', 'map']);
  const format = useFormat();
  const [typedText, setTypedText] = useState('');
  const scope = { ...useObjectScope(NO_FILTERS), regionId };
  const text = useDebouncedValue(typedText, SEARCH_DELAY_MS);
  const {
    data: objects,
    isError,
    refetch,
  } = useSearchObjectsQuery({ scope, text });

  function renderResults(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!objects) return <LoadingState />;
    if (objects.length === 0) {
      return (
        <EmptyState
          icon="search"
          title={t('map:search.noMatchTitle')}
          message={t('map:search.noMatchMessage')}
        />
      );
    }
    return (
      <View>
        {objects.map((object) => (
          <ObjectRow
            key={object.id}
            object={object}
            isSelected={selectedIds.includes(object.id)}
            onPress={() => onToggle(object.id)}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet
      isOpen
      isTall
      onClose={onClose}
      title={t('form.addTargets')}
      subtitle={t('objectCount', toCountOptions(format, selectedIds.length))}
    >
      <SearchField
        value={typedText}
        onChangeText={setTypedText}
        placeholder={t('form.searchTargets')}
      />
      {renderResults()}
    </Sheet>
  );
}
