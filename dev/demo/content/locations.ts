import type { PointGeometry, Position } from '@standbook/domain';
import type { Plot, PlotOffset } from '../estate/estate';
import { getItem } from '../random';

/** The default offset keeps the point clear of the stand's label. */
export function locateInPlot(
  plot: Plot,
  offset: PlotOffset = [0.4, 0.45],
): PointGeometry {
  return { type: 'Point', coordinates: plot.getPosition(offset) };
}

/** Returns the vertex at `ratio`, from 0 to 1, along `path`. */
export function locateOnPath(path: Position[], ratio: number): PointGeometry {
  return {
    type: 'Point',
    coordinates: getItem(path, Math.round((path.length - 1) * ratio)),
  };
}
