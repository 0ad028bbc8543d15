import { LIMITS, type DocumentDraft } from '@standbook/domain';

/** Leaves room for the envelope, and for each document's defaults and metadata. */
const MAX_DRAFT_BYTES =
  LIMITS.pushBodyBytes - LIMITS.changeSetDocumentCount * 2048;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Splits a bulk action, in order, into groups that each fit one change set. */
export function splitDrafts(drafts: DocumentDraft[]): DocumentDraft[][] {
  const groups: DocumentDraft[][] = [];
  let groupByteCount = 0;
  for (const draft of drafts) {
    const byteCount = countUtf8Bytes(JSON.stringify(draft));
    const group = groups.at(-1);
    if (
      group &&
      group.length < LIMITS.changeSetDocumentCount &&
      groupByteCount + byteCount <= MAX_DRAFT_BYTES
    ) {
      group.push(draft);
      groupByteCount += byteCount;
    } else {
      groups.push([draft]);
      groupByteCount = byteCount;
    }
  }
  return groups;
}
