/** Bounds the ids of one query, and so the time that its result holds the event loop. */
export function* splitIntoPages<Item>(
  items: Item[],
  pageSize: number,
): Generator<Item[]> {
  for (let index = 0; index < items.length; index += pageSize) {
    yield items.slice(index, index + pageSize);
  }
}

/** `selectPage` returns a limited number of rows after `lastId`, in the order of their ids. */
export async function* iteratePagesById<Row extends { id: string }>(
  selectPage: (lastId: string) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let lastId = '';
  for (;;) {
    const rows = await selectPage(lastId);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    lastId = lastRow.id;
    yield rows;
  }
}
