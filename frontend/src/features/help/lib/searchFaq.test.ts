import { faq as germanFaq } from '../../../locales/de/faq';
import { faq } from '../../../locales/en/faq';
import { searchFaq } from './searchFaq';

function listQuestions(query: string, { sections } = faq): string[] {
  return searchFaq(sections, query).flatMap(({ entries }) =>
    entries.map(({ question }) => question),
  );
}

it('lists every section for a blank query', () => {
  expect(searchFaq(faq.sections, ' ')).toHaveLength(5);
});

it('requires every word, in any order and letter case', () => {
  expect(listQuestions(' GPS  walk? ')).toEqual([
    'Can I walk an outline with GPS?',
  ]);
});

it('finds an entry by a keyword that its text lacks', () => {
  expect(listQuestions('license')).toEqual([
    'Which hectares count towards the licence?',
  ]);
});

it('ignores umlauts', () => {
  expect(listQuestions('flurstuckssuche', germanFaq)).toEqual([
    'Warum findet die Flurstückssuche nichts?',
  ]);
});

it('returns no section without a match', () => {
  expect(searchFaq(faq.sections, 'sequoia')).toEqual([]);
});
