import {
  doBoundsIntersect,
  type Bounds,
  type MapViewport,
  type Position,
} from '@standbook/domain';
import { useEffect, useRef, useState, type RefObject } from 'react';

import type { LocationFix, MapHandle } from '../../../platform';

const MIN_FOLLOW_ZOOM = 16;

export interface MapCameraControls {
  mapRef: RefObject<MapHandle | null>;
  isFollowing: boolean;
  setIsFollowing: (isFollowing: boolean) => void;
  /** Null until the map is ready. */
  getViewport: () => MapViewport | null;
  fitBounds: (bounds: Bounds) => void;
  /** Pans to `position` if the panel that is about to open covers it. */
  keepPositionVisible: (position: Position) => void;
  handleViewportChange: (viewport: MapViewport, isGesture: boolean) => void;
  handleViewportSettle: (viewport: MapViewport) => void;
}

export function useMapCamera(fix: LocationFix | null): MapCameraControls {
  const mapRef = useRef<MapHandle>(null);
  const viewportRef = useRef<MapViewport | null>(null);
  const keptPositionRef = useRef<Position | null>(null);
  const hasZoomedToFixRef = useRef(false);
  const [isFollowing, setIsFollowing] = useState(false);

  useEffect(() => {
    if (!isFollowing) hasZoomedToFixRef.current = false;
    if (!isFollowing || !fix) return;
    const zoom = viewportRef.current?.zoom ?? 0;
    const needsZoom = !hasZoomedToFixRef.current && zoom < MIN_FOLLOW_ZOOM;
    hasZoomedToFixRef.current = true;
    mapRef.current?.animateTo(
      fix.position,
      needsZoom ? MIN_FOLLOW_ZOOM : undefined,
    );
  }, [isFollowing, fix]);

  function releaseCamera(): void {
    keptPositionRef.current = null;
    setIsFollowing(false);
  }

  return {
    mapRef,
    isFollowing,
    setIsFollowing,
    getViewport: () => viewportRef.current,
    fitBounds(bounds) {
      releaseCamera();
      mapRef.current?.fitBounds(bounds);
    },
    keepPositionVisible(position) {
      keptPositionRef.current = isFollowing ? null : position;
    },
    handleViewportChange(viewport, isGesture) {
      viewportRef.current = viewport;
      keptPositionRef.current = null;
      if (isGesture) releaseCamera();
    },
    handleViewportSettle(viewport) {
      viewportRef.current = viewport;
      const position = keptPositionRef.current;
      if (
        position &&
        !doBoundsIntersect([...position, ...position], viewport.bounds)
      ) {
        keptPositionRef.current = null;
        mapRef.current?.animateTo(position);
      }
    },
  };
}
