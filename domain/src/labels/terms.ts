import type {
  BuiltinRoleKey,
  CalamityCause,
  CalamityState,
  ContractStatus,
  DevelopmentStage,
  HuntingFacilityKind,
  LandUseType,
  MarkerKind,
  MeasurementMethod,
  Microhabitat,
  ObjectType,
  OtherAreaKind,
  RentInterval,
  RiskTransfer,
  SignatureMethod,
  Species,
  StoneVisibility,
  TimberQuality,
  TrackKind,
  UsageKind,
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
  contractStatus: Record<ContractStatus, string>;
  signatureMethod: Record<SignatureMethod, string>;
  measurementMethod: Record<MeasurementMethod, string>;
  riskTransfer: Record<RiskTransfer, string>;
  usageKind: Record<UsageKind, string>;
  rentInterval: Record<RentInterval, string>;
  builtinRole: Record<BuiltinRoleKey, string>;
}
