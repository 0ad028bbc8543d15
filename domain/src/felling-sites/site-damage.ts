import type { DocumentReader } from '../changes';
import type { ContractPrice, GeoObject, GeoObjectOf } from '../documents';
import { containsGeometry, isAreaGeometry } from '../geometry';
import { TERMS } from '../labels';
import { isActiveObject, sumDecimals } from '../objects';
import type { Language } from '../vocabulary';

export type Calamity = GeoObjectOf<'calamity'>;
export type UnpricedAssortment = Omit<ContractPrice, 'pricePerM3'>;

const UNKNOWN_SPECIES_NAMES: Record<Language, string> = {
  en: 'Damaged timber',
  de: 'Schadholz',
};

/** True for a calamity whose timber is still to be processed. Game damage leaves none. */
export function needsSalvage(object: GeoObject): object is Calamity {
  return (
    object.type === 'calamity' &&
    isActiveObject(object) &&
    object.attrs.cause !== 'gameDamage' &&
    object.attrs.state !== 'processed' &&
    object.attrs.state !== 'removed'
  );
}

/** Leaves out a calamity that is only partly in `site`, since its volume cannot be divided. */
export async function listSiteDamage(
  reader: DocumentReader,
  { regionId, bounds, geometry }: GeoObject,
): Promise<Calamity[]> {
  if (!isAreaGeometry(geometry)) return [];
  return (await reader.listObjects({ regionId, type: 'calamity', bounds }))
    .filter(needsSalvage)
    .filter((calamity) => containsGeometry(geometry, calamity.geometry))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey));
}

/** Returns one row for each species of `calamities`, with the sum of its estimated volumes. */
export function listDamageAssortments(
  calamities: Calamity[],
  language: Language,
): UnpricedAssortment[] {
  const volumesByName = new Map<string, number[]>();
  for (const { attrs } of calamities) {
    const { species, estimatedVolumeM3 = 0 } = attrs;
    if (!species && estimatedVolumeM3 === 0) continue;
    const name = species
      ? TERMS[language].species[species]
      : UNKNOWN_SPECIES_NAMES[language];
    volumesByName.set(name, [
      ...(volumesByName.get(name) ?? []),
      estimatedVolumeM3,
    ]);
  }
  return [...volumesByName].map(([assortment, volumes]) => ({
    assortment,
    estimatedVolumeM3: sumDecimals(volumes) || null,
  }));
}
