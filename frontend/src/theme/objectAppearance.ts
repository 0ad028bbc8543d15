import type { ObjectType } from '@standbook/domain';

export type ObjectColors = Record<ObjectType, string>;

export const objectColors: ObjectColors = {
  stand: '#3f9b5b',
  subArea: '#a3c644',
  otherArea: '#8d8577',
  parcel: '#8250c4',
  fellingSite: '#e8801a',
  calamity: '#d33a2c',
  valuableTimber: '#a9760a',
  habitatTree: '#0f8a82',
  boundaryStone: '#55606e',
  huntingFacility: '#7a5230',
  marker: '#c2358a',
  forestTrack: '#6b4f2a',
};

/** Pictogram colours on a tinted tile, adjusted to keep a contrast of 3:1. */
export const lightObjectIconColors: ObjectColors = {
  ...objectColors,
  stand: '#33894e',
  subArea: '#668218',
  otherArea: '#7d7567',
  fellingSite: '#c4650a',
};

export const darkObjectIconColors: ObjectColors = {
  stand: '#6cc287',
  subArea: '#b9d867',
  otherArea: '#b5ad9f',
  parcel: '#b08ae6',
  fellingSite: '#f2a357',
  calamity: '#f28074',
  valuableTimber: '#dcae4a',
  habitatTree: '#4fc2b9',
  boundaryStone: '#a3afbf',
  huntingFacility: '#cba07a',
  marker: '#e578b8',
  forestTrack: '#c2a274',
};

const OBJECT_ICONS = {
  stand: 'mci:forest-outline',
  subArea: 'mci:vector-square',
  otherArea: 'mci:texture-box',
  parcel: 'mci:vector-polygon',
  fellingSite: 'mci:axe',
  calamity: 'mci:bug-outline',
  valuableTimber: 'mci:diamond-stone',
  habitatTree: 'mci:owl',
  boundaryStone: 'mci:rhombus-outline',
  huntingFacility: 'mci:binoculars',
  marker: 'mci:map-marker',
  forestTrack: 'mci:road-variant',
} as const satisfies Record<ObjectType, string>;

const KIND_ICONS = {
  feeding: 'mci:barley',
  saltLick: 'mci:cube-outline',
  baitSite: 'mci:corn',
  wildlifeCamera: 'mci:camera-outline',
  trap: 'mci:fence',
  rescuePoint: 'mci:hospital',
  hazard: 'mci:alert-outline',
  logPile: 'mci:circle-multiple-outline',
  barrier: 'mci:boom-gate-outline',
  waterSource: 'mci:water',
} as const;

type ObjectIcon =
  | (typeof OBJECT_ICONS)[ObjectType]
  | (typeof KIND_ICONS)[keyof typeof KIND_ICONS];

function hasKindIcon(kind: string): kind is keyof typeof KIND_ICONS {
  return Object.hasOwn(KIND_ICONS, kind);
}

/** Returns the pictogram of `type`, or of its `kind` when that has its own. */
export function getObjectIcon(
  type: ObjectType,
  kind?: string | null,
): ObjectIcon {
  return kind && hasKindIcon(kind) ? KIND_ICONS[kind] : OBJECT_ICONS[type];
}
