import {
  createProjection,
  type Bounds,
  type MapPadding,
  type MapViewport,
} from '@standbook/domain';

/** Loaded beyond each edge, in points, so that a short pan needs no query. */
const MARGIN = 96;
const MAX_ZOOM_DIFFERENCE = 0.25;

export interface LoadedArea {
  bounds: Bounds;
  zoom: number;
}

/** The map also shows between and behind the controls that `padding` stands for. */
function expandViewport(
  viewport: MapViewport,
  padding: MapPadding,
  margin: number,
): Bounds {
  const projection = createProjection(viewport, { width: 0, height: 0 });
  const [left, top] = projection.project([
    viewport.bounds[0],
    viewport.bounds[3],
  ]);
  const [right, bottom] = projection.project([
    viewport.bounds[2],
    viewport.bounds[1],
  ]);
  return [
    ...projection.unproject([
      left - padding.left - margin,
      bottom + padding.bottom + margin,
    ]),
    ...projection.unproject([
      right + padding.right + margin,
      top - padding.top - margin,
    ]),
  ];
}

/** Returns `current` itself while it still covers the screen at about the same zoom. */
export function updateLoadedArea(
  current: LoadedArea | null,
  viewport: MapViewport,
  padding: MapPadding,
): LoadedArea {
  const [west, south, east, north] = expandViewport(viewport, padding, 0);
  const isCovered =
    current !== null &&
    Math.abs(current.zoom - viewport.zoom) < MAX_ZOOM_DIFFERENCE &&
    current.bounds[0] <= west &&
    current.bounds[1] <= south &&
    current.bounds[2] >= east &&
    current.bounds[3] >= north;
  return isCovered
    ? current
    : {
        bounds: expandViewport(viewport, padding, MARGIN),
        zoom: viewport.zoom,
      };
}
