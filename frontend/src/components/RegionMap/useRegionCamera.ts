import {
  fitCamera,
  subtractPadding,
  type MapCamera,
  type MapPadding,
  type Position,
  type Region,
} from '@standbook/domain';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapHandle } from '../../platform';
import {
  cameraMoved,
  selectRegionCamera,
  useAppDispatch,
  useAppSelector,
} from '../../store';

const CENTRAL_EUROPE: MapCamera = { center: [10.4, 50.5], zoom: 5.5 };
const LOCATION_ZOOM = 16;

interface RegionCameraOptions {
  region: Region;
  mapRef: RefObject<MapHandle | null>;
  padding: MapPadding;
  position: Position | undefined;
  isFocused: boolean;
}

interface RegionCamera {
  initialCamera: MapCamera;
  /** Ends automatic framing, once the user or the screen has moved the camera. */
  markCameraChosen: () => void;
  saveCamera: (camera: MapCamera) => void;
}

/** Opens on the saved camera, otherwise on the region's objects, otherwise on the GPS position. */
export function useRegionCamera({
  region: { id: regionId, bbox },
  mapRef,
  padding,
  position,
  isFocused,
}: RegionCameraOptions): RegionCamera {
  const dispatch = useAppDispatch();
  const size = subtractPadding(useWindowDimensions(), padding);
  const savedCamera = useAppSelector((state) =>
    selectRegionCamera(state, regionId),
  );
  const [initialCamera] = useState(
    () => savedCamera ?? (bbox ? fitCamera(bbox, size) : CENTRAL_EUROPE),
  );
  const isChosenRef = useRef(initialCamera !== CENTRAL_EUROPE);
  const ownCameraRef = useRef(savedCamera);

  const frameAutomatically = useEffectEvent(() => {
    if (isChosenRef.current || savedCamera) return;
    if (bbox) {
      isChosenRef.current = true;
      mapRef.current?.fitBounds(bbox);
    } else if (position) {
      mapRef.current?.animateTo(position, LOCATION_ZOOM);
    }
  });
  const hasBounds = bbox !== null;
  const hasPosition = position !== undefined;
  useEffect(() => frameAutomatically(), [hasBounds, hasPosition]);

  // The map of another screen may have moved the camera in the meantime.
  const adoptSavedCamera = useEffectEvent(() => {
    if (!savedCamera || savedCamera === ownCameraRef.current) return;
    isChosenRef.current = true;
    mapRef.current?.animateTo(savedCamera.center, savedCamera.zoom);
  });
  useEffect(() => {
    if (isFocused) adoptSavedCamera();
  }, [isFocused]);

  return {
    initialCamera,
    markCameraChosen() {
      isChosenRef.current = true;
    },
    saveCamera({ center, zoom }) {
      if (!isChosenRef.current || !isFocused) return;
      ownCameraRef.current = { center, zoom };
      dispatch(cameraMoved({ regionId, camera: ownCameraRef.current }));
    },
  };
}
