import type { ContractPrice, DraftOf, PriceListItem } from '../documents';

type Assortment = Pick<PriceListItem, 'assortment'>;

/** Returns the rows of `source` whose assortment `target` lacks, ignoring letter case. */
export function listMissingPrices<Row extends Assortment>(
  source: Row[],
  target: Assortment[],
): Row[] {
  const assortments = new Set(
    target.map(({ assortment }) => assortment.toLowerCase()),
  );
  return source.filter(
    ({ assortment }) => !assortments.has(assortment.toLowerCase()),
  );
}

/** The highest price first. */
export function sortPrices<Price extends ContractPrice>(
  prices: Price[],
): Price[] {
  return [...prices].sort(
    (first, second) =>
      second.pricePerM3 - first.pricePerM3 ||
      first.assortment.localeCompare(second.assortment),
  );
}

export function createPriceListDrafts(
  site: { id: string; regionId: string },
  prices: ContractPrice[],
  createId: () => string,
): DraftOf<'priceListItem'>[] {
  return prices.map(({ assortment, pricePerM3, estimatedVolumeM3 }) => ({
    entity: 'priceListItem',
    id: createId(),
    regionId: site.regionId,
    fellingSiteId: site.id,
    assortment,
    pricePerM3,
    estimatedVolumeM3,
  }));
}
