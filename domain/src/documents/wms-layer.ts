import { z } from 'zod';
import { companyScopedShape, shortTextSchema } from './field-schemas';

export const opacitySchema = z.int().min(25).max(100);

export const wmsLayerSchema = z.object({
  ...companyScopedShape,
  entity: z.literal('wmsLayer'),
  url: z.url({ protocol: /^https?$/ }).max(2000),
  layerName: shortTextSchema.min(1),
  style: shortTextSchema.default(''),
  visible: z.boolean().default(true),
  opacity: opacitySchema.default(100),
});
