import type { ContractContent } from '../documents';
import type { Language } from '../vocabulary';
import { describeContract } from './describe-contract';
import { NO_VALUE } from './section-builders';

/** `label` is a section's heading; the other two hold its differing lines. */
export type ContractChange = Record<'label' | 'before' | 'after', string>;

export function getContractLinesByHeading(
  contract: ContractContent,
  language: Language,
): Map<string, string[]> {
  return new Map(
    describeContract(contract, language).sections.map(
      ({ heading, table, facts, paragraphs }) => [
        heading,
        [
          ...(table?.rows ?? []).map((cells) => cells.join(' · ')),
          ...facts.map(({ label, value }) => `${label}: ${value}`),
          ...paragraphs,
        ],
      ],
    ),
  );
}

function formatMissingLines(lines: string[], otherLines: string[]): string {
  return (
    lines.filter((line) => !otherLines.includes(line)).join('\n') || NO_VALUE
  );
}

/** Compares the text of two versions of a contract, section by section. */
export function listContractChanges(
  before: ContractContent,
  after: ContractContent,
  language: Language,
): ContractChange[] {
  const beforeSections = getContractLinesByHeading(before, language);
  const afterSections = getContractLinesByHeading(after, language);
  return [...new Set([...beforeSections.keys(), ...afterSections.keys()])]
    .map((label) => {
      const beforeLines = beforeSections.get(label) ?? [];
      const afterLines = afterSections.get(label) ?? [];
      return {
        label,
        before: formatMissingLines(beforeLines, afterLines),
        after: formatMissingLines(afterLines, beforeLines),
      };
    })
    .filter((change) => change.before !== change.after);
}
