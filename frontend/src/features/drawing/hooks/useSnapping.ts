import { skipToken } from '@reduxjs/toolkit/query';
import {
  doBoundsIntersect,
  getBoundsAround,
  type MapViewport,
  type Position,
} from '@standbook/domain';

import {
  NO_FILTERS,
  selectIsSnappingEnabled,
  snappingToggled,
  useAppDispatch,
  useAppSelector,
  useListObjectsInBoundsQuery,
  useObjectScope,
} from '../../../store';
import { getSnapToleranceM, snapPosition } from '../lib/snapping';

/** Zoomed out further, the snap distance is smaller than a finger can aim. */
const MAX_METERS_PER_POINT = 8;
const MAX_NEIGHBOUR_COUNT = 1000;

export interface Snapping {
  isEnabled: boolean;
  toggleEnabled: () => void;
  resolvePosition: (position: Position) => Position;
}

/**
 * The map shows simplified outlines, so the exact ones are loaded as well. They
 * are loaded per viewport, so that a tap never waits for the database.
 */
export function useSnapping(
  viewport: MapViewport | null,
  editedObjectId: string | null,
): Snapping {
  const dispatch = useAppDispatch();
  const scope = useObjectScope(NO_FILTERS);
  const isEnabled = useAppSelector(selectIsSnappingEnabled);
  const isActive =
    isEnabled &&
    viewport !== null &&
    viewport.metersPerPoint <= MAX_METERS_PER_POINT;
  const { data: objects = [] } = useListObjectsInBoundsQuery(
    isActive
      ? { scope, bounds: viewport.bounds, limit: MAX_NEIGHBOUR_COUNT }
      : skipToken,
  );

  function resolvePosition(position: Position): Position {
    if (!isActive) return position;
    const toleranceM = getSnapToleranceM(viewport.metersPerPoint);
    const searchBounds = getBoundsAround(position, toleranceM);
    const neighbours = objects
      .filter(
        ({ id, bounds }) =>
          id !== editedObjectId && doBoundsIntersect(bounds, searchBounds),
      )
      .map(({ geometry }) => geometry);
    return snapPosition(position, neighbours, toleranceM);
  }

  return {
    isEnabled,
    toggleEnabled: () => dispatch(snappingToggled()),
    resolvePosition,
  };
}
