/** Folds case, accents and spacing, so that `mühlau  3` finds `Muhlau 3`. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Prefixes each number with its digit count, so that byte order puts 2 before 10. */
export function createSortKey(name: string): string {
  return createSearchKey(name).replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

export function compareSortKeys(
  first: { sortKey: string },
  second: { sortKey: string },
): number {
  return (
    Number(first.sortKey > second.sortKey) -
    Number(first.sortKey < second.sortKey)
  );
}

/** The order of `sortKey`, for names that have none stored. */
export function compareNames(first: string, second: string): number {
  return compareSortKeys(
    { sortKey: createSortKey(first) },
    { sortKey: createSortKey(second) },
  );
}
