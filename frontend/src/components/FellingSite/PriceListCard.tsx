import {
  calculateEstimatedTotals,
  calculatePriceValue,
  listMissingPrices,
  sortPrices,
  type GeoObject,
  type PriceListItem,
  type UnpricedAssortment,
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
import {
  useListPricedSitesQuery,
  useListSiteAssortmentsQuery,
} from './fellingSiteApi';
import { PriceSheet } from './PriceSheet';

type OpenSheet =
  | {
      kind: 'price';
      row: PriceListItem | null;
      suggestion?: UnpricedAssortment;
    }
  | { kind: 'copy' };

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
  const { data: damageAssortments = [] } = useListSiteAssortmentsQuery({
    siteId: site.id,
    language: format.language,
  });
  // With as many prices as species, the user has priced them under other names.
  const suggestions =
    canAdd && prices.length < damageAssortments.length
      ? listMissingPrices(damageAssortments, prices)
      : [];
  const closeSheet = (): void => setSheet(null);

  function describeEstimate(price: PriceListItem): string {
    const value = calculatePriceValue(price);
    return price.estimatedVolumeM3 === null || value === null
      ? t('prices.noVolume')
      : `${format.quantity(price.estimatedVolumeM3, 'm³')} · ${format.money(value)}`;
  }

  function renderSuggestion(suggestion: UnpricedAssortment): ReactElement {
    const { assortment, estimatedVolumeM3 } = suggestion;
    const details = [
      estimatedVolumeM3 !== null && format.quantity(estimatedVolumeM3, 'm³'),
      t('prices.fromDamage'),
    ];
    return (
      <ListRow
        key={assortment}
        icon="add"
        title={t('prices.addFor', { assortment })}
        titleColor="primary"
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() => setSheet({ kind: 'price', row: null, suggestion })}
      />
    );
  }

  return (
    <>
      <Card variant="list" label={t('prices.title')} testID="price-list">
        {sortPrices(prices).map((row) => (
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
        {suggestions.map(renderSuggestion)}
        <View style={styles.summary}>
          {prices.length + suggestions.length === 0 && (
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
        <PriceSheet
          site={site}
          row={sheet.row}
          suggestion={sheet.suggestion}
          onClose={closeSheet}
        />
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
