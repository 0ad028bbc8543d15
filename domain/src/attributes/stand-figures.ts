import type { ObjectAttributes } from '../documents';
import type { Species } from '../vocabulary';

type StandAttributes = ObjectAttributes<'stand'>;

export type SpeciesShare = NonNullable<
  StandAttributes['speciesShares']
>[number];

/** Largest share first; rows without a share keep their order at the end. */
export function sortSpeciesShares(
  rows: readonly SpeciesShare[],
): SpeciesShare[] {
  return [...rows].sort(
    (first, second) => (second.share ?? 0) - (first.share ?? 0),
  );
}

export function getMainSpecies({
  speciesShares = [],
}: StandAttributes): Species | null {
  return sortSpeciesShares(speciesShares)[0]?.species ?? null;
}

export function getStandAge(
  { establishmentYear }: StandAttributes,
  currentYear: number,
): number | null {
  return establishmentYear === undefined
    ? null
    : Math.max(0, currentYear - establishmentYear);
}
