import {
  createPhotoDraft,
  type GeoObject,
  type Geometry,
} from '@standbook/domain';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useServices } from '../../../platform';
import { useCommit, type DrawingDraft } from '../../../store';
import { drawingApi } from '../lib/drawingApi';
import type { PlacedObject, Placement } from '../lib/placement';
import {
  buildCutOutUpdates,
  buildGeometryUpdate,
  buildNewObject,
} from '../lib/saveEdits';
import type { SaveFormValues } from '../lib/saveForm';

export type SavedObject = Pick<GeoObject, 'id' | 'name'>;

interface SaveRequest {
  form: UseFormReturn<SaveFormValues>;
  draft: DrawingDraft;
  geometry: Geometry;
  savedObject: GeoObject | null;
}

interface SaveOptions {
  cutsOut?: boolean;
  onSaved: (object: SavedObject) => void;
}

interface SaveObject {
  object: PlacedObject;
  /** Undefined while the neighbours are being checked. */
  placement: Placement | undefined;
  hasPlacementError: boolean;
  retryPlacement: () => unknown;
  saveObject: (options: SaveOptions) => Promise<void>;
}

/** Commits the object, its photos and any cut stands as one change set. */
export function useSaveObject({
  form,
  draft,
  geometry,
  savedObject,
}: SaveRequest): SaveObject {
  const { crypto } = useServices();
  const commit = useCommit();
  const [id] = useState(() => savedObject?.id ?? crypto.createUuid());
  const [type, activeForest] = useWatch({
    control: form.control,
    name: ['type', 'activeForest'],
  });
  const object: PlacedObject = {
    id,
    regionId: draft.regionId,
    type,
    geometry,
    activeForest,
    parentId: savedObject?.parentId ?? null,
  };
  const {
    currentData: placement,
    isError,
    refetch,
  } = drawingApi.useCheckPlacementQuery(object);

  async function commitValues(
    values: SaveFormValues,
    { cutsOut, onSaved }: SaveOptions,
  ): Promise<void> {
    if (!placement) return;
    const parentId = cutsOut
      ? placement.parentIdAfterCutOut
      : placement.parentId;
    const result = await commit([
      savedObject
        ? buildGeometryUpdate(savedObject, { ...object, parentId })
        : buildNewObject({ ...object, parentId }, values),
      ...draft.photos.map((photo) => createPhotoDraft(photo, object)),
      ...buildCutOutUpdates(cutsOut ? placement.overlaps : []),
    ]);
    if (result.ok) onSaved({ id, name: values.name });
  }

  return {
    object,
    placement,
    hasPlacementError: isError,
    retryPlacement: refetch,
    saveObject: (options) =>
      form.handleSubmit((values) => commitValues(values, options))(),
  };
}
