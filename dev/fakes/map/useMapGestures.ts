import {
  clampZoom,
  createProjection,
  type MapCamera,
  type MapSize,
  type PlanePoint,
  type Position,
} from '@standbook/domain';
import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const TAP_TOLERANCE = 6;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;
const WHEEL_STOP_DELAY_MS = 150;

interface MapGestureOptions {
  camera: MapCamera;
  size: MapSize;
  onCameraMove: (camera: MapCamera) => void;
  onCameraStop: () => void;
  onTap: (point: PlanePoint) => void;
  findDragHandler: (
    point: PlanePoint,
  ) => ((position: Position) => void) | undefined;
}

/** The midpoint of the fingers, and their distance when there are two. */
interface TouchState {
  point: PlanePoint;
  spread: number | null;
}

interface Gesture {
  startCamera: MapCamera;
  startTouch: TouchState;
  lastTouch: TouchState;
  hasMoved: boolean;
  onDragEnd?: (position: Position) => void;
}

function readTouches({ nativeEvent }: GestureResponderEvent): TouchState {
  const [first = nativeEvent, second] = nativeEvent.touches;
  if (!second)
    return { point: [first.locationX, first.locationY], spread: null };
  return {
    point: [
      (first.locationX + second.locationX) / 2,
      (first.locationY + second.locationY) / 2,
    ],
    spread: Math.hypot(
      first.locationX - second.locationX,
      first.locationY - second.locationY,
    ),
  };
}

/** The camera that draws `position` at `point`. */
function anchorCamera(
  position: Position,
  [x, y]: PlanePoint,
  zoom: number,
  size: MapSize,
): MapCamera {
  const projection = createProjection({ center: position, zoom }, size);
  return {
    center: projection.unproject([size.width - x, size.height - y]),
    zoom,
  };
}

/** Pan, pinch, tap, marker drag and, in a browser, wheel zoom. */
export function useMapGestures(
  options: MapGestureOptions,
): ViewProps & { onWheel: (event: { nativeEvent: WheelEvent }) => void } {
  const { camera, size } = options;
  const gestureRef = useRef<Gesture | null>(null);
  const wheelTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function startGesture(touch: TouchState, hasMoved: boolean): void {
    gestureRef.current = {
      startCamera: camera,
      startTouch: touch,
      lastTouch: touch,
      hasMoved,
      onDragEnd: hasMoved ? undefined : options.findDragHandler(touch.point),
    };
  }

  function moveGesture(gesture: Gesture, touch: TouchState): void {
    const { startCamera, startTouch } = gesture;
    if ((touch.spread === null) !== (startTouch.spread === null)) {
      startGesture(touch, true);
      return;
    }
    const [startX, startY] = startTouch.point;
    const [x, y] = touch.point;
    gesture.lastTouch = touch;
    gesture.hasMoved ||= Math.hypot(x - startX, y - startY) > TAP_TOLERANCE;
    if (!gesture.hasMoved || gesture.onDragEnd) return;

    const scale = (touch.spread ?? 1) / (startTouch.spread ?? 1);
    const zoom = clampZoom(startCamera.zoom + Math.log2(scale));
    const anchor = createProjection(startCamera, size).unproject([
      startX,
      startY,
    ]);
    options.onCameraMove(anchorCamera(anchor, touch.point, zoom, size));
  }

  function endGesture(): void {
    const gesture = gestureRef.current;
    gestureRef.current = null;
    if (!gesture) return;
    if (!gesture.hasMoved) {
      options.onTap(gesture.startTouch.point);
    } else if (gesture.onDragEnd) {
      const projection = createProjection(camera, size);
      gesture.onDragEnd(projection.unproject(gesture.lastTouch.point));
    } else {
      options.onCameraStop();
    }
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) => startGesture(readTouches(event), false),
    onResponderMove(event) {
      if (gestureRef.current)
        moveGesture(gestureRef.current, readTouches(event));
    },
    onResponderRelease: endGesture,
    onResponderTerminate: options.onCameraStop,
    onWheel({ nativeEvent: { offsetX, offsetY, deltaY } }) {
      const point: PlanePoint = [offsetX, offsetY];
      const anchor = createProjection(camera, size).unproject(point);
      const zoom = clampZoom(camera.zoom - deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
      options.onCameraMove(anchorCamera(anchor, point, zoom, size));
      clearTimeout(wheelTimerRef.current);
      wheelTimerRef.current = setTimeout(
        options.onCameraStop,
        WHEEL_STOP_DELAY_MS,
      );
    },
  };
}
