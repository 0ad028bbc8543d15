import type { PriceListItem } from '../documents';

/** Returns the rows of `source` whose assortment `target` lacks, ignoring letter case. */
export function listMissingPrices<
  Price extends Pick<PriceListItem, 'assortment'>,
>(source: Price[], target: Price[]): Price[] {
  const assortments = new Set(
    target.map(({ assortment }) => assortment.toLowerCase()),
  );
  return source.filter(
    ({ assortment }) => !assortments.has(assortment.toLowerCase()),
  );
}
