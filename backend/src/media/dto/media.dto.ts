import { idSchema, mediaUploadSchema } from '@standbook/domain';
import { z } from 'zod';

export const fileDto = z.string().meta({ format: 'binary' });

export const mediaUploadDto = mediaUploadSchema
  .extend({ file: fileDto })
  .meta({ id: 'MediaUpload' });

export const storedMediaDto = z
  .object({ id: idSchema })
  .meta({ id: 'StoredMedia' });
