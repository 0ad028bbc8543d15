import {
  calculateEstimatedTotals,
  calculatePriceValue,
  getContractTitle,
  type ActualCost,
  type Contract,
  type PriceListItem,
} from '@standbook/domain';
import type { ReportContext } from '../report-context';
import type { StoredRow } from '../reports.repository';
import {
  addTotal,
  createColumnFactory,
  createRegionColumn,
  defineTableSheet,
  type TableSheet,
} from './table-sheet';

type UsageContract = Extract<Contract, { kind: 'usage' }>;

function getUsageContract({
  document,
}: StoredRow<Contract>): UsageContract | null {
  return document.kind === 'usage' ? document : null;
}

/** Has no totals: drafts, void contracts and rents of different intervals do not add up. */
export function createContractSheet(context: ReportContext): TableSheet {
  const { terms, format } = context;
  const createColumn = createColumnFactory<StoredRow<Contract>>(context);
  return defineTableSheet<Contract>(context, {
    name: context.texts.sheet.contract,
    source: { entity: 'contract', subject: 'contract', sortField: 'createdAt' },
    columns: [
      createColumn('subject', 'text', ({ document }) => document.subject.name),
      createRegionColumn(context),
      createColumn('type', 'text', ({ document }) =>
        getContractTitle(document, format.language),
      ),
      createColumn(
        'status',
        'text',
        ({ document }) => terms.contractStatus[document.status],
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
      createColumn(
        'area',
        'decimal',
        ({ document }) => document.subject.areaHa,
      ),
      createColumn('netValue', 'money', ({ document }) =>
        document.kind === 'stumpage'
          ? calculateEstimatedTotals(document.prices, null)?.net
          : null,
      ),
      createColumn('rent', 'money', (row) => getUsageContract(row)?.rent),
      createColumn('rentInterval', 'text', ({ document }) =>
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
}

export function createPriceSheet(context: ReportContext): TableSheet {
  const createColumn = createColumnFactory<StoredRow<PriceListItem>>(context);
  return defineTableSheet<PriceListItem>(context, {
    name: context.texts.sheet.priceListItem,
    source: {
      entity: 'priceListItem',
      subject: 'contract',
      sortField: 'assortment',
    },
    columns: [
      createColumn(
        'fellingSite',
        'text',
        ({ ownerObject }) => ownerObject?.name,
      ),
      createRegionColumn(context),
      createColumn('assortment', 'text', ({ document }) => document.assortment),
      createColumn('price', 'money', ({ document }) => document.pricePerM3),
      addTotal(
        createColumn(
          'estimatedVolume',
          'decimal',
          ({ document }) => document.estimatedVolumeM3,
        ),
      ),
      addTotal(
        createColumn('netValue', 'money', ({ document }) =>
          calculatePriceValue(document),
        ),
      ),
    ],
  });
}

export function createCostSheet(context: ReportContext): TableSheet {
  const createColumn = createColumnFactory<StoredRow<ActualCost>>(context);
  return defineTableSheet<ActualCost>(context, {
    name: context.texts.sheet.actualCost,
    source: { entity: 'actualCost', subject: 'contract', sortField: 'date' },
    columns: [
      createColumn(
        'fellingSite',
        'text',
        ({ ownerObject }) => ownerObject?.name,
      ),
      createRegionColumn(context),
      createColumn('date', 'date', ({ document }) => document.date),
      addTotal(
        createColumn('volume', 'decimal', ({ document }) => document.volumeM3),
      ),
      addTotal(
        createColumn('amount', 'money', ({ document }) => document.amount),
      ),
      createColumn('notes', 'longText', ({ document }) => document.note),
    ],
  });
}
