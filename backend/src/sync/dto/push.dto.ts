import {
  idSchema,
  LIMITS,
  pushRequestSchema,
  timestampSchema,
} from '@standbook/domain';
import { z } from 'zod';
import { documentDraftDto } from '../../documents/dto/document.dto';
import { errorDto } from '../../http/common.dto';

const changeSetDto = z
  .object({
    id: idSchema,
    editedAt: timestampSchema,
    changes: z
      .array(
        z.object({ baseRev: idSchema.nullable(), document: documentDraftDto }),
      )
      .min(1)
      .max(LIMITS.changeSetDocumentCount),
  })
  .meta({ id: 'ChangeSet' });

export const pushRequestDto = pushRequestSchema
  .extend({ changeSets: z.array(changeSetDto) })
  .meta({ id: 'PushRequest' });

const pushResultDto = z
  .discriminatedUnion('status', [
    z.object({ changeSetId: z.string(), status: z.literal('applied') }),
    z.object({
      changeSetId: z.string(),
      status: z.literal('rejected'),
      error: z.object({ status: z.int(), ...errorDto.shape }),
    }),
  ])
  .meta({ id: 'PushResult' });

export const pushResponseDto = z
  .object({ results: z.array(pushResultDto) })
  .meta({ id: 'PushResponse' });
