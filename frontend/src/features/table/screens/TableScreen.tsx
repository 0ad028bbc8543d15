import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { useStyles } from '../../../theme';
import { EmptyTable } from '../components/EmptyTable';
import { ObjectTable } from '../components/ObjectTable';
import { SelectionActions } from '../components/SelectionActions';
import { SelectionMenu } from '../components/SelectionMenu';
import { TableMenu } from '../components/TableMenu';
import { useTableRows } from '../hooks/useTableRows';
import { useTableSelection } from '../hooks/useTableSelection';
import { createStyles } from './TableScreen.styles';

const SEARCH_DELAY_MS = 200;

export function TableScreen(): ReactElement {
  const { t } = useTranslation('table');
  const format = useFormat();
  const styles = useStyles(createStyles);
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

  const selectionProps = selection.ids && {
    ids: [...selection.ids],
    status: scope.status,
    onDone: selection.end,
  };
  const screenProps = selectionProps
    ? {
        title: t('selection.count', {
          formattedCount: format.number(selectionProps.ids.length),
        }),
        subtitle: t('selection.hint'),
        leading: 'close' as const,
        onLeadingPress: selection.end,
        actions: <SelectionMenu {...selectionProps} />,
        footer: <SelectionActions {...selectionProps} />,
      }
    : {
        title: t('title'),
        subtitle: <SyncBanner prefix={region?.name} />,
        leading: 'menu' as const,
        actions: (
          <TableMenu
            query={query}
            objectCount={totals?.objectCount ?? 0}
            onSortChange={setSort}
          />
        ),
      };

  return (
    <Screen isScrollable={false} {...screenProps}>
      <View style={styles.searchLine}>
        <View style={styles.searchField}>
          <SearchField
            value={typedText}
            onChangeText={setTypedText}
            placeholder={t('search')}
          />
        </View>
        <IconButton
          icon={selection.ids ? 'checkmark-done' : 'checkbox-outline'}
          label={t(selection.ids ? 'selection.selectAll' : 'selection.start')}
          isDisabled={!rows?.length}
          onPress={selection.ids ? selection.selectAll : selection.start}
        />
      </View>
      <FilterChips />
      {renderBody()}
    </Screen>
  );
}
