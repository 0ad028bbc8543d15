import { z } from 'zod';
import type { ObjectType } from '../vocabulary';
import { contractSchema } from './contract';
import { actualCostSchema, priceListItemSchema } from './felling-site-rows';
import { companyScopedShape, idSchema, timestampSchema } from './field-schemas';
import {
  geoObjectSchema,
  type DerivedObjectFields,
  type GeoObjectContent,
} from './geo-object';
import {
  companySchema,
  licenceEventSchema,
  memberSchema,
  operationSchema,
  regionSchema,
  roleSchema,
} from './organisation';
import { landUseSchema, ownerSchema } from './parcel-rows';
import { photoSchema } from './photo';
import { plantingPlanSchema } from './planting-plan';
import { wmsLayerSchema } from './wms-layer';
import { workflowSchema } from './workflow';

const editableContentSchema = z.discriminatedUnion('entity', [
  companySchema,
  operationSchema,
  regionSchema,
  roleSchema,
  memberSchema,
  licenceEventSchema,
  wmsLayerSchema,
  geoObjectSchema,
  landUseSchema,
  ownerSchema,
  workflowSchema,
  priceListItemSchema,
  actualCostSchema,
  contractSchema,
  plantingPlanSchema,
  photoSchema,
]);

/** Tells `userId` that an edit lost. Deleting the document dismisses it. */
export const conflictSchema = z.object({
  ...companyScopedShape,
  entity: z.literal('conflict'),
  userId: idSchema,
  documentId: idSchema,
  losingRev: idSchema,
  winningRev: idSchema,
  losingContent: editableContentSchema,
});

/** The fields that a writer supplies. Parsing drops all others. */
export const documentContentSchema = z.discriminatedUnion('entity', [
  editableContentSchema,
  conflictSchema,
]);

export const documentMetadataSchema = z.object({
  companyId: idSchema,
  rev: idSchema,
  /** A user id, or null for a write by the server itself. */
  createdBy: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedBy: idSchema.nullable(),
  updatedAt: timestampSchema,
});

/** Content with defaults left out. A stored document is a valid draft too. */
export type DocumentDraft = z.input<typeof documentContentSchema>;
export type DocumentContent = z.output<typeof documentContentSchema>;
export type DocumentMetadata = z.infer<typeof documentMetadataSchema>;
export type Entity = DocumentContent['entity'];

export type GeoObject = GeoObjectContent &
  DerivedObjectFields &
  DocumentMetadata;
type WithoutGeometry<T> = T extends unknown ? Omit<T, 'geometry'> : never;
/** An object in a long list, where outlines would take most of the memory. */
export type ListedObject = WithoutGeometry<GeoObject>;
export type AnyDocument =
  GeoObject | (Exclude<DocumentContent, GeoObjectContent> & DocumentMetadata);

export type DocumentOf<E extends Entity> = Extract<AnyDocument, { entity: E }>;
export type DraftOf<E extends Entity> = Extract<DocumentDraft, { entity: E }>;
export type GeoObjectOf<Type extends ObjectType> = Extract<
  GeoObject,
  { type: Type }
>;

export type ActualCost = DocumentOf<'actualCost'>;
export type Company = DocumentOf<'company'>;
export type Conflict = DocumentOf<'conflict'>;
export type Contract = DocumentOf<'contract'>;
export type LandUse = DocumentOf<'landUse'>;
export type LicenceEvent = DocumentOf<'licenceEvent'>;
export type Member = DocumentOf<'member'>;
export type Operation = DocumentOf<'operation'>;
export type Owner = DocumentOf<'owner'>;
export type Photo = DocumentOf<'photo'>;
export type PlantingPlan = DocumentOf<'plantingPlan'>;
export type PriceListItem = DocumentOf<'priceListItem'>;
export type Region = DocumentOf<'region'>;
export type Role = DocumentOf<'role'>;
export type WmsLayer = DocumentOf<'wmsLayer'>;
export type Workflow = DocumentOf<'workflow'>;

export function isEntity<E extends Entity>(
  document: AnyDocument | null | undefined,
  entity: E,
): document is DocumentOf<E> {
  return document?.entity === entity;
}
