import { z } from 'zod';
import { boundsSchema } from '../geometry';
import { permissionMatrixSchema } from '../permissions/permission-matrix';
import { BUILTIN_ROLE_KEYS } from '../vocabulary';
import {
  companyScopedShape,
  dateSchema,
  emailSchema,
  idSchema,
  labelSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  timestampSchema,
} from './field-schemas';

export const companySchema = z.object({
  ...companyScopedShape,
  entity: z.literal('company'),
  name: nameSchema,
  address: shortTextSchema.default(''),
  paymentTerms: longTextSchema.default(''),
  bankDetails: shortTextSchema.default(''),
  taxNumber: labelSchema.default(''),
  vatRatePercent: z
    .number()
    .min(0)
    .max(100)
    .multipleOf(0.01)
    .nullable()
    .default(null),
  conditions: longTextSchema.default(''),
  tier: z.enum(['free', 'pro']).default('free'),
  lastInvoiceActiveHa: z.number().min(0).nullable().default(null),
  lastInvoiceDate: dateSchema.nullable().default(null),
  nextRenewalDate: dateSchema.nullable().default(null),
});

export const operationSchema = z.object({
  ...companyScopedShape,
  entity: z.literal('operation'),
  name: nameSchema,
});

export const regionSchema = z.object({
  ...companyScopedShape,
  entity: z.literal('region'),
  operationId: idSchema,
  name: nameSchema,
  /** Null until the region has an object. */
  bbox: boundsSchema.nullable().default(null),
});

export const roleSchema = z.object({
  ...companyScopedShape,
  entity: z.literal('role'),
  name: nameSchema,
  builtin: z.boolean().default(false),
  builtinKey: z.enum(BUILTIN_ROLE_KEYS).nullable().default(null),
  perms: permissionMatrixSchema,
});

export const memberSchema = z.object({
  ...companyScopedShape,
  entity: z.literal('member'),
  /** Null until the invitation is accepted. */
  userId: idSchema.nullable(),
  /** Null once the user has deleted the account. */
  email: emailSchema.nullable(),
  name: labelSchema.default(''),
  roleId: idSchema,
  status: z.enum(['invited', 'active', 'removed']),
  /** Set while `status` is `invited`. */
  invitationExpiresAt: timestampSchema.nullable().default(null),
});

export const licenceEventSchema = z.object({
  ...companyScopedShape,
  entity: z.literal('licenceEvent'),
  kind: z.enum(['increase', 'plannedReduction']),
  activeHa: z.number().min(0),
});
