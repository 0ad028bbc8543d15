import {
  boundsSchema,
  idSchema,
  IMPORT_STATUSES,
  importAccountSchema,
  importErrorSchema,
  importMappingSchema,
  positionSchema,
  readOptionsSchema,
  sourceLayerSchema,
  LANGUAGES,
} from '@standbook/domain';
import { z } from 'zod';
import { fileDto } from '../../media/dto/media.dto';

const mappingDto = importMappingSchema.meta({ id: 'ImportMapping' });

export const importAccountDto = importAccountSchema.meta({
  id: 'ImportAccount',
});

export const importScopeDto = z.object({
  companyId: idSchema,
  regionId: idSchema,
});
export type ImportScopeDto = z.infer<typeof importScopeDto>;

export const importUploadDto = importScopeDto
  .extend({ files: z.array(fileDto) })
  .meta({ id: 'ImportUpload' });

export const readRequestDto = readOptionsSchema
  .extend({ language: z.enum(LANGUAGES) })
  .meta({ id: 'ImportReadRequest' });
export type ReadRequestDto = z.infer<typeof readRequestDto>;

export const readResultDto = z
  .discriminatedUnion('status', [
    z.object({
      status: z.literal('needsCrs'),
      fileName: z.string(),
      /** Likeliest first. */
      suggestions: z.array(
        z.object({
          epsgCode: z.int(),
          name: z.string(),
          position: positionSchema,
        }),
      ),
    }),
    z.object({ status: z.literal('needsEncoding'), fileName: z.string() }),
    z.object({
      status: z.literal('ready'),
      layers: z.array(
        sourceLayerSchema.extend({
          mapping: mappingDto,
          isMappingRemembered: z.boolean(),
        }),
      ),
    }),
  ])
  .meta({ id: 'ImportReadResult' });
export type ReadResultDto = z.infer<typeof readResultDto>;

export const importChoiceDto = z
  .object({ layerIndex: z.int().min(0), mapping: mappingDto })
  .meta({ id: 'ImportChoice' });
export type ImportChoiceDto = z.infer<typeof importChoiceDto>;

export const importForecastDto = z
  .object({
    account: importAccountDto,
    /** The company's active forest area before the import. */
    currentActiveHa: z.number(),
  })
  .meta({ id: 'ImportForecast' });
export type ImportForecastDto = z.infer<typeof importForecastDto>;

export const importDto = z
  .object({
    id: idSchema,
    fileName: z.string(),
    status: z.enum(IMPORT_STATUSES),
    createdAt: z.iso.datetime(),
    featureCount: z.int(),
    bounds: boundsSchema.nullable(),
    /** Of the features processed so far. */
    account: importAccountDto,
    revertedCount: z.int(),
    /** Objects that an undo left alone, because they were edited since or may not be deleted. */
    keptCount: z.int(),
    error: importErrorSchema.nullable(),
  })
  .meta({ id: 'Import' });
export type ImportDto = z.infer<typeof importDto>;

export const importListDto = z
  .object({ imports: z.array(importDto) })
  .meta({ id: 'ImportList' });
