import { ERROR_CATALOG, idSchema, type ErrorCode } from '@standbook/domain';
import { z } from 'zod';

export const idParamsDto = z.object({ id: idSchema });

export const companyParamsDto = z.object({ companyId: idSchema });

export const errorDto = z
  .object({
    code: z
      .enum(Object.keys(ERROR_CATALOG) as ErrorCode[])
      .meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])),
  })
  .meta({ id: 'Error' });

export const errorResponseDto = z
  .object({ error: errorDto })
  .meta({ id: 'ErrorResponse' });
