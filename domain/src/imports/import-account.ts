import { z } from 'zod';
import { OBJECT_TYPES } from '../vocabulary';

export const SKIP_REASONS = [
  'noGeometry',
  'invalidCoordinates',
  'excluded',
  'duplicate',
  'unchanged',
  'alreadyPresent',
  'rejected',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const importErrorSchema = z.object({
  code: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type ImportError = z.infer<typeof importErrorSchema>;

const skippedGroupSchema = z.object({
  reason: z.enum(SKIP_REASONS),
  /** The rule that rejected the features. */
  error: importErrorSchema.nullable(),
  count: z.int(),
  /** The first few, by their one-based number in the layer. */
  featureNumbers: z.array(z.int()),
});
export type SkippedGroup = z.infer<typeof skippedGroupSchema>;

/** Each feature counts once: as stored, updated or skipped. */
export const importAccountSchema = z.object({
  storedCount: z.int(),
  updatedCount: z.int(),
  skippedCount: z.int(),
  storedByType: z.array(
    z.object({ type: z.enum(OBJECT_TYPES), count: z.int() }),
  ),
  skippedGroups: z.array(skippedGroupSchema),
  landUseCount: z.int(),
  /** Values that did not fit their attribute and became extra details. */
  unreadValueCount: z.int(),
  activeAreaChangeHa: z.number(),
});
export type ImportAccount = z.infer<typeof importAccountSchema>;

export const IMPORT_STATUSES = [
  'draft',
  'running',
  'finished',
  'failed',
  'undoing',
  'undone',
] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];
