import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import {
  countActiveFilters,
  filtersCleared,
  selectObjectFilters,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

interface EmptyTableProps {
  isSearching: boolean;
  onClearSearch: () => void;
}

export function EmptyTable({
  isSearching,
  onClearSearch,
}: EmptyTableProps): ReactElement {
  const { t } = useTranslation('table');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectObjectFilters);

  function resetQuery(): void {
    onClearSearch();
    dispatch(filtersCleared());
  }

  if (isSearching || countActiveFilters(filters) > 0) {
    return (
      <EmptyState
        icon="search"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{ label: t('noMatch.reset'), onPress: resetQuery }}
      />
    );
  }
  return (
    <EmptyState
      icon="mci:forest-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.openMap'),
        icon: 'map-outline',
        onPress: () => {
          router.navigate('/');
        },
      }}
    />
  );
}
