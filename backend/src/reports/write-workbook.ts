import { hasPermission, OBJECT_TYPES } from '@standbook/domain';
import ExcelJS from 'exceljs';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { ReportContext } from './report-context';
import {
  createContractSheet,
  createCostSheet,
  createPriceSheet,
} from './sheets/contract-sheets';
import { createObjectSheet } from './sheets/object-sheets';
import { createLandUseSheet, createOwnerSheet } from './sheets/parcel-sheets';
import { writeSummarySheet } from './sheets/summary-sheet';
import type { TableSheet } from './sheets/table-sheet';
import {
  createPlantingPlanSheet,
  createWorkflowSheet,
} from './sheets/work-sheets';

function listReadableSheets(context: ReportContext): TableSheet[] {
  return [
    ...OBJECT_TYPES.map((type) => createObjectSheet(context, type)),
    createLandUseSheet(context),
    createOwnerSheet(context),
    createWorkflowSheet(context),
    createPlantingPlanSheet(context),
    createContractSheet(context),
    createPriceSheet(context),
    createCostSheet(context),
  ].filter(({ source }) =>
    hasPermission(context.actor.role, source.subject, 'r'),
  );
}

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
  const sheets = listReadableSheets(context);
  await writeSummarySheet(workbook, context, sheets);
  for (const sheet of sheets) {
    await sheet.writeToWorkbook(workbook);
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
