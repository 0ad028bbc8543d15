import { de } from './de';
import { en } from './en';

function flattenTexts(node: unknown, path = ''): [string, string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenTexts(child, `${path}/${key}`),
  );
}

function listPlaceholders(text = ''): string {
  return [...new Set(text.match(/{{[^}]+}}/g))].sort().join();
}

const englishTexts = new Map(flattenTexts(en));
const germanTexts = new Map(flattenTexts(de));

describe('translations', () => {
  it('has the same keys in German and English', () => {
    expect([...germanTexts.keys()].sort()).toEqual(
      [...englishTexts.keys()].sort(),
    );
  });

  it('uses the same placeholders in German and English', () => {
    const mismatches = [...englishTexts].filter(
      ([key, text]) =>
        listPlaceholders(text) !== listPlaceholders(germanTexts.get(key)),
    );

    expect(mismatches).toEqual([]);
  });

  it('has no blank text', () => {
    const blankTexts = [...englishTexts, ...germanTexts].filter(
      ([, text]) => text.trim() === '',
    );

    expect(blankTexts).toEqual([]);
  });
});
