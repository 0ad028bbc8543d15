import {
  getLandUseHa,
  getLandUsePercentage,
  type LandUse,
  type Owner,
} from '@standbook/domain';
import type { ReportContext } from '../report-context';
import type { StoredRow } from '../reports.repository';
import {
  addTotal,
  createColumnFactory,
  createRegionColumn,
  defineTableSheet,
  type Column,
  type TableSheet,
} from './table-sheet';

type ParcelRow = StoredRow<LandUse | Owner>;

function listParcelColumns(context: ReportContext): Column<ParcelRow>[] {
  const createColumn = createColumnFactory<ParcelRow>(context);
  return [
    createColumn('parcel', 'text', ({ ownerObject }) => ownerObject?.name),
    createRegionColumn(context),
    ...(['district', 'section', 'number'] as const).map((key) =>
      createColumn(key, 'text', ({ ownerObject }) =>
        ownerObject?.type === 'parcel' ? ownerObject.attrs[key] : null,
      ),
    ),
  ];
}

export function createLandUseSheet(context: ReportContext): TableSheet {
  const createColumn = createColumnFactory<StoredRow<LandUse>>(context);
  return defineTableSheet<LandUse>(context, {
    name: context.texts.sheet.landUse,
    source: { entity: 'landUse', subject: 'parcel', sortField: 'useType' },
    columns: [
      ...listParcelColumns(context),
      createColumn(
        'landUse',
        'text',
        ({ document }) => context.terms.landUseType[document.useType],
      ),
      createColumn(
        'share',
        'decimal',
        ({ document, ownerObject }) =>
          ownerObject && getLandUsePercentage(document, ownerObject),
      ),
      addTotal(
        createColumn(
          'area',
          'decimal',
          ({ document, ownerObject }) =>
            ownerObject && getLandUseHa(document, ownerObject),
        ),
      ),
    ],
  });
}

export function createOwnerSheet(context: ReportContext): TableSheet {
  const createColumn = createColumnFactory<StoredRow<Owner>>(context);
  return defineTableSheet<Owner>(context, {
    name: context.texts.sheet.owner,
    source: { entity: 'owner', subject: 'parcel', sortField: 'name' },
    columns: [
      ...listParcelColumns(context),
      createColumn('owner', 'text', ({ document }) => document.name),
      createColumn('share', 'decimal', ({ document }) => document.share),
    ],
  });
}
