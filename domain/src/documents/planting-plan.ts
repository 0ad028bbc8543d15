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
  spacingRowM: spacingMSchema,
  spacingPlantM: spacingMSchema,
});
