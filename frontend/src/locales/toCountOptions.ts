import type { Formatter } from '@standbook/domain';

/** The options of a plural text that shows its number as `{{formattedCount}}`. */
export function toCountOptions(
  format: Formatter,
  count: number,
): { count: number; formattedCount: string } {
  return { count, formattedCount: format.number(count) };
}
