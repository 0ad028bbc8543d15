import { LIMITS } from '../limits';

/** A stored document or revision, without its body. */
export interface PageEntry {
  sequence: number;
  sizeBytes: number;
}

/** Takes `maxCount` entries, or fewer once they exceed the byte limit of a page. */
export function takePage<Entry extends PageEntry>(
  entries: Entry[],
  maxCount: number,
): { entries: Entry[]; hasMore: boolean } {
  const pageEntries: Entry[] = [];
  let sizeBytes = 0;
  for (const entry of entries.slice(0, maxCount)) {
    if (sizeBytes > LIMITS.pullPageBytes) break;
    pageEntries.push(entry);
    sizeBytes += entry.sizeBytes;
  }
  return { entries: pageEntries, hasMore: pageEntries.length < entries.length };
}
