import { hasPermission, toHundredths } from '@standbook/domain';
import type { stream, Worksheet } from 'exceljs';
import type { ReportContext } from '../report-context';
import type { ReportTexts } from '../report-texts';
import {
  countRows,
  iterateRows,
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
  type RawValue,
} from './cell-formats';

const HEADER_HEIGHT = 32;
const COLUMN_WIDTHS: Partial<Record<CellKind, number>> = {
  text: 24,
  longText: 48,
  dateTime: 18,
};
const DEFAULT_COLUMN_WIDTH = 16;

export interface Column<Row> {
  header: string;
  kind: CellKind;
  getValue: (row: Row) => RawValue;
  /** For values with at most two decimals. */
  hasTotal?: boolean;
}

type ColumnFactory<Row> = (
  key: keyof ReportTexts['column'],
  kind: CellKind,
  getValue: Column<Row>['getValue'],
) => Column<Row>;

export interface TableSheet {
  name: string;
  source: RowSource;
  countRows(): Promise<number>;
  writeToWorkbook(workbook: stream.xlsx.WorkbookWriter): Promise<void>;
}

interface TableDefinition<Document, Extras> {
  name: string;
  source: RowSource;
  /** The first column holds the label of the totals row. */
  columns: Column<StoredRow<Document> & Extras>[];
  /** Loads further fields of a row. */
  loadExtras?: (document: Document) => Promise<Extras>;
}

/** Returns a factory of columns whose headers are keys of `texts.column`. */
export function createColumnFactory<Row>({
  texts,
}: ReportContext): ColumnFactory<Row> {
  return (key, kind, getValue) => ({
    header: texts.column[key],
    kind,
    getValue,
  });
}

export function addTotal<Row>(column: Column<Row>): Column<Row> {
  return { ...column, hasTotal: true };
}

export function createRegionColumn({
  texts,
  namesById,
}: ReportContext): Column<StoredRow<{ regionId: string }>> {
  return {
    header: texts.column.region,
    kind: 'text',
    getValue: ({ document }) => namesById.get(document.regionId),
  };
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
  { texts }: ReportContext,
): void {
  worksheet.columns = columns.map(({ kind }) => ({
    width: COLUMN_WIDTHS[kind] ?? DEFAULT_COLUMN_WIDTH,
    style: { numFmt: getNumberFormat(kind, texts) },
  }));
  const row = worksheet.addRow(columns.map(({ header }) => header));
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

/** A sheet with a frozen, filterable header, one row for each document, and totals. */
export function defineTableSheet<Document, Extras = unknown>(
  context: ReportContext,
  { name, source, columns, loadExtras }: TableDefinition<Document, Extras>,
): TableSheet {
  const { executor, companyId, scope, texts } = context;
  const query: RowQuery = {
    ...source,
    companyId,
    regionIds: scope.regions.map(({ id }) => id),
  };

  async function writeToWorkbook(
    workbook: stream.xlsx.WorkbookWriter,
  ): Promise<void> {
    const worksheet = workbook.addWorksheet(name, {
      views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
    });
    addHeader(worksheet, columns, context);
    let hundredths: number[] = [];
    let lastRowNumber = 1;
    for await (const stored of iterateRows(executor, query)) {
      const row = {
        ...hideUnreadableOwner(context, stored),
        ...(await loadExtras?.(stored.document as Document)),
      } as StoredRow<Document> & Extras;
      const values = columns.map(({ getValue }) => getValue(row));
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
        label: texts.total,
        hundredths,
        lastRowNumber,
      });
    }
    worksheet.commit();
  }

  return {
    name,
    source,
    countRows: () => countRows(executor, query),
    writeToWorkbook,
  };
}
