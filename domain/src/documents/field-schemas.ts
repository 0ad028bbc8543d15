import { z } from 'zod';
import { LIMITS } from '../limits';

/** Lowercase only, because every store compares ids byte by byte. */
export const idSchema = z.uuid().lowercase();
export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const labelSchema = z.string().trim().max(LIMITS.nameLength);
export const shortTextSchema = z.string().trim().max(LIMITS.shortTextLength);
export const longTextSchema = z.string().max(LIMITS.longTextLength);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());
export const dateSchema = z.iso.date();
/** UTC with milliseconds, so that text order equals time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const percentSchema = z.number().positive().max(100).multipleOf(0.01);
export const centsSchema = z.int().min(0).max(100_000_000_000);
export const volumeSchema = z.number().min(0).max(10_000_000).multipleOf(0.01);

export const companyScopedShape = {
  id: idSchema,
  regionId: z.null().default(null),
  deleted: z.boolean().default(false),
};

export const regionScopedShape = { ...companyScopedShape, regionId: idSchema };
