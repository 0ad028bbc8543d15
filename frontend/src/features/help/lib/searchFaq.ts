import { createSearchKey } from '@standbook/domain';

export interface FaqEntry {
  question: string;
  answer: string;
  keywords: string;
}

interface FaqSection {
  title: string;
  entries: Record<string, FaqEntry>;
}

/** Keeps the entries that contain every word of `query`, and the sections that have any. */
export function searchFaq(
  sections: Record<string, FaqSection>,
  query: string,
): { title: string; entries: FaqEntry[] }[] {
  const words = createSearchKey(query).split(/[\s?,.!]+/);

  function isMatch({ question, answer, keywords }: FaqEntry): boolean {
    const text = createSearchKey(`${question} ${answer} ${keywords}`);
    return words.every((word) => text.includes(word));
  }

  return Object.values(sections)
    .map(({ title, entries }) => ({
      title,
      entries: Object.values(entries).filter(isMatch),
    }))
    .filter(({ entries }) => entries.length > 0);
}
