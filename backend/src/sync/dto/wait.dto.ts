import { z } from 'zod';

export const syncPositionDto = z
  .object({ sequence: z.int(), epoch: z.string() })
  .meta({ id: 'SyncPosition' });
