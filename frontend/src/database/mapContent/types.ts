import type {
  Bounds,
  GeoObject,
  Geometry,
  ObjectType,
  Position,
} from '@standbook/domain';

import type { ObjectScope } from '../objectScope';

/**
 * A native map stays fluid up to 1,000 shapes, 40,000 vertices and 200 markers.
 * The remainder is for the selection, whose rings can double the point markers.
 */
export const MAP_BUDGET = {
  shapeCount: 900,
  lineCount: 200,
  vertexCount: 34_000,
  pointMarkerCount: 75,
  /** Labels are markers too, and get what the points and their rings leave. */
  markerCount: 195,
  labelCount: 100,
  selectionShapeCount: 90,
  selectionVertexCount: 5800,
};

export interface MapContentRequest {
  scope: ObjectScope;
  bounds: Bounds;
  zoom: number;
}

export interface MapShape {
  object: GeoObject;
  /** The object's geometry, simplified when the budget requires it. */
  geometry: Geometry;
  /** Zero when `geometry` is exact. */
  toleranceDeg: number;
}

export interface MapPoint {
  id: string;
  type: ObjectType;
  kind: string | null;
  position: Position;
}

/** One point, or several that would overlap on screen. */
export interface PointGroup {
  position: Position;
  points: [MapPoint, ...MapPoint[]];
}

export interface PlacedLabel {
  objectId: string;
  text: string;
  position: Position;
}

export interface MapContent {
  shapes: MapShape[];
  pointGroups: PointGroup[];
  labels: PlacedLabel[];
  /** True when objects within the bounds are not drawn. */
  isDetailHidden: boolean;
}
