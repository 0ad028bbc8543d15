import { z } from 'zod';
import {
  CALAMITY_CAUSES,
  CALAMITY_STATES,
  DEVELOPMENT_STAGES,
  HUNTING_FACILITY_KINDS,
  MARKER_KINDS,
  MICROHABITATS,
  OTHER_AREA_KINDS,
  SPECIES,
  STONE_VISIBILITIES,
  TIMBER_QUALITIES,
  TRACK_KINDS,
  type ObjectType,
} from '../vocabulary';
import {
  dateSchema,
  labelSchema,
  longTextSchema,
  percentSchema,
  shortTextSchema,
  volumeSchema,
} from './field-schemas';

const speciesSchema = z.enum(SPECIES);
const diameterCmSchema = z.number().positive().max(1000);
const heightMSchema = z.number().positive().max(150);

/** A share may be unspecified, and the specified ones may total less than 100. */
const speciesSharesSchema = z
  .array(z.object({ species: speciesSchema, share: percentSchema.nullable() }))
  .max(SPECIES.length)
  .refine(
    (rows) =>
      rows.reduce(
        (sum, { share }) => sum + Math.round((share ?? 0) * 100),
        0,
      ) <=
      100 * 100,
    'speciesShares must total 100 or less',
  );

const commonAttributesSchema = z.object({
  notes: longTextSchema,
  /** Imported columns that have no attribute of their own. */
  extraDetails: z.record(shortTextSchema, longTextSchema),
});

const standAttributesSchema = commonAttributesSchema.extend({
  standCode: labelSchema,
  speciesShares: speciesSharesSchema,
  establishmentYear: z.int().min(1000).max(2200),
  developmentStage: z.enum(DEVELOPMENT_STAGES),
  /** Standing volume with bark. */
  standingVolumeM3PerHa: z.number().min(0).max(5000),
  stockingDegree: z.number().min(0).max(3),
  yieldClass: labelSchema,
  meanHeightM: heightMSchema,
  meanDiameterCm: diameterCmSchema,
  basalAreaM2PerHa: z.number().min(0).max(500),
  inventoryDate: dateSchema,
});

/** Every attribute is optional: an object needs only a name and a geometry. */
export const ATTRIBUTE_SCHEMAS = {
  stand: standAttributesSchema.partial(),
  subArea: standAttributesSchema.partial(),
  otherArea: commonAttributesSchema
    .extend({ kind: z.enum(OTHER_AREA_KINDS) })
    .partial(),
  parcel: commonAttributesSchema
    .extend({
      district: labelSchema,
      districtCode: labelSchema,
      section: labelSchema,
      number: labelSchema,
      officialAreaM2: z.number().min(0).max(10_000_000_000),
    })
    .partial(),
  fellingSite: commonAttributesSchema
    .extend({ eudrReference: labelSchema })
    .partial(),
  calamity: commonAttributesSchema
    .extend({
      cause: z.enum(CALAMITY_CAUSES),
      state: z.enum(CALAMITY_STATES),
      detectionDate: dateSchema,
      species: speciesSchema,
      estimatedVolumeM3: volumeSchema,
      treeCount: z.int().min(0).max(10_000_000),
      taxNoticeDate: dateSchema,
    })
    .partial(),
  valuableTimber: commonAttributesSchema
    .extend({
      species: speciesSchema,
      diameterCm: diameterCmSchema,
      clearStemLengthM: heightMSchema,
      qualityClass: z.enum(TIMBER_QUALITIES),
      volumeM3: volumeSchema,
    })
    .partial(),
  habitatTree: commonAttributesSchema
    .extend({
      species: speciesSchema,
      diameterCm: diameterCmSchema,
      microhabitats: z.array(z.enum(MICROHABITATS)).max(MICROHABITATS.length),
      isDead: z.boolean(),
      isFallingHazard: z.boolean(),
      marking: labelSchema,
      subsidyProgramme: labelSchema,
    })
    .partial(),
  boundaryStone: commonAttributesSchema
    .extend({
      cadastralNo: labelSchema,
      visibility: z.enum(STONE_VISIBILITIES),
      marking: labelSchema,
    })
    .partial(),
  huntingFacility: commonAttributesSchema
    .extend({
      kind: z.enum(HUNTING_FACILITY_KINDS),
      inspectionDate: dateSchema,
    })
    .partial(),
  marker: commonAttributesSchema
    .extend({ kind: z.enum(MARKER_KINDS) })
    .partial(),
  forestTrack: commonAttributesSchema
    .extend({
      kind: z.enum(TRACK_KINDS),
      widthM: z.number().positive().max(100),
    })
    .partial(),
} satisfies Record<ObjectType, z.ZodObject>;

export type ObjectAttributes<Type extends ObjectType> = z.infer<
  (typeof ATTRIBUTE_SCHEMAS)[Type]
>;
