import { hasPermission, OBJECT_TYPES } from '@standbook/domain';
import ExcelJS from 'exceljs';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { ReportContext } from './report-context';
import {
  CONTRACT_SHEET,
  COST_SHEET,
  PRICE_SHEET,
} from './sheets/contract-sheets';
import { createObjectSheet } from './sheets/object-sheets';
import { LAND_USE_SHEET, OWNER_SHEET } from './sheets/parcel-sheets';
import { writeSummarySheet } from './sheets/summary-sheet';
import type { TableSheet } from './sheets/table-sheet';
import { PLANTING_PLAN_SHEET, WORKFLOW_SHEET } from './sheets/work-sheets';

const TABLE_SHEETS: TableSheet[] = [
  ...OBJECT_TYPES.map(createObjectSheet),
  LAND_USE_SHEET,
  OWNER_SHEET,
  WORKFLOW_SHEET,
  PLANTING_PLAN_SHEET,
  CONTRACT_SHEET,
  PRICE_SHEET,
  COST_SHEET,
];

async function writeSheets(
  context: ReportContext,
  output: Writable,
): Promise<void> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream: output,
    useStyles: true,
    // The table of shared strings would stay in memory until the end.
    useSharedStrings: false,
  });
  workbook.creator = 'Standbook';
  workbook.lastModifiedBy = 'Standbook';
  const sheets = TABLE_SHEETS.filter(({ source }) =>
    hasPermission(context.actor.role, source.subject, 'r'),
  );
  await writeSummarySheet(workbook, context, sheets);
  for (const sheet of sheets) {
    await sheet.write(workbook, context);
  }
  await workbook.commit();
}

/** Streams the workbook to `output` and ends it. Rejects as soon as `output` fails. */
export async function writeWorkbook(
  context: ReportContext,
  output: Writable,
): Promise<void> {
  try {
    await Promise.all([finished(output), writeSheets(context, output)]);
  } finally {
    output.destroy();
  }
}
