import type { VocabularyName } from '../attributes';
import { TERMS } from '../labels';
import { createSearchKey } from '../objects';
import { LANGUAGES } from '../vocabulary';
import { TERM_CODES } from './term-codes';

const indexesByVocabulary = new Map<VocabularyName, Map<string, string>>();

/** Folds case, accents and punctuation, so that `Berg-Ahorn` equals `Bergahorn`. */
export function createCodeKey(text: string): string {
  return createSearchKey(text)
    .replaceAll('ß', 'ss')
    .replace(/[^a-z0-9ł]/g, '');
}

function createTermIndex(vocabulary: VocabularyName): Map<string, string> {
  const codeLists = Object.entries<string>(TERM_CODES[vocabulary] ?? {});
  const labels = LANGUAGES.flatMap((language) =>
    Object.entries<string>(TERMS[language][vocabulary]),
  );
  const spellings = [
    ...codeLists.flatMap(([term, codes]) =>
      codes.split(',').map((code) => [term, code] as const),
    ),
    ...labels,
    ...labels.map(([term]) => [term, term] as const),
  ];
  return new Map(spellings.map(([term, text]) => [createCodeKey(text), term]));
}

/** Returns the identifier that `text`, or its part before a comma or slash, stands for. */
export function recogniseTerm(
  vocabulary: VocabularyName,
  text: string,
): string | null {
  const index =
    indexesByVocabulary.get(vocabulary) ?? createTermIndex(vocabulary);
  indexesByVocabulary.set(vocabulary, index);
  const [category = ''] = text.split('/');
  const [leadingPart = ''] = category.split(',');
  return (
    index.get(createCodeKey(text)) ??
    index.get(createCodeKey(category)) ??
    index.get(createCodeKey(leadingPart)) ??
    null
  );
}
