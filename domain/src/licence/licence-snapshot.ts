import { z } from 'zod';
import { dateSchema, idSchema } from '../documents';
import { areaChangeSchema } from './area-change';

export const MAX_LISTED_CHANGE_COUNT = 100;

/** What the server tells one member about the licence. Devices keep it for offline use. */
export const licenceSnapshotSchema = z.object({
  /** The invoice that `changes` refer to. */
  lastInvoiceDate: dateSchema.nullable(),
  lastInvoiceActiveHa: z.number().nullable(),
  regions: z.array(z.object({ regionId: idSchema, activeHa: z.number() })),
  /** The largest changes among the objects that the member may read. */
  changes: z.array(areaChangeSchema),
  hasMoreChanges: z.boolean(),
});

export type LicenceSnapshot = z.infer<typeof licenceSnapshotSchema>;
