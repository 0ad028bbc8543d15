import type {
  Bounds,
  HuntingFacilityKind,
  MapCamera,
  MapPadding,
  MapViewport,
  MarkerKind,
  Position,
} from '@standbook/domain';
import type { ComponentType, Ref } from 'react';

import type { CLUSTER_STEPS } from './clusterSteps';

export type BaseMap = 'road' | 'satellite' | 'plain';

export type ClusterStep = (typeof CLUSTER_STEPS)[number];

/** A bundled PNG, anchored at its centre. */
export type MapIconName =
  | 'calamity'
  | 'valuableTimber'
  | 'habitatTree'
  | 'boundaryStone'
  | `huntingFacility-${HuntingFacilityKind}`
  | `marker-${MarkerKind}`
  | `cluster-${ClusterStep}`
  | 'selectionRing'
  | 'location'
  | 'vertex'
  | 'vertexSelected'
  | 'midpoint'
  | 'crossing';

export interface MapElement {
  /** Unique among the elements of one kind. */
  id: string;
  /** Zero or more. Higher is drawn later; markers are above all shapes. */
  zIndex: number;
}

export interface MapPolygon extends MapElement {
  /** The shell, then its holes. A shell under 3 vertices is drawn as a line. */
  rings: Position[][];
  /** Must change whenever a hole changes. */
  revision?: string;
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapPolyline extends MapElement {
  path: Position[];
  strokeColor: string;
  strokeWidth: number;
  isDashed?: boolean;
}

export interface MapCircle extends MapElement {
  center: Position;
  radiusM: number;
  fillColor: string;
}

export interface MapMarker extends MapElement {
  position: Position;
  icon: MapIconName;
  /** Its presence makes the marker draggable. */
  onDragEnd?: (position: Position) => void;
}

export interface MapLabel {
  id: string;
  position: Position;
  text: string;
  color: string;
  haloColor: string;
  fontFamily: string;
}

export interface MapTileLayer {
  /** A WMS GetMap URL in EPSG:3857 with the placeholders `{minX}`, `{minY}`, `{maxX}`, `{maxY}`, `{width}` and `{height}`. */
  urlTemplate: string;
  /** From 0 to 1. */
  opacity: number;
}

export interface MapScene {
  /** Bottom layer first; all are below the shapes. */
  tileLayers?: readonly MapTileLayer[];
  polygons?: readonly MapPolygon[];
  polylines?: readonly MapPolyline[];
  circles?: readonly MapCircle[];
  markers?: readonly MapMarker[];
  labels?: readonly MapLabel[];
}

/** A camera call made before the map is ready takes effect when it is. */
export interface MapHandle {
  /** Keeps the current zoom when `zoom` is omitted. */
  animateTo(center: Position, zoom?: number): void;
  fitBounds(bounds: Bounds): void;
  /** Returns the whole map view as a PNG data URI. */
  takeSnapshot(): Promise<string>;
}

/** The map fills its parent. It always points north and never tilts. */
export interface MapViewProps extends MapScene {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  baseMap: BaseMap;
  colorScheme: 'light' | 'dark';
  backgroundColor: string;
  initialCamera: MapCamera;
  /** The edges that controls cover. Camera and viewport refer to the rest. */
  padding: MapPadding;
  /** A tap on a marker reports the marker's position and id. */
  onPress?: (position: Position, markerId?: string) => void;
  /** Called repeatedly while the camera moves. */
  onViewportChange?: (viewport: MapViewport, isGesture: boolean) => void;
  /** Called when the map is ready, the camera stops or the padding changes. */
  onViewportSettle?: (viewport: MapViewport) => void;
  onBaseMapLoad?: () => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
