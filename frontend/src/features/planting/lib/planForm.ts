import {
  getTriangularRowSpacingM,
  plantingPlanSchema,
  sumDecimals,
  type PlantingPlan,
} from '@standbook/domain';
import { z } from 'zod';

const { species, share, netAreaHa, pattern, spacingRowM, spacingPlantM } =
  plantingPlanSchema.shape;

export type PlanFields = Pick<
  PlantingPlan,
  | 'species'
  | 'share'
  | 'netAreaHa'
  | 'pattern'
  | 'spacingRowM'
  | 'spacingPlantM'
>;

export type PlanFormValues = Pick<PlanFields, 'pattern'> & {
  [Name in Exclude<keyof PlanFields, 'pattern'>]: PlanFields[Name] | null;
};

export function getUnplannedShare(plans: PlantingPlan[]): number {
  return sumDecimals([100, ...plans.map((plan) => -plan.share)]);
}

function deriveRowSpacing(values: PlanFormValues): PlanFormValues {
  if (values.pattern !== 'triangular' || values.spacingPlantM === null)
    return values;
  const rowM = getTriangularRowSpacingM(values.spacingPlantM);
  return { ...values, spacingRowM: Math.max(rowM, spacingRowM.minValue ?? 0) };
}

export function createPlanSchema(
  standAreaHa: number,
): z.ZodType<PlanFields, PlanFormValues> {
  return z
    .custom<PlanFormValues>()
    .transform((values): unknown => deriveRowSpacing(values))
    .pipe(
      z.object({
        species,
        share: share.unwrap(),
        netAreaHa: netAreaHa.unwrap().unwrap().max(standAreaHa).nullable(),
        pattern: pattern.unwrap(),
        spacingRowM,
        spacingPlantM,
      }),
    );
}

/** A new species takes the remaining share, and the net area of the others. */
export function getNewPlanValues(otherPlans: PlantingPlan[]): PlanFormValues {
  return {
    species: null,
    share: getUnplannedShare(otherPlans) || null,
    netAreaHa: otherPlans[0]?.netAreaHa ?? null,
    pattern: 'rectangular',
    spacingRowM: null,
    spacingPlantM: null,
  };
}
