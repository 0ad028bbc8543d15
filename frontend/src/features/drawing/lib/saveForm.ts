import {
  createAttributeInputShape,
  GEOMETRY_KINDS_BY_TYPE,
  listAttributeDefinitions,
  nameSchema,
  OBJECT_TYPES,
  type AttributeDefinition,
  type ObjectType,
} from '@standbook/domain';
import { z } from 'zod';

import type { DrawingDraft, ObjectDetails } from '../../../store/drawingSlice';
import { createSketch } from './sketchGeometry';

export interface SaveFormValues extends ObjectDetails {
  name: string;
}

export function createSaveFormSchema(
  type: ObjectType,
): z.ZodType<SaveFormValues, SaveFormValues> {
  return z.object({
    type: z.enum(OBJECT_TYPES),
    name: nameSchema,
    activeForest: z.boolean(),
    attrs: z.object(createAttributeInputShape(type)),
  });
}

export function listEssentialAttributes(
  type: ObjectType,
): AttributeDefinition[] {
  return listAttributeDefinitions(type).filter(
    ({ isEssential }) => isEssential,
  );
}

/** Null when nothing was entered, or when it was entered for another kind of geometry. */
export function getDraftDetails({
  details,
  sketch,
}: DrawingDraft): ObjectDetails | null {
  return details && GEOMETRY_KINDS_BY_TYPE[details.type].includes(sketch.kind)
    ? details
    : null;
}

/** The next object of a series keeps the type and the choices, such as a calamity's cause. */
export function createNextDraft(draft: DrawingDraft): DrawingDraft {
  const { details } = draft;
  return {
    ...draft,
    name: null,
    details: details && { ...details, attrs: pickChoices(details) },
    photos: [],
    sketch: createSketch(draft.sketch.kind),
  };
}

function pickChoices({ type, attrs }: ObjectDetails): ObjectDetails['attrs'] {
  return Object.fromEntries(
    listEssentialAttributes(type)
      .filter(({ kind }) => kind === 'choice')
      .map(({ key }) => [key, attrs[key]]),
  );
}
