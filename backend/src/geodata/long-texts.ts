import { z } from 'zod';

/** Lies beside exported Shapefiles, and holds the values that their fields cut off. */
export const LONG_TEXTS_FILE_NAME = 'long-texts.json';

const MAX_FIELD_BYTES = 254;

export const longTextSchema = z.object({
  /** The value of the column `sb_id`. */
  id: z.string(),
  name: z.string(),
  column: z.string(),
  text: z.string(),
});
export type LongText = z.infer<typeof longTextSchema>;

export function fitsTextField(text: string): boolean {
  return Buffer.byteLength(text) <= MAX_FIELD_BYTES;
}

/** Returns the characters of `text` that fit into a Shapefile's field. */
export function truncateToField(text: string): string {
  const field = new Uint8Array(MAX_FIELD_BYTES);
  return text.slice(0, new TextEncoder().encodeInto(text, field).read);
}

/** True if `value` is what a Shapefile's field keeps of `text`. Reading a field trims it. */
export function isTruncationOf(value: unknown, text: unknown): boolean {
  return (
    typeof value === 'string' &&
    typeof text === 'string' &&
    !fitsTextField(text) &&
    value.trim() === truncateToField(text).trim()
  );
}
