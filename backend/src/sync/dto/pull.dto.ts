import { PULL_HEADERS } from '@standbook/domain';
import { z } from 'zod';
import { documentDto } from '../../documents/dto/document.dto';

export const pullPageDto = z.array(documentDto);

export const pullHeadersDto = z.object({
  [PULL_HEADERS.cursor]: z
    .string()
    .describe('The `cursor` of the next request.'),
  [PULL_HEADERS.hasMore]: z.enum(['true', 'false']),
  [PULL_HEADERS.isReset]: z
    .enum(['true', 'false'])
    .describe(
      'The epoch or the read permissions changed, so this is the first page again.',
    ),
  [PULL_HEADERS.epoch]: z
    .string()
    .describe('Changes when the database is restored.'),
  [PULL_HEADERS.sequence]: z
    .string()
    .describe("The company's sequence number before the page was read."),
});
