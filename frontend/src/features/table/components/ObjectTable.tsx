import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, ObjectRow, Text } from '../../../components';
import type { TableRow, TableTotals } from '../../../database';
import { useFormat } from '../../../locales';
import { useStyles } from '../../../theme';
import type { TableSelection } from '../hooks/useTableSelection';
import { createStyles } from './ObjectTable.styles';

interface ObjectTableProps {
  rows: TableRow[];
  totals: TableTotals | undefined;
  selection: TableSelection;
  onEndReached: () => void;
}

export function ObjectTable({
  rows,
  totals,
  selection,
  onEndReached,
}: ObjectTableProps): ReactElement {
  const { t } = useTranslation('table');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const router = useRouter();

  function renderRow({
    item: { object, isRestricted },
  }: {
    item: TableRow;
  }): ReactElement {
    return (
      <ObjectRow
        object={object}
        isRestricted={isRestricted}
        isSelected={selection.ids?.has(object.id)}
        style={[styles.row, isRestricted && styles.restrictedRow]}
        onPress={() => {
          if (selection.ids) selection.toggle(object.id);
          else router.push(`/objects/${object.id}`);
        }}
        onLongPress={() => {
          selection.toggle(object.id);
        }}
      />
    );
  }

  return (
    <View style={styles.table}>
      <View style={styles.totals}>
        {totals && (
          <Text variant="label">
            {t('objectCount', {
              count: totals.objectCount,
              formattedCount: format.number(totals.objectCount),
            })}
          </Text>
        )}
        {totals && totals.activeForestHa > 0 && (
          <Text variant="label">
            {t('activeArea', { area: format.hectares(totals.activeForestHa) })}
          </Text>
        )}
      </View>
      <FlashList
        data={rows}
        extraData={selection.ids}
        keyExtractor={({ object }) => object.id}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </View>
  );
}
