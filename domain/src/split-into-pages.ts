export function splitIntoPages<Item>(
  items: readonly Item[],
  pageSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / pageSize) },
    (_, index) => items.slice(index * pageSize, (index + 1) * pageSize),
  );
}
