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
