import { sumDecimals } from '@standbook/domain';
import type { stream, Style } from 'exceljs';
import {
  getLicenceFigures,
  type CompanyLicence,
} from '../../licence/licence.service';
import type { ReportContext } from '../report-context';
import { countRows } from '../reports.repository';
import {
  getNumberFormat,
  HEADER_STYLE,
  toCellValue,
  TOTAL_STYLE,
  type CellKind,
  type RawValue,
} from './cell-formats';
import { createRowQuery, getSheetName, type TableSheet } from './table-sheet';

const COLUMN_WIDTHS = [44, 32];

type Line = [
  label: string,
  kind: CellKind,
  value: RawValue,
  style?: Partial<Style>,
];

interface Section {
  heading: string;
  lines: Line[];
}

function describeLicence(
  { texts }: ReportContext,
  { company, activeHa, changeHa }: CompanyLicence,
): Section {
  const invoiceLines: Line[] =
    changeHa === null
      ? [[texts.summary.invoiceDate, 'text', texts.summary.noInvoice]]
      : [
          [texts.summary.invoiceDate, 'date', company.lastInvoiceDate],
          [texts.summary.invoicedArea, 'decimal', company.lastInvoiceActiveHa],
          [texts.summary.change, 'decimal', changeHa],
        ];
  return {
    heading: texts.summary.licence,
    lines: [[texts.column.activeArea, 'decimal', activeHa], ...invoiceLines],
  };
}

function describeRegions(
  { texts, scope }: ReportContext,
  licence: CompanyLicence,
): Section {
  const regions = scope.regions.flatMap(({ id }) =>
    licence.regions.filter(({ regionId }) => regionId === id),
  );
  return {
    heading: texts.summary.regions,
    lines: [
      ...regions.map<Line>(({ name, activeHa }) => [name, 'decimal', activeHa]),
      [
        texts.total,
        'decimal',
        sumDecimals(regions.map(({ activeHa }) => activeHa)),
        TOTAL_STYLE,
      ],
    ],
  };
}

async function listSections(
  context: ReportContext,
  sheets: TableSheet[],
): Promise<Section[]> {
  const { executor, companyId, scope, texts } = context;
  const licence = await getLicenceFigures(executor, companyId);
  const contentLines: Line[] = [];
  for (const { source } of sheets) {
    const rowCount = await countRows(executor, createRowQuery(context, source));
    contentLines.push([getSheetName(context, source), 'integer', rowCount]);
  }
  return [
    {
      heading: `${texts.title}: ${scope.name}`,
      lines: [
        [texts.summary.company, 'text', licence.company.name],
        [texts.summary.createdAt, 'dateTime', new Date().toISOString()],
      ],
    },
    describeLicence(context, licence),
    describeRegions(context, licence),
    { heading: texts.summary.contents, lines: contentLines },
  ];
}

export async function writeSummarySheet(
  workbook: stream.xlsx.WorkbookWriter,
  context: ReportContext,
  sheets: TableSheet[],
): Promise<void> {
  const { texts } = context;
  const worksheet = workbook.addWorksheet(texts.sheet.summary, {
    views: [{ showGridLines: false }],
  });
  worksheet.columns = COLUMN_WIDTHS.map((width) => ({ width }));

  function addLine([label, kind, value, style]: Line): void {
    const row = worksheet.addRow([
      toCellValue('text', label),
      toCellValue(kind, value),
    ]);
    row.getCell(1).style = { ...style, numFmt: getNumberFormat('text', texts) };
    row.getCell(2).style = {
      ...style,
      numFmt: getNumberFormat(kind, texts),
      alignment: { horizontal: 'right' },
    };
  }

  for (const { heading, lines } of await listSections(context, sheets)) {
    addLine([heading, 'text', null, HEADER_STYLE]);
    lines.forEach(addLine);
    worksheet.addRow([]);
  }
  worksheet.addRow([texts.summary.note]);
  worksheet.commit();
}
