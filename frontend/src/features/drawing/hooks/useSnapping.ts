import { getBoundsAround, type Position } from '@standbook/domain';

import { listObjectsInBounds } from '../../../database';
import { useServices } from '../../../platform';
import {
  selectIsSnappingEnabled,
  snappingToggled,
  useAppDispatch,
  useAppSelector,
  useDatabase,
  useObjectScope,
} from '../../../store';
import { getSnapToleranceM, snapPosition } from '../lib/snapping';

export interface Snapping {
  isEnabled: boolean;
  toggleEnabled: () => void;
  resolvePosition: (
    position: Position,
    metersPerPoint: number,
  ) => Promise<Position>;
}

/** Snaps to the objects that pass the map's filters, except `editedObjectId`. */
export function useSnapping(editedObjectId: string | null): Snapping {
  const { crashReporter } = useServices();
  const database = useDatabase();
  const scope = useObjectScope();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsSnappingEnabled);

  async function resolvePosition(
    position: Position,
    metersPerPoint: number,
  ): Promise<Position> {
    if (!isEnabled) return position;
    const toleranceM = getSnapToleranceM(metersPerPoint);
    const bounds = getBoundsAround(position, toleranceM);
    try {
      // The map shows simplified outlines, so the exact ones are read from the database.
      const objects = await database.read((reader) =>
        listObjectsInBounds(reader, scope, bounds),
      );
      const neighbours = objects
        .filter(({ id }) => id !== editedObjectId)
        .map(({ geometry }) => geometry);
      return snapPosition(position, neighbours, toleranceM);
    } catch (error) {
      crashReporter.reportError(error);
      return position;
    }
  }

  return {
    isEnabled,
    toggleEnabled: () => dispatch(snappingToggled()),
    resolvePosition,
  };
}
