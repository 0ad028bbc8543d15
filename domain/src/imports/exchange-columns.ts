import type { ATTRIBUTE_DESCRIPTIONS } from '../attributes/attribute-descriptions';
import type { ObjectType } from '../vocabulary';

export type AttributeKey = {
  [Type in ObjectType]: keyof (typeof ATTRIBUTE_DESCRIPTIONS)[Type];
}[ObjectType];

// An export writes these columns and an import recognises them. A Shapefile allows 10 characters.

export const OBJECT_COLUMNS = {
  id: 'sb_id',
  type: 'sb_type',
  name: 'name',
  activeForest: 'sb_active',
  archived: 'sb_archive',
  /** Derived, so an import ignores it. */
  areaHa: 'sb_area_ha',
  /** Such as `forest;1.25 ha|road;0.1 ha`, or with `%`. */
  landUses: 'land_use',
  /** A JSON object. */
  extraDetails: 'sb_extra',
} as const;

/** Choices are identifiers, and lists are written as `cavity|exudate` or `FI:60|BU:40`. */
export const ATTRIBUTE_COLUMNS: Record<AttributeKey, string> = {
  notes: 'notes',
  speciesShares: 'spec_mix',
  establishmentYear: 'estab_year',
  developmentStage: 'dev_stage',
  standingVolumeM3PerHa: 'vol_m3_ha',
  standCode: 'stand_code',
  stockingDegree: 'stocking',
  yieldClass: 'yield_cls',
  meanHeightM: 'height_m',
  meanDiameterCm: 'mean_dbh',
  basalAreaM2PerHa: 'basal_area',
  inventoryDate: 'inv_date',
  kind: 'kind',
  district: 'district',
  section: 'section',
  number: 'number',
  officialAreaM2: 'offic_m2',
  districtCode: 'distr_code',
  eudrReference: 'eudr_ref',
  cause: 'cause',
  state: 'state',
  detectionDate: 'found_date',
  species: 'species',
  estimatedVolumeM3: 'est_vol_m3',
  treeCount: 'tree_count',
  taxNoticeDate: 'tax_date',
  diameterCm: 'dbh_cm',
  clearStemLengthM: 'stem_len_m',
  qualityClass: 'quality',
  volumeM3: 'volume_m3',
  microhabitats: 'microhab',
  isDead: 'is_dead',
  isFallingHazard: 'is_hazard',
  marking: 'marking',
  subsidyProgramme: 'subsidy',
  cadastralNo: 'cadastr_no',
  visibility: 'visibility',
  inspectionDate: 'insp_date',
  widthM: 'width_m',
};
