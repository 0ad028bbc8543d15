import type { GeoObject, Geometry, ObjectType } from '@standbook/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useZodForm } from '../../../components';
import { useServices } from '../../../platform';
import { useCommit } from '../../../store';
import { drawingApi } from '../lib/drawingApi';
import type { PlacedObject, Placement } from '../lib/placement';
import {
  buildCutOutUpdates,
  buildGeometryUpdate,
  buildNewObject,
  saveFormSchema,
  type SaveFormValues,
} from '../lib/saveEdits';

export interface SaveRequest {
  regionId: string;
  type: ObjectType;
  geometry: Geometry;
  savedObject: GeoObject | null;
  /** The name typed earlier, or `null` to use `suggestName`. */
  name: string | null;
  suggestName: (type: ObjectType) => string;
  onNameChange: (name: string) => void;
  onSaved: (object: { id: string; name: string }) => void;
}

interface SaveForm {
  form: UseFormReturn<SaveFormValues>;
  object: PlacedObject;
  /** Undefined while the neighbours are being checked. */
  placement: Placement | undefined;
  hasPlacementError: boolean;
  retryPlacement: () => unknown;
  saveObject: (options: { cutsOut: boolean }) => Promise<void>;
}

export function useSaveForm(request: SaveRequest): SaveForm {
  const { regionId, geometry, savedObject, suggestName } = request;
  const { crypto } = useServices();
  const commit = useCommit();
  const [id] = useState(() => savedObject?.id ?? crypto.createUuid());
  const form = useZodForm(saveFormSchema, {
    type: request.type,
    name: request.name ?? suggestName(request.type),
    otherAreaKind: null,
    activeForest: savedObject?.activeForest ?? false,
  });
  const [type, activeForest] = useWatch({
    control: form.control,
    name: ['type', 'activeForest'],
  });

  const handleFieldChange = useEffectEvent(
    (field: string | undefined, values: SaveFormValues) => {
      const suggestedName = suggestName(values.type);
      if (field === 'type' && request.name === null)
        form.setValue('name', suggestedName);
      if (field === 'name' && values.name !== suggestedName)
        request.onNameChange(values.name);
    },
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => handleFieldChange(name, values),
      }),
    [form],
  );

  const object: PlacedObject = {
    id,
    regionId,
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
    cutsOut: boolean,
  ): Promise<void> {
    if (!placement) return;
    const parentId = cutsOut
      ? placement.parentIdAfterCutOut
      : placement.parentId;
    const result = await commit([
      savedObject
        ? buildGeometryUpdate(savedObject, { ...object, parentId })
        : buildNewObject({ ...object, parentId }, values),
      ...buildCutOutUpdates(cutsOut ? placement.overlaps : []),
    ]);
    if (result.ok) request.onSaved({ id, name: values.name });
  }

  return {
    form,
    object,
    placement,
    hasPlacementError: isError,
    retryPlacement: refetch,
    saveObject: ({ cutsOut }) =>
      form.handleSubmit((values) => commitValues(values, cutsOut))(),
  };
}
