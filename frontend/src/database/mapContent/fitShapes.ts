import {
  getPaths,
  getWorldSize,
  simplifyGeometry,
  type GeoObject,
  type Geometry,
} from '@standbook/domain';

import type { MapShape } from './types';

/** Tried in order until the shapes fit. Beyond two points, gaps between neighbours show. */
const TOLERANCES_IN_POINTS = [0.5, 2];

export interface ShapeBudget {
  shapeCount: number;
  vertexCount: number;
}

// Keyed by object, so that a shape keeps its identity while the user pans.
const shapesByObject = new WeakMap<GeoObject, Map<number, MapShape>>();

function getShape(object: GeoObject, toleranceDeg: number): MapShape {
  const shapes = shapesByObject.get(object) ?? new Map<number, MapShape>();
  shapesByObject.set(object, shapes);
  const shape = shapes.get(toleranceDeg) ?? {
    object,
    toleranceDeg,
    geometry:
      toleranceDeg === 0
        ? object.geometry
        : simplifyGeometry(object.geometry, toleranceDeg),
  };
  shapes.set(toleranceDeg, shape);
  return shape;
}

/** The map draws each part of a multi-part geometry as a shape of its own. */
function countParts(geometry: Geometry): number {
  return geometry.type === 'MultiPolygon' || geometry.type === 'MultiLineString'
    ? geometry.coordinates.length
    : 1;
}

function countPositions(geometry: Geometry): number {
  return getPaths(geometry).reduce((count, path) => count + path.length, 0);
}

/** Keeps the items, in order, that still fit into `budget`. */
function takeWithinBudget<Item>(
  items: readonly Item[],
  budget: number,
  getCost: (item: Item) => number,
): Item[] {
  let remainder = budget;
  return items.filter((item) => {
    const cost = getCost(item);
    if (cost > remainder) return false;
    remainder -= cost;
    return true;
  });
}

/** Simplifies from the last shape to the first, and stops once they fit `vertexCount`. */
function simplifyUntilFit(
  shapes: readonly MapShape[],
  toleranceDeg: number,
  vertexCount: number,
): MapShape[] {
  let excessCount =
    shapes.reduce((sum, { geometry }) => sum + countPositions(geometry), 0) -
    vertexCount;
  return [...shapes]
    .reverse()
    .map((shape) => {
      if (excessCount <= 0) return shape;
      const simplified = getShape(shape.object, toleranceDeg);
      excessCount -=
        countPositions(shape.geometry) - countPositions(simplified.geometry);
      return simplified;
    })
    .reverse();
}

/** Simplifies `objects` as little as possible, and drops the last ones if that is not enough. */
export function fitShapes(
  objects: readonly GeoObject[],
  zoom: number,
  budget: ShapeBudget,
): MapShape[] {
  const degreesPerPoint = 360 / getWorldSize(Math.ceil(zoom));
  let shapes = takeWithinBudget(objects, budget.shapeCount, (object) =>
    countParts(object.geometry),
  ).map((object) => getShape(object, 0));
  for (const tolerance of TOLERANCES_IN_POINTS) {
    shapes = simplifyUntilFit(
      shapes,
      tolerance * degreesPerPoint,
      budget.vertexCount,
    );
  }
  return takeWithinBudget(shapes, budget.vertexCount, ({ geometry }) =>
    countPositions(geometry),
  );
}
