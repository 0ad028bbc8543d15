import {
  calculateEstimatedTotals,
  calculatePriceValue,
  type GeoObject,
  type PriceListItem,
} from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../locales';
import { useWorkspace } from '../../store';
import { useStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { KeyValueRow } from '../KeyValueRow';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Text } from '../Text';
import { CopyPricesSheet } from './CopyPricesSheet';
import { createStyles } from './FellingSite.styles';
import { useListPricedSitesQuery } from './fellingSiteApi';
import { PriceSheet } from './PriceSheet';

type OpenSheet =
  { kind: 'price'; row: PriceListItem | null } | { kind: 'copy' };

interface PriceListCardProps {
  site: GeoObject;
  prices: PriceListItem[];
  canAdd: boolean;
  canEdit: boolean;
}

export function PriceListCard({
  site,
  prices,
  canAdd,
  canEdit,
}: PriceListCardProps): ReactElement {
  const { t } = useTranslation('fellingSites');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { regions } = useWorkspace().organisation;
  const { data: pricedSites = [] } = useListPricedSitesQuery(
    regions
      .filter(({ companyId }) => companyId === site.companyId)
      .map(({ id }) => id),
  );
  const otherSites = pricedSites.filter(({ id }) => id !== site.id);
  const totals = calculateEstimatedTotals(prices, null);
  const sortedPrices = [...prices].sort((first, second) =>
    first.assortment.localeCompare(second.assortment),
  );
  const closeSheet = (): void => setSheet(null);

  function describeEstimate(price: PriceListItem): string {
    const value = calculatePriceValue(price);
    return price.estimatedVolumeM3 === null || value === null
      ? t('prices.noVolume')
      : `${format.quantity(price.estimatedVolumeM3, 'm³')} · ${format.money(value)}`;
  }

  return (
    <>
      <Card variant="list" label={t('prices.title')} testID="price-list">
        {sortedPrices.map((row) => (
          <ListRow
            key={row.id}
            title={row.assortment}
            subtitle={describeEstimate(row)}
            value={`${format.money(row.pricePerM3)}/m³`}
            onPress={
              canEdit ? () => setSheet({ kind: 'price', row }) : undefined
            }
          />
        ))}
        <View style={styles.summary}>
          {prices.length === 0 && (
            <Text color="textMuted">{t('prices.empty')}</Text>
          )}
          {totals && (
            <KeyValueRow
              isTotal
              label={t('prices.total')}
              value={format.money(totals.net)}
            />
          )}
          {canAdd && (
            <Row>
              <Button
                variant="outline"
                icon="add"
                label={t('prices.add')}
                onPress={() => setSheet({ kind: 'price', row: null })}
              />
              {otherSites.length > 0 && (
                <Button
                  variant="outline"
                  icon="copy-outline"
                  label={t('prices.copy')}
                  onPress={() => setSheet({ kind: 'copy' })}
                />
              )}
            </Row>
          )}
        </View>
      </Card>
      {sheet?.kind === 'price' && (
        <PriceSheet site={site} row={sheet.row} onClose={closeSheet} />
      )}
      {sheet?.kind === 'copy' && (
        <CopyPricesSheet
          site={site}
          prices={prices}
          otherSites={otherSites}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
