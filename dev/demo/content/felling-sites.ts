import type { DocumentDraft, GeoObject } from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { Demo } from '../demo';
import { getRelativeDate } from '../demo-dates';
import { getPlot } from '../demo-estates';

type Price = [assortment: string, pricePerM3: number, volumeM3: number | null];
type Cost = [note: string, dayOffset: number, volumeM3: number, amount: number];

const WINTER_PRICES: Price[] = [
  ['Beech sawlog B', 11_200, 180],
  ['Beech sawlog C', 8_600, 120],
  ['Industrial wood', 5_400, 90],
  ['Firewood', 6_800, null],
];

const THINNING_PRICES: Price[] = [
  ['Spruce sawlog B/C 2b+', 10_800, 210],
  ['Spruce pallet log', 7_200, 45],
  ['Industrial wood', 4_900, 60],
];

const THINNING_COSTS: Cost[] = [
  ['Harvester, north half', -34, 168.5, 278_025],
  ['Harvester, south half', -27, 141, 232_650],
  ['Forwarder', -20, 0, 247_600],
];

function getRowKeys(site: GeoObject): {
  id: string;
  regionId: string;
  fellingSiteId: string;
} {
  return { id: randomUUID(), regionId: site.regionId, fellingSiteId: site.id };
}

function buildPrices(site: GeoObject, prices: Price[]): DocumentDraft[] {
  return prices.map(([assortment, pricePerM3, estimatedVolumeM3]) => ({
    entity: 'priceListItem',
    ...getRowKeys(site),
    assortment,
    pricePerM3,
    estimatedVolumeM3,
  }));
}

function buildCosts(site: GeoObject, costs: Cost[]): DocumentDraft[] {
  return costs.map(([note, dayOffset, volumeM3, amount]) => ({
    entity: 'actualCost',
    ...getRowKeys(site),
    note,
    date: getRelativeDate(dayOffset),
    volumeM3,
    amount,
  }));
}

export async function seedFellingSites({
  company,
  accounts,
}: Demo): Promise<void> {
  const [winterFelling, spruceThinning] = await company.addObjects(
    [
      {
        type: 'fellingSite',
        name: 'Winter felling',
        geometry: {
          type: 'Polygon',
          coordinates: [getPlot(9).createPatch([0, 0], 0.8)],
        },
      },
      {
        type: 'fellingSite',
        name: 'Spruce thinning',
        geometry: {
          type: 'Polygon',
          coordinates: [getPlot(12).createPatch([0, 0], 0.8)],
        },
        attrs: { eudrReference: '26DE7KQ4M2XW18' },
      },
    ],
    accounts.forester,
  );
  await company.push([
    ...buildPrices(winterFelling, WINTER_PRICES),
    ...buildPrices(spruceThinning, THINNING_PRICES),
    ...buildCosts(spruceThinning, THINNING_COSTS),
  ]);
}
