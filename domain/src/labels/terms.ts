import type {
  BuiltinRoleKey,
  CalamityCause,
  CalamityState,
  DevelopmentStage,
  HuntingFacilityKind,
  LandUseType,
  MarkerKind,
  Microhabitat,
  ObjectType,
  OtherAreaKind,
  Species,
  StoneVisibility,
  TimberQuality,
  TrackKind,
  WorkflowStatus,
  WorkflowType,
} from '../vocabulary';

/** The label of every vocabulary identifier in one language. */
export interface Terms {
  objectType: Record<ObjectType, string>;
  species: Record<Species, string>;
  developmentStage: Record<DevelopmentStage, string>;
  otherAreaKind: Record<OtherAreaKind, string>;
  calamityCause: Record<CalamityCause, string>;
  calamityState: Record<CalamityState, string>;
  microhabitat: Record<Microhabitat, string>;
  timberQuality: Record<TimberQuality, string>;
  stoneVisibility: Record<StoneVisibility, string>;
  huntingFacilityKind: Record<HuntingFacilityKind, string>;
  markerKind: Record<MarkerKind, string>;
  trackKind: Record<TrackKind, string>;
  workflowType: Record<WorkflowType, string>;
  workflowStatus: Record<WorkflowStatus, string>;
  landUseType: Record<LandUseType, string>;
  builtinRole: Record<BuiltinRoleKey, string>;
}
