import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ExportButton,
  IconTile,
  NewWorkflowButton,
  Row,
  SheetHeader,
  useFellingSiteAction,
} from '../../../../components';
import type { SelectionTotals } from '../../../../database';
import { useFormat } from '../../../../locales';
import { useStyles } from '../../../../theme';
import type { MapSelection } from '../../hooks/useMapSelection';
import { useStatusActions } from '../../hooks/useStatusActions';
import { createStyles } from './Selection.styles';

const MAX_NAMED_TYPE_COUNT = 2;

export function MultipleSelection({
  selection,
}: {
  selection: MapSelection;
}): ReactElement {
  const { t } = useTranslation(['map', 'terms']);
  const format = useFormat();
  const styles = useStyles(createStyles);
  const { totals } = selection;
  const { archiveAction, deleteAction } = useStatusActions(selection);
  const fellingSiteAction = useFellingSiteAction(selection.ids);

  function describeTotals({ areaHa, typeCounts }: SelectionTotals): string {
    const otherCount = typeCounts
      .slice(MAX_NAMED_TYPE_COUNT)
      .reduce((sum, { count }) => sum + count, 0);
    return [
      areaHa > 0 && format.hectares(areaHa),
      ...typeCounts.slice(0, MAX_NAMED_TYPE_COUNT).map(({ type, count }) =>
        t('selection.typeCount', {
          type: t(`terms:objectType.${type}`),
          formattedCount: format.number(count),
        }),
      ),
      otherCount > 0 &&
        t('selection.otherCount', {
          formattedCount: format.number(otherCount),
        }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <SheetHeader
        leading={<IconTile icon="mci:selection-drag" size={48} />}
        title={
          totals
            ? t('selection.count', {
                count: totals.count,
                formattedCount: format.number(totals.count),
              })
            : t('selection.emptyTitle')
        }
        subtitle={totals ? describeTotals(totals) : t('selection.hint')}
        onClose={selection.clear}
      />
      <View style={styles.actions}>
        {totals && (
          <View style={styles.mainActions}>
            <NewWorkflowButton
              targetIds={selection.ids}
              style={styles.mainAction}
            />
            <ExportButton
              objectCount={totals.count}
              listObjectIds={() => selection.ids}
            />
          </View>
        )}
        <Row fitsContent>
          {fellingSiteAction && (
            <Button
              variant="outline"
              label={fellingSiteAction.label}
              onPress={fellingSiteAction.onPress}
            />
          )}
          <Button
            variant={totals ? 'outline' : 'filled'}
            icon={fellingSiteAction ? undefined : 'mci:select-all'}
            label={t('selection.selectAll')}
            onPress={selection.selectAllInView}
          />
        </Row>
        <Row>
          <Button variant="outline" isDisabled={!totals} {...archiveAction} />
          <Button variant="danger" isDisabled={!totals} {...deleteAction} />
        </Row>
      </View>
    </>
  );
}
