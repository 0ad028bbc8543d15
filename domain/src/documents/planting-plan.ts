import { z } from 'zod';
import { SPECIES } from '../vocabulary';
import { idSchema, percentSchema, regionScopedShape } from './field-schemas';

const spacingMSchema = z.number().min(0.1).max(50).multipleOf(0.01);

export const plantingPlanSchema = z.object({
  ...regionScopedShape,
  entity: z.literal('plantingPlan'),
  standId: idSchema,
  species: z.enum(SPECIES),
  share: percentSchema.default(100),
  /** The area left without trails and existing regeneration; null for the whole stand. */
  netAreaHa: z
    .number()
    .min(0.01)
    .max(1_000_000)
    .multipleOf(0.01)
    .nullable()
    .default(null),
  /** In a triangular grid, `spacingRowM` follows from `spacingPlantM`. */
  pattern: z.enum(['rectangular', 'triangular']).default('rectangular'),
  spacingRowM: spacingMSchema,
  spacingPlantM: spacingMSchema,
});
