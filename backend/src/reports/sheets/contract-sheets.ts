import {
  calculateEstimatedTotals,
  calculatePriceValue,
  getContractTitle,
  type ActualCost,
  type Contract,
  type PriceListItem,
} from '@standbook/domain';
import type { StoredRow } from '../reports.repository';
import {
  createColumn,
  createTotalledColumn,
  listOwnerColumns,
  REGION_COLUMN,
} from './columns';
import { defineTableSheet } from './table-sheet';

type UsageContract = Extract<Contract, { kind: 'usage' }>;

function getUsageContract({
  document,
}: StoredRow<Contract>): UsageContract | null {
  return document.kind === 'usage' ? document : null;
}

/** Has no totals: drafts, void contracts and rents of different intervals do not add up. */
export const CONTRACT_SHEET = defineTableSheet<Contract>({
  source: { entity: 'contract', subject: 'contract', sortField: 'createdAt' },
  columns: [
    createColumn('subject', 'text', ({ document }) => document.subject.name),
    REGION_COLUMN,
    createColumn('type', 'text', ({ document }, { format }) =>
      getContractTitle(document, format.language),
    ),
    createColumn(
      'status',
      'text',
      ({ document }, { terms }) => terms.contractStatus[document.status],
    ),
    createColumn(
      'seller',
      'text',
      ({ document }) => document.parties.seller.name,
    ),
    createColumn(
      'buyer',
      'text',
      ({ document }) => document.parties.buyer.name,
    ),
    createColumn('area', 'decimal', ({ document }) => document.subject.areaHa),
    createColumn('netValue', 'money', ({ document }) =>
      document.kind === 'stumpage'
        ? calculateEstimatedTotals(document.prices, null)?.net
        : null,
    ),
    createColumn('rent', 'money', (row) => getUsageContract(row)?.rent),
    createColumn('rentInterval', 'text', ({ document }, { terms }) =>
      document.kind === 'usage'
        ? terms.rentInterval[document.rentInterval]
        : null,
    ),
    createColumn(
      'startDate',
      'date',
      (row) => getUsageContract(row)?.startDate,
    ),
    createColumn('endDate', 'date', (row) => getUsageContract(row)?.endDate),
    createColumn(
      'signedAt',
      'dateTime',
      ({ document }) => document.signature?.signedAt,
    ),
    createColumn(
      'signer',
      'text',
      ({ document }) => document.signature?.signerName,
    ),
  ],
});

export const PRICE_SHEET = defineTableSheet<PriceListItem>({
  source: {
    entity: 'priceListItem',
    subject: 'contract',
    sortField: 'assortment',
  },
  columns: [
    ...listOwnerColumns('fellingSite'),
    createColumn('assortment', 'text', ({ document }) => document.assortment),
    createColumn('price', 'money', ({ document }) => document.pricePerM3),
    createTotalledColumn(
      'estimatedVolume',
      'decimal',
      ({ document }) => document.estimatedVolumeM3,
    ),
    createTotalledColumn('netValue', 'money', ({ document }) =>
      calculatePriceValue(document),
    ),
  ],
});

export const COST_SHEET = defineTableSheet<ActualCost>({
  source: { entity: 'actualCost', subject: 'contract', sortField: 'date' },
  columns: [
    ...listOwnerColumns('fellingSite'),
    createColumn('date', 'date', ({ document }) => document.date),
    createTotalledColumn(
      'volume',
      'decimal',
      ({ document }) => document.volumeM3,
    ),
    createTotalledColumn('amount', 'money', ({ document }) => document.amount),
    createColumn('notes', 'longText', ({ document }) => document.note),
  ],
});
