import { generateEstate, type Plot } from './estate/estate';
import { getItem } from './random';

/** Both estates are invented; they lie in the Spessart for the satellite view. */
export const MAIN_ESTATE = generateEstate({
  center: [9.445, 49.865],
  compartmentCount: 33,
  seed: 11,
});
export const SECOND_ESTATE = generateEstate({
  center: [9.51, 49.91],
  compartmentCount: 4,
  seed: 5,
});

const plotsBySize = [...MAIN_ESTATE.plots].sort(
  (a, b) => b.innerRadiusM - a.innerRadiusM,
);

/** Returns a plot of the main estate; `rank` 0 is the widest. */
export function getPlot(rank: number): Plot {
  return getItem(plotsBySize, rank);
}

/** Plots that more than one content module refers to. */
export const POND_PLOT = getPlot(0);
export const RETENTION_PLOT = getPlot(1);
export const THINNING_PLOT = getPlot(2);
export const MEADOW_PLOT = getPlot(95);
export const CLEARING_PLOT = getPlot(60);
export const POND_RING = POND_PLOT.createPatch([0.25, -0.1], 0.5);

export const MAIN_ROAD = MAIN_ESTATE.createRoute([
  [-300, 2200],
  [200, -2200],
]);
export const CROSS_ROAD = MAIN_ESTATE.createRoute([
  [-1500, 300],
  [1500, 600],
]);
