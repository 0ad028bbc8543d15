import { TILE_SIZE, type Position } from '@standbook/domain';
import Supercluster from 'supercluster';

import { MAP_BUDGET, type MapPoint, type PointGroup } from './types';

/** About the width of a marker, in points. */
const CLUSTER_RADIUS = 34;

function clusterPoints(
  points: readonly MapPoint[],
  zoom: number,
  radius: number,
): PointGroup[] {
  const level = Math.floor(zoom);
  const index = new Supercluster<MapPoint, Record<never, never>>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_SIZE,
    radius: radius / 2 ** (zoom - level),
  }).load(
    points.map((point) => ({
      type: 'Feature',
      properties: point,
      geometry: { type: 'Point', coordinates: point.position },
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], level)
    .map(({ properties, geometry }) => {
      if (!('cluster' in properties)) {
        return { position: properties.position, points: [properties] };
      }
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return {
        position: geometry.coordinates as Position,
        points: leaves.map((leaf) => leaf.properties) as PointGroup['points'],
      };
    });
}

/** Clusters overlapping points, and widens the clusters until they fit the budget. */
export function groupPoints(
  points: readonly MapPoint[],
  zoom: number,
): PointGroup[] {
  if (points.length === 0) return [];
  for (let radius = CLUSTER_RADIUS; ; radius *= 1.5) {
    const groups = clusterPoints(points, zoom, radius);
    if (groups.length <= MAP_BUDGET.pointMarkerCount) return groups;
  }
}
