export const OBJECT_TYPES = [
  'stand',
  'subArea',
  'otherArea',
  'parcel',
  'fellingSite',
  'calamity',
  'valuableTimber',
  'habitatTree',
  'boundaryStone',
  'huntingFacility',
  'marker',
  'forestTrack',
] as const;
export type ObjectType = (typeof OBJECT_TYPES)[number];

export const SPECIES = [
  'FI',
  'WTA',
  'KTA',
  'KI',
  'SKI',
  'ZKI',
  'ELA',
  'JLA',
  'DG',
  'BU',
  'SEI',
  'TEI',
  'REI',
  'BAH',
  'SAH',
  'ES',
  'HBU',
  'WLI',
  'SLI',
  'VK',
  'GBI',
  'SER',
  'EKA',
  'ROB',
  'ZPA',
  'BUL',
  'ELS',
  'VB',
  'otherConifer',
  'otherBroadleaf',
] as const;
export type Species = (typeof SPECIES)[number];

export const DEVELOPMENT_STAGES = [
  'unstocked',
  'regeneration',
  'thicket',
  'poleStage',
  'smallTimber',
  'mediumTimber',
  'largeTimber',
  'unevenAged',
] as const;
export type DevelopmentStage = (typeof DEVELOPMENT_STAGES)[number];

export const OTHER_AREA_KINDS = [
  'unstockedArea',
  'forestRoad',
  'timberYard',
  'gameMeadow',
  'waterBody',
  'rock',
  'recreationSite',
  'building',
  'utilityCorridor',
  'farmland',
  'setAside',
  'other',
] as const;
export type OtherAreaKind = (typeof OTHER_AREA_KINDS)[number];

export const CALAMITY_CAUSES = [
  'windthrow',
  'windBreakage',
  'snowBreakage',
  'iceBreakage',
  'barkBeetle',
  'otherInsect',
  'drought',
  'fire',
  'flood',
  'landslide',
  'fungalDisease',
  'gameDamage',
  'other',
] as const;
export type CalamityCause = (typeof CALAMITY_CAUSES)[number];

export const CALAMITY_STATES = [
  'detected',
  'marked',
  'processed',
  'removed',
] as const;
export type CalamityState = (typeof CALAMITY_STATES)[number];

export const MICROHABITATS = [
  'cavity',
  'exposedWood',
  'crownDeadwood',
  'excrescence',
  'fungalFruitingBody',
  'epiphyticStructure',
  'exudate',
  'largeNest',
] as const;
export type Microhabitat = (typeof MICROHABITATS)[number];

export const TIMBER_QUALITIES = ['veneer', 'A', 'B'] as const;
export type TimberQuality = (typeof TIMBER_QUALITIES)[number];

export const STONE_VISIBILITIES = [
  'visible',
  'partly',
  'hidden',
  'missing',
] as const;
export type StoneVisibility = (typeof STONE_VISIBILITIES)[number];

export const HUNTING_FACILITY_KINDS = [
  'raisedHide',
  'feeding',
  'saltLick',
  'baitSite',
  'wildlifeCamera',
  'trap',
  'other',
] as const;
export type HuntingFacilityKind = (typeof HUNTING_FACILITY_KINDS)[number];

export const MARKER_KINDS = [
  'note',
  'rescuePoint',
  'hazard',
  'logPile',
  'barrier',
  'waterSource',
] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

export const TRACK_KINDS = ['forestRoad', 'skidTrail', 'footpath'] as const;
export type TrackKind = (typeof TRACK_KINDS)[number];

export const WORKFLOW_TYPES = [
  'thinning',
  'planting',
  'timberHarvest',
  'salvageLogging',
  'sitePreparation',
  'replanting',
  'weeding',
  'precommercialThinning',
  'pruning',
  'forestProtection',
  'roadMaintenance',
  'safetyInspection',
  'boundaryCheck',
  'survey',
  'huntingMaintenance',
] as const;
export type WorkflowType = (typeof WORKFLOW_TYPES)[number];

export const WORKFLOW_STATUSES = [
  'planned',
  'inProgress',
  'done',
  'cancelled',
] as const;
export type WorkflowStatus = (typeof WORKFLOW_STATUSES)[number];

export const LAND_USE_TYPES = [
  'forest',
  'agriculture',
  'copse',
  'track',
  'barrenLand',
  'watercourse',
  'standingWater',
  'heath',
  'bog',
  'marsh',
  'road',
  'residential',
  'industrial',
  'spoilHeap',
  'mining',
  'quarry',
  'mixedUse',
  'specialFunction',
  'recreation',
  'cemetery',
  'square',
  'railway',
  'airTraffic',
  'shipping',
  'harbourBasin',
  'sea',
  'garden',
  'vineyard',
  'alpinePasture',
  'other',
] as const;
export type LandUseType = (typeof LAND_USE_TYPES)[number];

export const BUILTIN_ROLE_KEYS = [
  'administrator',
  'forester',
  'fieldWorker',
  'contractor',
] as const;
export type BuiltinRoleKey = (typeof BUILTIN_ROLE_KEYS)[number];

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CONTRACT_STATUSES = ['draft', 'sent', 'signed', 'void'] as const;
export type ContractStatus = (typeof CONTRACT_STATUSES)[number];

export const SIGNATURE_METHODS = ['device', 'email', 'paper'] as const;
export type SignatureMethod = (typeof SIGNATURE_METHODS)[number];

export const MEASUREMENT_METHODS = ['forest', 'mill', 'harvester'] as const;
export type MeasurementMethod = (typeof MEASUREMENT_METHODS)[number];

export const RISK_TRANSFERS = ['signing', 'processingStart'] as const;
export type RiskTransfer = (typeof RISK_TRANSFERS)[number];

export const USAGE_KINDS = [
  'landLease',
  'huntingLease',
  'rental',
  'rightOfUse',
] as const;
export type UsageKind = (typeof USAGE_KINDS)[number];

export const RENT_INTERVALS = ['year', 'month', 'once'] as const;
export type RentInterval = (typeof RENT_INTERVALS)[number];
