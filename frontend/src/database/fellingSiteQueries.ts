import {
  findDefaultParent,
  getBounds,
  isEntity,
  isFellingSiteSource,
  uniteSources,
  type AreaGeometry,
  type GeoObject,
  type PriceListItem,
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

/** The felling site that a selection would give. */
export interface SitePlan {
  sources: [GeoObject, ...GeoObject[]];
  geometry: AreaGeometry;
  parentId: string | null;
}

export interface PricedSite {
  id: string;
  name: string;
  prices: PriceListItem[];
}

/** Leaves out the objects that cannot give a felling site its outline. */
export async function listSiteSources(
  reader: DatabaseReader,
  ids: readonly string[],
): Promise<GeoObject[]> {
  return (await getDocuments(reader, ids))
    .filter((document) => isEntity(document, 'geoObject'))
    .filter(isFellingSiteSource)
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey));
}

/** Returns null if none of `ids` is a possible source. */
export async function findSitePlan(
  reader: DatabaseReader,
  ids: readonly string[],
): Promise<SitePlan | null> {
  const sources = await listSiteSources(reader, ids);
  const [firstSource, ...otherSources] = sources;
  const geometry = uniteSources(sources);
  if (!firstSource || !geometry) return null;
  const documentReader = createDocumentReader(reader, firstSource.companyId);
  const query = { regionId: firstSource.regionId, bounds: getBounds(geometry) };
  const parent = findDefaultParent({ id: '', type: 'fellingSite', geometry }, [
    ...(await documentReader.listObjects({ ...query, type: 'stand' })),
    ...(await documentReader.listObjects({ ...query, type: 'subArea' })),
  ]);
  return {
    sources: [firstSource, ...otherSources],
    geometry,
    parentId: parent?.id ?? null,
  };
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
  return (await getDocuments(reader, [...siteIds]))
    .filter((document) => isEntity(document, 'geoObject'))
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
    .map(({ id, name }) => ({
      id,
      name,
      prices: prices.filter(({ fellingSiteId }) => fellingSiteId === id),
    }));
}
