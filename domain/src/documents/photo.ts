import { z } from 'zod';
import { OBJECT_TYPES } from '../vocabulary';
import { idSchema, regionScopedShape } from './field-schemas';

export const photoSchema = z.object({
  ...regionScopedShape,
  entity: z.literal('photo'),
  objectId: idSchema,
  /** Repeats the object's type, which decides who may read the photo. */
  objectType: z.enum(OBJECT_TYPES),
  attachmentId: idSchema,
  thumbnailAttachmentId: idSchema,
  width: z.int().positive(),
  height: z.int().positive(),
});
