import {
  fromWorldPoint,
  getPolygons,
  getWorldSize,
  isAreaGeometry,
  toWorldPoint,
  type GeoObject,
  type PlanePoint,
} from '@standbook/domain';
import polylabel from 'polylabel';

import {
  MAP_BUDGET,
  type MapContentRequest,
  type MapShape,
  type PlacedLabel,
  type PointGroup,
} from './types';

// All lengths are in points on screen.
const CHARACTER_WIDTH = 6.5;
const LABEL_HEIGHT = 18;
const MARKER_SIZE = 36;
const MIN_CLEARANCE = 10;
const MAX_TEXT_LENGTH = 20;
const MAX_CANDIDATE_COUNT = 150;

interface Box {
  center: PlanePoint;
  width: number;
  height: number;
}

/** The world point farthest from the outline, and that distance. */
type Anchor = PlanePoint & { distance: number };

const anchorsByObject = new WeakMap<GeoObject, Anchor | undefined>();

function findAnchor({ object, geometry }: MapShape): Anchor | undefined {
  if (!anchorsByObject.has(object) && isAreaGeometry(geometry)) {
    const precision = getWorldWidth(object) / 40;
    const [anchor] = getPolygons(geometry)
      .map((rings) =>
        polylabel(
          rings.map((ring) => ring.map(toWorldPoint)),
          precision,
        ),
      )
      .sort((first, second) => second.distance - first.distance);
    anchorsByObject.set(object, anchor);
  }
  return anchorsByObject.get(object);
}

function getWorldWidth({ bounds }: GeoObject): number {
  return (bounds[2] - bounds[0]) / 360;
}

function getLabelText(object: GeoObject): string {
  const text =
    (object.type === 'stand' && object.attrs.standCode) || object.name;
  const characters = [...text];
  return characters.length > MAX_TEXT_LENGTH
    ? `${characters.slice(0, MAX_TEXT_LENGTH - 1).join('')}…`
    : text;
}

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.center[0] - second.center[0]) <
      (first.width + second.width) / 2 &&
    Math.abs(first.center[1] - second.center[1]) <
      (first.height + second.height) / 2
  );
}

/** Labels the stands, in the order of `shapes`, that have room and cover no marker or label. */
export function placeLabels(
  shapes: readonly MapShape[],
  pointGroups: readonly PointGroup[],
  { zoom, bounds: [west, south, east, north] }: MapContentRequest,
): PlacedLabel[] {
  const worldSize = getWorldSize(zoom);
  const toScreenPoint = ([x, y]: PlanePoint): PlanePoint => [
    x * worldSize,
    y * worldSize,
  ];
  const occupiedBoxes: Box[] = pointGroups.map(({ position }) => ({
    center: toScreenPoint(toWorldPoint(position)),
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  }));
  const candidates = shapes
    .filter(
      ({ object }) =>
        object.type === 'stand' &&
        getWorldWidth(object) * worldSize > MARKER_SIZE,
    )
    .slice(0, MAX_CANDIDATE_COUNT);

  const labels: PlacedLabel[] = [];
  for (const shape of candidates) {
    const anchor = findAnchor(shape);
    if (!anchor) continue;
    const text = getLabelText(shape.object);
    const position = fromWorldPoint(anchor);
    const box = {
      center: toScreenPoint(anchor),
      width: text.length * CHARACTER_WIDTH + MIN_CLEARANCE,
      height: LABEL_HEIGHT,
    };
    const hasRoom =
      anchor.distance * worldSize >= Math.max(MIN_CLEARANCE, box.width / 3);
    const isInBounds =
      position[0] >= west &&
      position[0] <= east &&
      position[1] >= south &&
      position[1] <= north;
    if (
      hasRoom &&
      isInBounds &&
      !occupiedBoxes.some((other) => doBoxesOverlap(box, other))
    ) {
      occupiedBoxes.push(box);
      labels.push({ objectId: shape.object.id, text, position });
    }
  }
  const freeMarkerCount = MAP_BUDGET.markerCount - 2 * pointGroups.length;
  return labels.slice(0, Math.min(MAP_BUDGET.labelCount, freeMarkerCount));
}
