import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  FilterChips,
  IconButton,
  LoadingState,
  Screen,
  SearchField,
  SyncBanner,
  useDebouncedValue,
} from '../../../components';
import type { TableSort } from '../../../database';
import { useFormat } from '../../../locales';
import { useObjectScope, useWorkspace } from '../../../store';
import { EmptyTable } from '../components/EmptyTable';
import { ObjectTable } from '../components/ObjectTable';
import { SelectionActions } from '../components/SelectionActions';
import { SortButton } from '../components/SortButton';
import { useTableRows } from '../hooks/useTableRows';
import { useTableSelection } from '../hooks/useTableSelection';

const SEARCH_DELAY_MS = 200;

export function TableScreen(): ReactElement {
  const { t } = useTranslation('table');
  const format = useFormat();
  const { region } = useWorkspace();
  const scope = useObjectScope();
  const [typedText, setTypedText] = useState('');
  const [sort, setSort] = useState<TableSort>('nameAscending');
  const query = {
    scope,
    sort,
    searchText: useDebouncedValue(typedText, SEARCH_DELAY_MS),
  };
  const { rows, totals, isError, refetch, loadNextPage } = useTableRows(query);
  const selection = useTableSelection(query);

  function renderBody(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!rows) return <LoadingState />;
    if (rows.length === 0) {
      return (
        <EmptyTable
          isSearching={query.searchText !== ''}
          onClearSearch={() => {
            setTypedText('');
          }}
        />
      );
    }
    // The key scrolls a new result to its top.
    return (
      <ObjectTable
        key={JSON.stringify(query)}
        rows={rows}
        totals={totals}
        selection={selection}
        onEndReached={loadNextPage}
      />
    );
  }

  const screenProps = selection.ids
    ? {
        title: t('selection.count', {
          formattedCount: format.number(selection.ids.size),
        }),
        subtitle: t('selection.hint'),
        leading: 'close' as const,
        onLeadingPress: selection.end,
        actions: (
          <IconButton
            icon="checkmark-done"
            label={t('selection.selectAll')}
            onPress={selection.selectAll}
          />
        ),
        footer: (
          <SelectionActions
            ids={[...selection.ids]}
            status={scope.status}
            onDone={selection.end}
          />
        ),
      }
    : {
        title: t('title'),
        subtitle: <SyncBanner prefix={region?.name} />,
        leading: 'menu' as const,
        actions: (
          <>
            <IconButton
              icon="checkbox-outline"
              label={t('selection.start')}
              isDisabled={!rows?.length}
              onPress={selection.start}
            />
            <SortButton sort={sort} onChange={setSort} />
          </>
        ),
      };

  return (
    <Screen isScrollable={false} {...screenProps}>
      <SearchField
        value={typedText}
        onChangeText={setTypedText}
        placeholder={t('search')}
      />
      <FilterChips />
      {renderBody()}
    </Screen>
  );
}
