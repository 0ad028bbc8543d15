import type {
  MapCamera,
  MapViewport,
  PlanePoint,
  Position,
} from '@standbook/domain';
import type {
  BaseMap,
  Connectivity,
  MapScene,
  MapViewComponent,
} from '@standbook/frontend/src/platform';

import { FakeMapView, type MapRegistry, type MountedMap } from './FakeMapView';

/** Drives the most recently mounted map, which is the one on top. */
export interface FakeMap {
  MapView: MapViewComponent;
  /** Taps as a finger would, so a marker at `position` takes the tap. */
  tapPosition(position: Position): void;
  /** Moves the camera as a gesture would. */
  setCamera(camera: MapCamera): void;
  dragMarker(markerId: string, position: Position): void;
  getViewport(): MapViewport;
  /** The point of the map view at which `position` is drawn. */
  getScreenPoint(position: Position): PlanePoint;
  getScene(): Required<MapScene> & { baseMap: BaseMap };
}

export function createFakeMap(connectivity: Connectivity): FakeMap {
  const registry: MapRegistry = { mountedMaps: [], isConnected: true };
  connectivity.subscribe((isConnected) => {
    registry.isConnected = isConnected;
  });

  function getTopMap(): MountedMap {
    const map = registry.mountedMaps.at(-1)?.current;
    if (!map) throw new Error('No MapView is mounted.');
    return map;
  }

  return {
    MapView: (props) => <FakeMapView {...props} registry={registry} />,
    tapPosition: (position) => getTopMap().tapPosition(position),
    setCamera: (camera) => getTopMap().setCamera(camera),
    dragMarker(markerId, position) {
      const marker = getTopMap().props.markers?.find(
        ({ id }) => id === markerId,
      );
      if (!marker?.onDragEnd) {
        throw new Error(`No draggable marker has the id "${markerId}".`);
      }
      marker.onDragEnd(position);
    },
    getViewport: () => getTopMap().viewport,
    getScreenPoint: (position) => getTopMap().projection.project(position),
    getScene() {
      const { props } = getTopMap();
      return {
        baseMap: props.baseMap,
        tileLayers: props.tileLayers ?? [],
        polygons: props.polygons ?? [],
        polylines: props.polylines ?? [],
        circles: props.circles ?? [],
        // Playwright cannot serialise the drag handler.
        markers: (props.markers ?? []).map(({ onDragEnd, ...rest }) => rest),
        labels: props.labels ?? [],
      };
    },
  };
}
