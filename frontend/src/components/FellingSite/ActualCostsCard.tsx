import {
  calculateCostTotals,
  type ActualCost,
  type GeoObject,
} from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../locales';
import { useStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { KeyValueRow } from '../KeyValueRow';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { CostSheet } from './CostSheet';
import { createStyles } from './FellingSite.styles';

interface ActualCostsCardProps {
  site: GeoObject;
  costs: ActualCost[];
  canAdd: boolean;
  canEdit: boolean;
}

function CostTotalRows({ costs }: { costs: ActualCost[] }): ReactElement {
  const { t } = useTranslation('fellingSites');
  const format = useFormat();
  const { volumeM3, amount, costPerM3 } = calculateCostTotals(costs);

  return (
    <View>
      <KeyValueRow
        label={t('costs.totalVolume')}
        value={format.quantity(volumeM3, 'm³')}
      />
      {costPerM3 !== null && (
        <KeyValueRow
          label={t('costs.costPerM3')}
          value={format.money(costPerM3)}
        />
      )}
      <KeyValueRow
        isTotal
        label={t('costs.total')}
        value={format.money(amount)}
      />
    </View>
  );
}

export function ActualCostsCard({
  site,
  costs,
  canAdd,
  canEdit,
}: ActualCostsCardProps): ReactElement {
  const { t } = useTranslation('fellingSites');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const [sheet, setSheet] = useState<{ row: ActualCost | null } | null>(null);
  const sortedCosts = [...costs].sort(
    (first, second) =>
      first.date.localeCompare(second.date) ||
      first.createdAt.localeCompare(second.createdAt),
  );

  function describeCost({ date, volumeM3 }: ActualCost): string {
    return volumeM3 > 0
      ? `${format.date(date)} · ${format.quantity(volumeM3, 'm³')}`
      : format.date(date);
  }

  return (
    <>
      <Card variant="list" label={t('costs.title')} testID="actual-costs">
        {sortedCosts.map((row) => (
          <ListRow
            key={row.id}
            title={row.note || t('costs.entry')}
            subtitle={describeCost(row)}
            value={format.money(row.amount)}
            onPress={canEdit ? () => setSheet({ row }) : undefined}
          />
        ))}
        <View style={styles.summary}>
          {costs.length > 0 ? (
            <CostTotalRows costs={costs} />
          ) : (
            <Text color="textMuted">{t('costs.empty')}</Text>
          )}
          {canAdd && (
            <Button
              variant="outline"
              icon="add"
              label={t('costs.add')}
              onPress={() => setSheet({ row: null })}
            />
          )}
        </View>
      </Card>
      {sheet && (
        <CostSheet site={site} row={sheet.row} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
