import { documentMetadataSchema, idSchema } from '@standbook/domain';
import { z } from 'zod';

const ENTITY_FIELDS_NOTE =
  'The other fields depend on `entity`; domain/src/documents defines them.';

const identityShape = { id: idSchema, entity: z.string() };

export const documentDraftDto = z
  .looseObject(identityShape)
  .meta({ id: 'DocumentDraft', description: ENTITY_FIELDS_NOTE });

export const documentDto = z
  .looseObject({
    ...identityShape,
    regionId: idSchema.nullable(),
    deleted: z.boolean(),
    ...documentMetadataSchema.shape,
  })
  .meta({ id: 'Document', description: ENTITY_FIELDS_NOTE });
