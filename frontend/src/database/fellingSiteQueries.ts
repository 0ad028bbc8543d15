import {
  createSitePlan,
  isEntity,
  isFellingSiteSource,
  listDamageAssortments,
  listSiteDamage,
  type GeoObject,
  type Language,
  type PriceListItem,
  type SitePlan,
  type UnpricedAssortment,
} from '@standbook/domain';
import { and, eq } from 'drizzle-orm';

import {
  createDocumentReader,
  getDocuments,
  IS_NOT_DELETED,
  matchAnyOf,
  selectDocuments,
} from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import { documents } from './schema';

export interface PricedSite {
  id: string;
  name: string;
  prices: PriceListItem[];
}

async function getObjects(
  reader: DatabaseReader,
  ids: readonly string[],
): Promise<GeoObject[]> {
  return (await getDocuments(reader, ids)).filter((document) =>
    isEntity(document, 'geoObject'),
  );
}

export async function hasSiteSource(
  reader: DatabaseReader,
  ids: readonly string[],
): Promise<boolean> {
  return (await getObjects(reader, ids)).some(isFellingSiteSource);
}

/** Returns null if the objects of `ids` give no outline. */
export async function findSitePlan(
  reader: DatabaseReader,
  ids: readonly string[],
): Promise<SitePlan | null> {
  const selection = await getObjects(reader, ids);
  if (!selection[0]) return null;
  return createSitePlan(
    createDocumentReader(reader, selection[0].companyId),
    selection,
  );
}

/** Lists the species and volumes of the damage that is recorded in a felling site. */
export async function listSiteAssortments(
  reader: DatabaseReader,
  siteId: string,
  language: Language,
): Promise<UnpricedAssortment[]> {
  const [site] = await getObjects(reader, [siteId]);
  if (!site) return [];
  const calamities = await listSiteDamage(
    createDocumentReader(reader, site.companyId),
    site,
  );
  return listDamageAssortments(calamities, language);
}

/** Lists the felling sites with a price list in `regionIds`, newest first. */
export async function listPricedSites(
  reader: DatabaseReader,
  regionIds: readonly string[],
): Promise<PricedSite[]> {
  const prices = await selectDocuments<PriceListItem>(
    reader,
    and(
      matchAnyOf(documents.regionId, regionIds),
      eq(documents.entity, 'priceListItem'),
      IS_NOT_DELETED,
    ),
  );
  const siteIds = new Set(prices.map(({ fellingSiteId }) => fellingSiteId));
  return (await getObjects(reader, [...siteIds]))
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
    .map(({ id, name }) => ({
      id,
      name,
      prices: prices.filter(({ fellingSiteId }) => fellingSiteId === id),
    }));
}
