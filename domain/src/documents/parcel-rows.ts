import { z } from 'zod';
import { LAND_USE_TYPES } from '../vocabulary';
import {
  idSchema,
  nameSchema,
  percentSchema,
  regionScopedShape,
} from './field-schemas';

export const landUseSchema = z.object({
  ...regionScopedShape,
  entity: z.literal('landUse'),
  parcelId: idSchema,
  useType: z.enum(LAND_USE_TYPES),
  amount: z.number().positive().max(1_000_000).multipleOf(0.01),
  unit: z.enum(['ha', 'pct']),
  contractId: idSchema.nullable().default(null),
});

export const ownerSchema = z.object({
  ...regionScopedShape,
  entity: z.literal('owner'),
  parcelId: idSchema,
  name: nameSchema,
  share: percentSchema,
});
