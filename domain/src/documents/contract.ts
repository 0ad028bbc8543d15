import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  CONTRACT_STATUSES,
  LAND_USE_TYPES,
  LANGUAGES,
  MEASUREMENT_METHODS,
  RENT_INTERVALS,
  RISK_TRANSFERS,
  SIGNATURE_METHODS,
  USAGE_KINDS,
} from '../vocabulary';
import { priceListItemSchema } from './felling-site-rows';
import {
  centsSchema,
  dateSchema,
  emailSchema,
  idSchema,
  labelSchema,
  longTextSchema,
  nameSchema,
  regionScopedShape,
  shortTextSchema,
  timestampSchema,
} from './field-schemas';
import { companySchema } from './organisation';

export const CONTRACT_PARENT_TYPES = ['stand', 'subArea', 'parcel'] as const;

const hectaresSchema = z.number().min(0).multipleOf(0.01);

export const contractPartySchema = z.object({
  name: nameSchema,
  address: shortTextSchema.default(''),
  email: emailSchema.nullable().default(null),
});

const signatureSchema = z.object({
  method: z.enum(SIGNATURE_METHODS),
  signerName: nameSchema,
  signedAt: timestampSchema,
  /** The drawn signature, or the scan for the `paper` method. */
  imageAttachment: idSchema.nullable(),
  hash: z.hash('sha256'),
});

const drawnSignatureSchema = z.object({
  signerName: nameSchema,
  signedAt: timestampSchema,
  /** SVG path data within `SIGNATURE_VIEW_BOX`. */
  path: z
    .string()
    .max(LIMITS.signaturePathLength)
    .regex(/^M[MLQ\d. -]+$/),
});

const parentObjectSchema = z.object({
  id: idSchema,
  type: z.enum(CONTRACT_PARENT_TYPES),
  name: nameSchema,
  overlapHa: hectaresSchema,
});

const contractPriceSchema = priceListItemSchema.pick({
  assortment: true,
  pricePerM3: true,
  estimatedVolumeM3: true,
});

/** The names and area as they were when the draft copied them. */
const subjectSchema = z.object({
  companyName: nameSchema,
  operationName: nameSchema,
  regionName: nameSchema,
  /** The felling site's name, or the parcel's identifier. */
  name: shortTextSchema.min(1),
  /** Of the felling site, or of the land-use row. */
  areaHa: hectaresSchema,
});

const commonTermsShape = {
  /** Of the PDF, the mails and the signing page. */
  language: z.enum(LANGUAGES).default('en'),
  /** `seller` is the company and `buyer` the external signer, in usage contracts too. */
  parties: z.object({
    seller: contractPartySchema,
    buyer: contractPartySchema,
  }),
  vatRatePercent: companySchema.shape.vatRatePercent,
  paymentTerms: longTextSchema.default(''),
  bankDetails: shortTextSchema.default(''),
  taxNumber: labelSchema.default(''),
  conditions: longTextSchema.default(''),
};

function areDatesOrdered(first: string | null, second: string | null): boolean {
  return first === null || second === null || first <= second;
}

/** The fields that a user edits. */
export const stumpageTermsSchema = z
  .object({
    ...commonTermsShape,
    prices: z.array(contractPriceSchema).min(1).max(LIMITS.contractPriceCount),
    measurementMethod: z.enum(MEASUREMENT_METHODS).default('forest'),
    riskTransfer: z.enum(RISK_TRANSFERS).default('processingStart'),
    fellingDeadline: dateSchema.nullable().default(null),
    removalDeadline: dateSchema.nullable().default(null),
  })
  .refine(
    (terms) => areDatesOrdered(terms.fellingDeadline, terms.removalDeadline),
    { path: ['removalDeadline'], message: 'CONTRACT_DATES_INVALID' },
  );

export const usageTermsSchema = z
  .object({
    ...commonTermsShape,
    usageKind: z.enum(USAGE_KINDS),
    companyRole: z.enum(['lessor', 'lessee']).default('lessor'),
    startDate: dateSchema,
    /** Null for an open-ended term. */
    endDate: dateSchema.nullable().default(null),
    /** Net, per `rentInterval`. */
    rent: centsSchema,
    rentInterval: z.enum(RENT_INTERVALS).default('year'),
  })
  .refine((terms) => areDatesOrdered(terms.startDate, terms.endDate), {
    path: ['endDate'],
    message: 'CONTRACT_DATES_INVALID',
  });

const contractShape = {
  ...regionScopedShape,
  entity: z.literal('contract'),
  ownerObjectId: idSchema,
  subject: subjectSchema,
  sellerSignature: drawnSignatureSchema.nullable().default(null),
  status: z.enum(CONTRACT_STATUSES).default('draft'),
  /** The frozen PDF. A draft has one only while it is about to be sent. */
  pdfAttachment: idSchema.nullable().default(null),
  sentAt: timestampSchema.nullable().default(null),
  signature: signatureSchema.nullable().default(null),
};

export const contractSchema = z.discriminatedUnion('kind', [
  stumpageTermsSchema.safeExtend({
    ...contractShape,
    kind: z.literal('stumpage'),
    parentObjects: z.array(parentObjectSchema).max(LIMITS.contractParentCount),
    eudrReference: labelSchema.default(''),
  }),
  usageTermsSchema.safeExtend({
    ...contractShape,
    kind: z.literal('usage'),
    landUseId: idSchema,
    useType: z.enum(LAND_USE_TYPES),
  }),
]);

export type ContractContent = z.output<typeof contractSchema>;
export type ContractParty = z.output<typeof contractPartySchema>;
export type ContractPrice = z.output<typeof contractPriceSchema>;
export type ContractParentObject = z.output<typeof parentObjectSchema>;
export type ContractSubject = z.output<typeof subjectSchema>;
export type ContractSignature = z.output<typeof signatureSchema>;
export type DrawnSignature = z.output<typeof drawnSignatureSchema>;
export type StumpageTerms = z.output<typeof stumpageTermsSchema>;
export type StumpageContent = Extract<ContractContent, { kind: 'stumpage' }>;
export type UsageContent = Extract<ContractContent, { kind: 'usage' }>;
export type UsageTerms = z.output<typeof usageTermsSchema>;
