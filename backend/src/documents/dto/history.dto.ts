import { idSchema } from '@standbook/domain';
import { z } from 'zod';
import { documentDto } from './document.dto';

const revisionDto = z
  .object({
    rev: idSchema,
    baseRev: idSchema.nullable(),
    isCurrent: z.boolean(),
    isLosing: z
      .boolean()
      .describe('The current revision does not descend from this one.'),
    document: documentDto,
  })
  .meta({ id: 'Revision' });

export const historyPageDto = z
  .object({
    revisions: z.array(revisionDto).describe('Latest arrival first.'),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'HistoryPage' });
