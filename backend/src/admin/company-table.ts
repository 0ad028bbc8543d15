import type { CompanyLicence } from '../licence/licence.service';

const HEADINGS = [
  'ID',
  'TIER',
  'ACTIVE_HA',
  'INVOICED_HA',
  'CHANGE_HA',
  'LAST_INVOICE',
  'NEXT_RENEWAL',
  'NAME',
];

function toCells({ company, activeHa, changeHa }: CompanyLicence): string[] {
  return [
    company.id,
    company.tier,
    activeHa.toFixed(2),
    company.lastInvoiceActiveHa?.toFixed(2),
    changeHa?.toFixed(2),
    company.lastInvoiceDate,
    company.nextRenewalDate,
    // Users choose the name, and a terminal would interpret control characters.
    company.name.replaceAll(/\p{Cc}/gu, ' '),
  ].map((cell) => cell ?? '-');
}

/** Sorts by name. Only the last column can contain spaces. */
export function formatCompanyTable(licences: CompanyLicence[]): string {
  const rows = [
    HEADINGS,
    ...[...licences]
      .sort((a, b) => a.company.name.localeCompare(b.company.name))
      .map(toCells),
  ];
  const widths = HEADINGS.map((_heading, index) =>
    Math.max(...rows.map((cells) => cells[index]?.length ?? 0)),
  );
  return rows
    .map((cells) =>
      cells
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
