import type { GeoObject, Position } from '@standbook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useRunAction } from '../../../components';
import {
  listObjectIdsInView,
  listObjectsAtPosition,
  type SelectionTotals,
} from '../../../database';
import {
  objectsFocused,
  objectsSelected,
  selectionCleared,
  selectionExtended,
  selectionToggled,
  selectIsMultipleSelection,
  selectMapFilters,
  selectSelectedIds,
  useAppDispatch,
  useAppSelector,
  useDatabase,
  useObjectScope,
} from '../../../store';
import { useGetSelectedObjectsQuery } from './mapScreenApi';
import type { MapCameraControls } from './useMapCamera';

const TAP_TOLERANCE_POINTS = 16;
/** Keeps a tap on a distant view from picking a point that is too small to be drawn. */
const MAX_TAP_TOLERANCE_M = 150;

export interface MapSelection {
  ids: string[];
  /** Null while nothing is selected. */
  totals: SelectionTotals | null;
  /** False while `totals` and `object` still describe the previous selection. */
  isCurrent: boolean;
  /** The selected object, unless several can be selected. */
  object: GeoObject | null;
  /** The other objects under the tap that selected `object`. */
  coveredObjects: GeoObject[];
  isMultiple: boolean;
  isPanelOpen: boolean;
  startMultiple: () => void;
  selectObject: (id: string) => void;
  focusObject: (id: string) => void;
  selectAtPosition: (position: Position) => Promise<unknown>;
  selectAllInView: () => Promise<unknown>;
  clear: () => void;
}

export function useMapSelection(camera: MapCameraControls): MapSelection {
  const { t } = useTranslation('map');
  const dispatch = useAppDispatch();
  const database = useDatabase();
  const runAction = useRunAction();
  const scope = useObjectScope(useAppSelector(selectMapFilters));
  const ids = useAppSelector(selectSelectedIds);
  const isMultiple = useAppSelector(selectIsMultipleSelection);
  const [tappedObjects, setTappedObjects] = useState<GeoObject[]>([]);
  const query = useGetSelectedObjectsQuery(ids);
  const selected = ids.length > 0 ? query.data : undefined;
  const object = isMultiple ? null : (selected?.onlyObject ?? null);

  async function selectAtPosition(position: Position): Promise<void> {
    const metersPerPoint = camera.getViewport()?.metersPerPoint ?? 0;
    const toleranceM = Math.min(
      TAP_TOLERANCE_POINTS * metersPerPoint,
      MAX_TAP_TOLERANCE_M,
    );
    const hits = await database.read((reader) =>
      listObjectsAtPosition(reader, scope, position, toleranceM),
    );
    const [hit] = hits;
    if (isMultiple) {
      if (hit) dispatch(selectionToggled(hit.id));
      return;
    }
    setTappedObjects(hits);
    camera.keepPositionVisible(position);
    dispatch(hit ? objectsSelected([hit.id]) : selectionCleared());
  }

  async function selectAllInView(): Promise<void> {
    const viewport = camera.getViewport();
    if (!viewport) return;
    const idsInView = await database.read((reader) =>
      listObjectIdsInView(reader, scope, viewport.bounds),
    );
    if (idsInView.length === 0) {
      showToast({ message: t('selection.nothingInView'), tone: 'info' });
      return;
    }
    dispatch(selectionExtended(idsInView));
  }

  return {
    ids,
    totals: selected?.totals ?? null,
    isCurrent: query.currentData !== undefined,
    object,
    coveredObjects: tappedObjects.some(({ id }) => id === object?.id)
      ? tappedObjects.filter(({ id }) => id !== object?.id)
      : [],
    isMultiple,
    isPanelOpen: isMultiple || object !== null,
    startMultiple() {
      // The id of an object that was deleted elsewhere may still be selected.
      if (!object) dispatch(selectionCleared());
      dispatch(selectionExtended([]));
    },
    selectObject: (id) => dispatch(objectsSelected([id])),
    focusObject(id) {
      setTappedObjects([]);
      dispatch(objectsFocused([id]));
    },
    selectAtPosition: (position) => runAction(() => selectAtPosition(position)),
    selectAllInView: () => runAction(selectAllInView),
    clear() {
      setTappedObjects([]);
      dispatch(selectionCleared());
    },
  };
}
