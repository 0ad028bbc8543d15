import {
  getMainSpecies,
  getStandAge,
  type ObjectAttributes,
  type Species,
} from '@standbook/domain';

import type { MapColors } from '../../theme';

export const AGE_CLASS_YEARS = 20;

export type SpeciesGroup = keyof MapColors['speciesFills'];

type StandAttributes = ObjectAttributes<'stand'>;

/** Every species that is missing here is a broadleaf without a colour of its own. */
const GROUP_BY_SPECIES: Partial<Record<Species, SpeciesGroup>> = {
  FI: 'spruce',
  WTA: 'fir',
  KTA: 'fir',
  KI: 'pine',
  SKI: 'pine',
  ZKI: 'pine',
  ELA: 'larch',
  JLA: 'larch',
  DG: 'douglasFir',
  BU: 'beech',
  SEI: 'oak',
  TEI: 'oak',
  REI: 'oak',
  otherConifer: 'otherConifer',
};

export function getSpeciesGroup(attrs: StandAttributes): SpeciesGroup | null {
  const species = getMainSpecies(attrs);
  return species && (GROUP_BY_SPECIES[species] ?? 'otherBroadleaf');
}

/** Zero for age class I (up to 20 years), one for II (21 to 40), and so on. */
export function getAgeClassIndex(
  attrs: StandAttributes,
  currentYear: number,
): number | null {
  const age = getStandAge(attrs, currentYear);
  return age === null
    ? null
    : Math.max(Math.ceil(age / AGE_CLASS_YEARS) - 1, 0);
}
