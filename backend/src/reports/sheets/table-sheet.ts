import { hasPermission, toHundredths } from '@standbook/domain';
import type { stream, Worksheet } from 'exceljs';
import type { ReportContext } from '../report-context';
import {
  iterateRowPages,
  type RowQuery,
  type RowSource,
  type StoredRow,
} from '../reports.repository';
import {
  getNumberFormat,
  HEADER_STYLE,
  toCellValue,
  TOTAL_STYLE,
  type CellKind,
} from './cell-formats';
import type { Column } from './columns';

const HEADER_HEIGHT = 32;
const COLUMN_WIDTHS: Partial<Record<CellKind, number>> = {
  text: 24,
  longText: 48,
  dateTime: 18,
};
const DEFAULT_COLUMN_WIDTH = 16;

/** A sheet with a frozen, filterable header, one row for each document, and totals. */
export interface TableSheet {
  source: RowSource;
  write(
    workbook: stream.xlsx.WorkbookWriter,
    context: ReportContext,
  ): Promise<void>;
}

interface TableDefinition<Document, Extras> {
  source: RowSource;
  /** The first column holds the label of the totals row. */
  columns: Column<StoredRow<Document> & Extras>[];
  /** Loads the further fields of one page of rows. */
  extendRows?: (
    rows: StoredRow<Document>[],
    context: ReportContext,
  ) => Promise<(StoredRow<Document> & Extras)[]>;
}

export function getSheetName(
  { texts }: ReportContext,
  source: RowSource,
): string {
  return texts.sheet[
    source.entity === 'geoObject' ? source.subject : source.entity
  ];
}

export function createRowQuery(
  { companyId, scope }: ReportContext,
  source: RowSource,
): RowQuery {
  return { ...source, companyId, regionIds: scope.regions.map(({ id }) => id) };
}

function addTotalsRow<Row>(
  worksheet: Worksheet,
  columns: Column<Row>[],
  totals: { label: string; hundredths: number[]; lastRowNumber: number },
): void {
  const row = worksheet.addRow([totals.label]);
  columns.forEach(({ kind, hasTotal }, index) => {
    const cell = row.getCell(index + 1);
    cell.style = { ...cell.style, ...TOTAL_STYLE };
    if (!hasTotal) return;
    const { letter } = worksheet.getColumn(index + 1);
    // SUBTOTAL follows the filter. The result serves viewers that do not calculate.
    cell.value = {
      formula: `SUBTOTAL(109,${letter}2:${letter}${totals.lastRowNumber})`,
      result: Number(toCellValue(kind, (totals.hundredths[index] ?? 0) / 100)),
    };
  });
  row.commit();
}

function addHeader<Row>(
  worksheet: Worksheet,
  columns: Column<Row>[],
  context: ReportContext,
): void {
  worksheet.columns = columns.map(({ kind }) => ({
    width: COLUMN_WIDTHS[kind] ?? DEFAULT_COLUMN_WIDTH,
    style: { numFmt: getNumberFormat(kind, context.texts) },
  }));
  const row = worksheet.addRow(
    columns.map(({ getHeader }) => getHeader(context)),
  );
  row.height = HEADER_HEIGHT;
  row.eachCell((cell) => {
    cell.style = HEADER_STYLE;
  });
  row.commit();
}

function hideUnreadableOwner(
  { actor }: ReportContext,
  row: StoredRow,
): StoredRow {
  const isReadable =
    row.ownerObject && hasPermission(actor.role, row.ownerObject.type, 'r');
  return isReadable ? row : { ...row, ownerObject: null };
}

async function* iterateRows<Document, Extras>(
  { source, extendRows }: TableDefinition<Document, Extras>,
  context: ReportContext,
): AsyncGenerator<StoredRow<Document> & Extras> {
  const query = createRowQuery(context, source);
  for await (const page of iterateRowPages(context.executor, query)) {
    const rows = page.map((row) =>
      hideUnreadableOwner(context, row),
    ) as (StoredRow<Document> & Extras)[];
    yield* extendRows ? await extendRows(rows, context) : rows;
  }
}

async function writeTable<Document, Extras>(
  workbook: stream.xlsx.WorkbookWriter,
  definition: TableDefinition<Document, Extras>,
  context: ReportContext,
): Promise<void> {
  const { source, columns } = definition;
  const worksheet = workbook.addWorksheet(getSheetName(context, source), {
    views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
  });
  addHeader(worksheet, columns, context);
  let hundredths: number[] = [];
  let lastRowNumber = 1;
  for await (const row of iterateRows(definition, context)) {
    const values = columns.map(({ getValue }) => getValue(row, context));
    worksheet
      .addRow(
        columns.map(({ kind }, index) => toCellValue(kind, values[index])),
      )
      .commit();
    hundredths = values.map(
      (value, index) =>
        (hundredths[index] ?? 0) +
        (typeof value === 'number' ? toHundredths(value) : 0),
    );
    lastRowNumber += 1;
  }
  worksheet.autoFilter = {
    from: { row: 1, column: 1 },
    to: { row: lastRowNumber, column: columns.length },
  };
  if (lastRowNumber > 1 && columns.some(({ hasTotal }) => hasTotal)) {
    addTotalsRow(worksheet, columns, {
      label: context.texts.total,
      hundredths,
      lastRowNumber,
    });
  }
  worksheet.commit();
}

export function defineTableSheet<Document, Extras = unknown>(
  definition: TableDefinition<Document, Extras>,
): TableSheet {
  return {
    source: definition.source,
    write: (workbook, context) => writeTable(workbook, definition, context),
  };
}
