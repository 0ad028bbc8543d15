import { isActiveObject, type GeoObjectOf } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useDocuments, usePermissions } from '../../store';
import { ContractsCard } from '../Contracts';
import { AttributeCards } from '../ObjectPage/AttributeCards';
import { ErrorState } from '../States';
import { ActualCostsCard } from './ActualCostsCard';
import { EudrCard } from './EudrCard';
import { PriceListCard } from './PriceListCard';

interface FellingSiteCardsProps {
  site: GeoObjectOf<'fellingSite'>;
}

/** Prices, contracts and costs, which only roles with read permission on contracts see. */
function FinancialCards({ site }: FellingSiteCardsProps): ReactElement | null {
  const { can } = usePermissions();
  const filter = can('contract', 'r') ? { ownerIds: [site.id] } : null;
  const prices = useDocuments('priceListItem', filter);
  const costs = useDocuments('actualCost', filter);
  if (prices.isError || costs.isError) {
    return (
      <ErrorState onRetry={prices.isError ? prices.refetch : costs.refetch} />
    );
  }
  if (!filter || !prices.data || !costs.data) return null;

  const access = {
    canAdd: isActiveObject(site) && can('contract', 'c'),
    canEdit: isActiveObject(site) && can('contract', 'u'),
  };
  return (
    <>
      <PriceListCard site={site} prices={prices.data} {...access} />
      <ContractsCard object={site} />
      <ActualCostsCard site={site} costs={costs.data} {...access} />
    </>
  );
}

export function FellingSiteCards({
  site,
}: FellingSiteCardsProps): ReactElement {
  const { notes } = site.attrs;

  return (
    <>
      {!!notes && <AttributeCards object={{ ...site, attrs: { notes } }} />}
      <FinancialCards site={site} />
      <EudrCard site={site} />
    </>
  );
}
