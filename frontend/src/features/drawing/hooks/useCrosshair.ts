import type { MapViewport, Position } from '@standbook/domain';
import { useState } from 'react';

export interface CrosshairState {
  position: Position | null;
  /** True from a pan until the next tap; only then is the crosshair the next vertex. */
  isAiming: boolean;
  settledViewport: MapViewport | null;
  handleViewportChange: (viewport: MapViewport, isGesture: boolean) => void;
  handleViewportSettle: (viewport: MapViewport) => void;
  stopAiming: () => void;
}

export function useCrosshair(): CrosshairState {
  const [position, setPosition] = useState<Position | null>(null);
  const [isAiming, setIsAiming] = useState(false);
  const [settledViewport, setSettledViewport] = useState<MapViewport | null>(
    null,
  );

  return {
    position,
    isAiming,
    settledViewport,
    handleViewportChange: (viewport, isGesture) => {
      setPosition(viewport.center);
      if (isGesture) setIsAiming(true);
    },
    handleViewportSettle: (viewport) => {
      setPosition(viewport.center);
      setSettledViewport(viewport);
    },
    stopAiming: () => setIsAiming(false),
  };
}
