export type StrokePoint = readonly [x: number, y: number];
export type Stroke = readonly StrokePoint[];

/** In view box units. Shorter ink is an accidental touch. */
const MIN_SIGNATURE_LENGTH = 60;
const MIN_POINT_DISTANCE = 3;
/** Keeps the path within `LIMITS.signaturePathLength`. */
const MAX_POINT_COUNT = 4000;

export const SIGNATURE_STROKE_WIDTH = 4;

function measureDistance([x1, y1]: StrokePoint, [x2, y2]: StrokePoint): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

function isFull(strokes: readonly Stroke[]): boolean {
  return (
    strokes.reduce((sum, { length }) => sum + length, 0) >= MAX_POINT_COUNT
  );
}

export function startStroke(
  strokes: readonly Stroke[],
  point: StrokePoint,
): readonly Stroke[] {
  return isFull(strokes) ? strokes : [...strokes, [point]];
}

export function extendStroke(
  strokes: readonly Stroke[],
  point: StrokePoint,
): readonly Stroke[] {
  const stroke = strokes.at(-1) ?? [];
  const lastPoint = stroke.at(-1);
  if (
    !lastPoint ||
    isFull(strokes) ||
    measureDistance(lastPoint, point) < MIN_POINT_DISTANCE
  )
    return strokes;
  return [...strokes.slice(0, -1), [...stroke, point]];
}

export function isSignatureEmpty(strokes: readonly Stroke[]): boolean {
  const inkLength = strokes
    .flatMap((stroke) =>
      stroke.map((point, index) =>
        measureDistance(stroke[index - 1] ?? point, point),
      ),
    )
    .reduce((sum, distance) => sum + distance, 0);
  return inkLength < MIN_SIGNATURE_LENGTH;
}

/** Each inner point is the control point of a curve that ends halfway to the next. */
function toStrokePath([start, ...points]: Stroke): string {
  if (!start) return '';
  const curves = points.map(([x, y], index) => {
    const next = points[index + 1];
    return next
      ? `Q${x} ${y} ${(x + next[0]) / 2} ${(y + next[1]) / 2}`
      : `L${x} ${y}`;
  });
  // A line of length zero shows as a dot, given round caps.
  return `M${start.join(' ')}${curves.join('') || `L${start.join(' ')}`}`;
}

export function toSignaturePath(strokes: readonly Stroke[]): string {
  return strokes.map(toStrokePath).join('');
}
