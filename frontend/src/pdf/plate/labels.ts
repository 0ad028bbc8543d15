import {
  html,
  type Html,
  doBoundsIntersect,
  getPaths,
  getPolygons,
  isAreaGeometry,
  type Bounds,
  type Geometry,
  type MapSize,
  type PlanePoint,
  type Projection,
} from '@standbook/domain';
import polylabel from 'polylabel';

import { lightMapColors } from '../../theme/mapColors';
import { getMarginaliaBoxes } from './marginalia';

const CHARACTER_WIDTH_RATIO = 0.6;
const POINT_LABEL_OFFSET = 18;
const MAX_LABEL_LENGTH = 28;
const ANCHOR_PRECISION = 2;

export interface PlateLabel {
  text: string;
  geometry: Geometry;
  isTarget: boolean;
}

function findAnchor(geometry: Geometry, projection: Projection): PlanePoint {
  const project = (path: PlanePoint[]): PlanePoint[] =>
    path.map((position) => projection.project(position));
  if (isAreaGeometry(geometry)) {
    const pole = getPolygons(geometry)
      .map((rings) => polylabel(rings.map(project), ANCHOR_PRECISION))
      .reduce((best, next) => (next.distance > best.distance ? next : best));
    return [pole[0] ?? 0, pole[1] ?? 0];
  }
  const points = project(getPaths(geometry).flat());
  const [x, y] = points[Math.floor(points.length / 2)] ?? [0, 0];
  return [x, y + POINT_LABEL_OFFSET];
}

function shortenText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : text;
}

/** Omits a label that would leave the plate or collide with the marginalia or an earlier label. */
export function renderLabels(
  labels: PlateLabel[],
  projection: Projection,
  size: MapSize,
): Html[] {
  const occupiedBoxes = getMarginaliaBoxes(size);
  return labels.flatMap(({ geometry, isTarget, ...label }) => {
    const text = shortenText(label.text);
    const fontSize = isTarget ? 12 : 9;
    const [x, y] = findAnchor(geometry, projection);
    const halfWidth = (text.length * fontSize * CHARACTER_WIDTH_RATIO) / 2 + 1;
    const halfHeight = fontSize * 0.6;
    const box: Bounds = [
      x - halfWidth,
      y - halfHeight,
      x + halfWidth,
      y + halfHeight,
    ];
    const isInside =
      box[0] >= 0 &&
      box[1] >= 0 &&
      box[2] <= size.width &&
      box[3] <= size.height;
    if (
      !isInside ||
      occupiedBoxes.some((other) => doBoundsIntersect(box, other))
    ) {
      return [];
    }
    occupiedBoxes.push(box);
    return html`<text
      x="${x.toFixed(1)}"
      y="${(y + fontSize * 0.35).toFixed(1)}"
      font-size="${fontSize}"
      font-weight="${isTarget ? 700 : 500}"
      text-anchor="middle"
      fill="${lightMapColors.label}"
      stroke="${lightMapColors.labelHalo}"
      stroke-width="${isTarget ? 4 : 2.5}"
      paint-order="stroke"
      >${text}</text
    >`;
  });
}
