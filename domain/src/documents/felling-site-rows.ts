import { z } from 'zod';
import {
  centsSchema,
  dateSchema,
  idSchema,
  nameSchema,
  regionScopedShape,
  shortTextSchema,
  volumeSchema,
} from './field-schemas';

export const priceListItemSchema = z.object({
  ...regionScopedShape,
  entity: z.literal('priceListItem'),
  fellingSiteId: idSchema,
  assortment: nameSchema,
  pricePerM3: centsSchema,
  currency: z.literal('EUR').default('EUR'),
  estimatedVolumeM3: volumeSchema.nullable().default(null),
});

export const actualCostSchema = z.object({
  ...regionScopedShape,
  entity: z.literal('actualCost'),
  fellingSiteId: idSchema,
  date: dateSchema,
  volumeM3: volumeSchema,
  amount: centsSchema,
  note: shortTextSchema.default(''),
});
