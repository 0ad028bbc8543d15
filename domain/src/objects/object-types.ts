import type { GeometryKind } from '../geometry';
import type { ObjectType } from '../vocabulary';

export const GEOMETRY_KINDS_BY_TYPE: Record<
  ObjectType,
  readonly GeometryKind[]
> = {
  stand: ['area'],
  subArea: ['area'],
  otherArea: ['area'],
  parcel: ['area'],
  fellingSite: ['area'],
  calamity: ['point', 'area'],
  valuableTimber: ['point'],
  habitatTree: ['point'],
  boundaryStone: ['point'],
  huntingFacility: ['point'],
  marker: ['point'],
  forestTrack: ['line'],
};
