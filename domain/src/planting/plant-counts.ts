import type { PlantingPlan } from '../documents';

const SQUARE_METERS_PER_HECTARE = 10_000;
/** 2 / √3: the rows of a triangular grid are closer than its plants. */
const TRIANGULAR_DENSITY_FACTOR = 1.1547;
/** Keeps a whole number that floating point overshoots from rounding up. */
const ROUNDING_TOLERANCE = 1e-6;

export type PlantSpacing = Pick<
  PlantingPlan,
  'pattern' | 'spacingRowM' | 'spacingPlantM'
>;
type PlantQuantity = PlantSpacing & Pick<PlantingPlan, 'share' | 'netAreaHa'>;

function roundUp(count: number): number {
  return Math.max(Math.ceil(count - ROUNDING_TOLERANCE), 0);
}

function getDensity({
  pattern,
  spacingRowM,
  spacingPlantM,
}: PlantSpacing): number {
  return pattern === 'triangular'
    ? (SQUARE_METERS_PER_HECTARE / spacingPlantM ** 2) *
        TRIANGULAR_DENSITY_FACTOR
    : SQUARE_METERS_PER_HECTARE / (spacingRowM * spacingPlantM);
}

export function getTriangularRowSpacingM(spacingPlantM: number): number {
  return Math.round((spacingPlantM / TRIANGULAR_DENSITY_FACTOR) * 100) / 100;
}

export function countPlantsPerHectare(spacing: PlantSpacing): number {
  return roundUp(getDensity(spacing));
}

/** A net area never exceeds the stand, whose outline may have shrunk since. */
export function getNetAreaHa(
  plan: Pick<PlantingPlan, 'netAreaHa'>,
  standAreaHa: number,
): number {
  return Math.min(plan.netAreaHa ?? standAreaHa, standAreaHa);
}

export function countPlants(plan: PlantQuantity, standAreaHa: number): number {
  return roundUp(
    getDensity(plan) * (plan.share / 100) * getNetAreaHa(plan, standAreaHa),
  );
}

export function countTotalPlants(
  plans: readonly PlantQuantity[],
  standAreaHa: number,
): number {
  return plans.reduce((sum, plan) => sum + countPlants(plan, standAreaHa), 0);
}

export function roundUpToBundles(
  plantCount: number,
  bundleSize: number,
): number {
  return Math.ceil(plantCount / bundleSize) * bundleSize;
}

/** The largest share first; equal shares keep a stable order by species code. */
export function sortByShare(plans: readonly PlantingPlan[]): PlantingPlan[] {
  return [...plans].sort(
    (first, second) =>
      second.share - first.share || (first.species < second.species ? -1 : 1),
  );
}
