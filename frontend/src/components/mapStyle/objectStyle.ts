import type {
  GeoObject,
  HuntingFacilityKind,
  MarkerKind,
  ObjectAttributes,
  ObjectType,
} from '@standbook/domain';

import type { MapIconName } from '../../platform';
import type { StandColoring } from '../../store';
import { applyOpacity } from '../../theme/colors';
import { darkTheme, lightTheme, type Theme } from '../../theme/themes';
import { getAgeClassIndex, getSpeciesGroup } from './standClasses';

const PARCEL_FILL_RATIO = 0.1;
const RANKS_PER_LAYER = 250;

export interface MapStyleContext {
  theme: Theme;
  isSatellite: boolean;
  /** Of area fills, from 0 to 1. Outlines are always opaque. */
  fillOpacity: number;
  standColoring: StandColoring;
  currentYear: number;
}

export interface ShapeStyle {
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
  isDashed: boolean;
  zIndex: number;
}

/** Imagery is dark in either scheme, so lines and text on it are light. */
export function getGroundTheme({ theme, isSatellite }: MapStyleContext): Theme {
  return isSatellite ? darkTheme : theme;
}

function pickColor(colors: string[], index: number): string | undefined {
  return colors[Math.min(index, colors.length - 1)];
}

function getStandColor(
  attrs: ObjectAttributes<'stand'>,
  { theme, isSatellite, standColoring, currentYear }: MapStyleContext,
): string {
  const colors = isSatellite ? lightTheme.map : theme.map;
  const ageClassIndex = getAgeClassIndex(attrs, currentYear);
  switch (standColoring) {
    case 'type':
      return (
        pickColor(colors.standFills, ageClassIndex ?? 2) ??
        theme.objectColors.stand
      );
    case 'ageClass':
      return ageClassIndex === null
        ? colors.unknownFill
        : (pickColor(colors.ageClassFills, ageClassIndex) ??
            colors.unknownFill);
    case 'species': {
      const group = getSpeciesGroup(attrs);
      return group ? colors.speciesFills[group] : colors.unknownFill;
    }
  }
}

function getLayerIndex(type: ObjectType): number {
  if (type === 'forestTrack') return 3;
  if (type === 'parcel') return 2;
  return type === 'fellingSite' || type === 'calamity' ? 1 : 0;
}

/** Within a layer the smaller area is on top, so an enclosed stand stays visible. */
function getZIndex({ type, areaM2 }: GeoObject): number {
  const sizeRank = Math.min(
    Math.round(Math.log2(areaM2 + 1) * 8),
    RANKS_PER_LAYER,
  );
  const rank = type === 'forestTrack' ? 0 : RANKS_PER_LAYER - sizeRank;
  return getLayerIndex(type) * RANKS_PER_LAYER + rank;
}

export function getShapeStyle(
  object: GeoObject,
  context: MapStyleContext,
): ShapeStyle {
  const { theme, isSatellite, fillOpacity } = context;
  const zIndex = getZIndex(object);
  if (object.type === 'stand') {
    return {
      fillColor: applyOpacity(
        getStandColor(object.attrs, context),
        fillOpacity,
      ),
      strokeColor: isSatellite
        ? theme.map.satelliteOutline
        : theme.map.standOutline,
      strokeWidth: isSatellite ? 1.5 : 1,
      isDashed: false,
      zIndex,
    };
  }
  const trackKind =
    object.type === 'forestTrack' ? (object.attrs.kind ?? 'forestRoad') : null;
  return {
    fillColor: applyOpacity(
      theme.objectColors[object.type],
      object.type === 'parcel' ? fillOpacity * PARCEL_FILL_RATIO : fillOpacity,
    ),
    strokeColor: getGroundTheme(context).objectIconColors[object.type],
    strokeWidth: trackKind === 'forestRoad' ? 3 : 1.5,
    isDashed: trackKind !== null && trackKind !== 'forestRoad',
    zIndex,
  };
}

export function getPointIcon(
  type: ObjectType,
  kind?: string | null,
): MapIconName {
  switch (type) {
    case 'calamity':
    case 'valuableTimber':
    case 'habitatTree':
    case 'boundaryStone':
      return type;
    case 'huntingFacility':
      return `huntingFacility-${(kind ?? 'other') as HuntingFacilityKind}`;
    case 'marker':
      return `marker-${(kind ?? 'note') as MarkerKind}`;
    default:
      return 'marker-note';
  }
}

export function getObjectPointIcon({ type, attrs }: GeoObject): MapIconName {
  return getPointIcon(type, 'kind' in attrs ? attrs.kind : null);
}
