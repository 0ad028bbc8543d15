export interface ScaleBarSize {
  distanceM: number;
  width: number;
}

/** The longest distance of 1, 2 or 5 times a power of ten that fits `maxWidth`. */
export function getScaleBarSize(
  metersPerPoint: number,
  maxWidth: number,
): ScaleBarSize {
  const maxDistanceM = metersPerPoint * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const factor = [5, 2].find((step) => step * magnitude <= maxDistanceM) ?? 1;
  const distanceM = factor * magnitude;
  return { distanceM, width: distanceM / metersPerPoint };
}
