const CONTOUR_COUNT = 16;
const POINTS_PER_CONTOUR = 96;
const CONTOUR_SPACING = 27;

function buildContourPath(level: number): string {
  const points = Array.from({ length: POINTS_PER_CONTOUR }, (_, index) => {
    const angle = (index / POINTS_PER_CONTOUR) * 2 * Math.PI;
    const relief =
      0.1 * Math.sin(3 * angle + level * 0.16) +
      0.045 * Math.sin(5 * angle - level * 0.22);
    const radius = level * CONTOUR_SPACING * (1 + relief);
    return `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

/** SVG path data of the contour lines of a hill whose summit is the origin. */
export const CONTOUR_PATH = Array.from({ length: CONTOUR_COUNT }, (_, index) =>
  buildContourPath(index + 1),
).join('');
