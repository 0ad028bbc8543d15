import {
  getPaths,
  isAreaGeometry,
  type Geometry,
  type Position,
} from '../geometry';
import type { MapCamera, MapSize } from './camera';
import {
  fromWorldPoint,
  getWorldSize,
  toWorldPoint,
  type PlanePoint,
} from './mercator';

export interface Projection {
  project(position: Position): PlanePoint;
  unproject(point: PlanePoint): Position;
}

/** Projects onto a drawing of `size` that has the camera's centre in its middle. */
export function createProjection(camera: MapCamera, size: MapSize): Projection {
  const worldSize = getWorldSize(camera.zoom);
  const [centerX, centerY] = toWorldPoint(camera.center);
  const left = centerX * worldSize - size.width / 2;
  const top = centerY * worldSize - size.height / 2;
  return {
    project(position) {
      const [x, y] = toWorldPoint(position);
      return [x * worldSize - left, y * worldSize - top];
    },
    unproject: ([x, y]) =>
      fromWorldPoint([(x + left) / worldSize, (y + top) / worldSize]),
  };
}

/** The `d` attribute of an SVG path. Holes need `fill-rule="evenodd"`. */
export function toSvgPath(geometry: Geometry, projection: Projection): string {
  const closeCommand = isAreaGeometry(geometry) ? 'Z' : '';
  return getPaths(geometry)
    .filter((path) => path.length > 0)
    .map((path) => {
      const points = path.map((position) => {
        const [x, y] = projection.project(position);
        return `${x.toFixed(1)} ${y.toFixed(1)}`;
      });
      return `M${points.join('L')}${closeCommand}`;
    })
    .join('');
}
