import type { ReportContext } from '../report-context';
import type { ReportTexts } from '../report-texts';
import type { StoredRow } from '../reports.repository';
import type { CellKind, RawValue } from './cell-formats';

export interface Column<Row> {
  getHeader: (context: ReportContext) => string;
  kind: CellKind;
  getValue: (row: Row, context: ReportContext) => RawValue;
  /** For values with at most two decimals. */
  hasTotal?: boolean;
}

type HeaderKey = keyof ReportTexts['column'];

export function createColumn<Row>(
  key: HeaderKey,
  kind: CellKind,
  getValue: Column<Row>['getValue'],
): Column<Row> {
  return { getHeader: ({ texts }) => texts.column[key], kind, getValue };
}

export function createTotalledColumn<Row>(
  key: HeaderKey,
  kind: CellKind,
  getValue: Column<Row>['getValue'],
): Column<Row> {
  return { ...createColumn(key, kind, getValue), hasTotal: true };
}

export const REGION_COLUMN = createColumn<StoredRow<{ regionId: string }>>(
  'region',
  'text',
  ({ document }, { namesById }) => namesById.get(document.regionId),
);

/** The name of the object that a row belongs to, and its region. */
export function listOwnerColumns(
  key: HeaderKey,
): Column<StoredRow<{ regionId: string }>>[] {
  return [
    createColumn(key, 'text', ({ ownerObject }) => ownerObject?.name),
    REGION_COLUMN,
  ];
}
