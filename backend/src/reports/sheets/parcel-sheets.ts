import {
  getLandUseHa,
  getLandUsePercentage,
  type LandUse,
  type Owner,
} from '@standbook/domain';
import type { StoredRow } from '../reports.repository';
import {
  createColumn,
  createTotalledColumn,
  listOwnerColumns,
  type Column,
} from './columns';
import { defineTableSheet } from './table-sheet';

const PARCEL_COLUMNS: Column<StoredRow<LandUse | Owner>>[] = [
  ...listOwnerColumns('parcel'),
  ...(['district', 'section', 'number'] as const).map((key) =>
    createColumn<StoredRow<unknown>>(key, 'text', ({ ownerObject }) =>
      ownerObject?.type === 'parcel' ? ownerObject.attrs[key] : null,
    ),
  ),
];

export const LAND_USE_SHEET = defineTableSheet<LandUse>({
  source: { entity: 'landUse', subject: 'parcel', sortField: 'useType' },
  columns: [
    ...PARCEL_COLUMNS,
    createColumn(
      'landUse',
      'text',
      ({ document }, { terms }) => terms.landUseType[document.useType],
    ),
    createColumn(
      'share',
      'decimal',
      ({ document, ownerObject }) =>
        ownerObject && getLandUsePercentage(document, ownerObject),
    ),
    createTotalledColumn(
      'area',
      'decimal',
      ({ document, ownerObject }) =>
        ownerObject && getLandUseHa(document, ownerObject),
    ),
  ],
});

export const OWNER_SHEET = defineTableSheet<Owner>({
  source: { entity: 'owner', subject: 'parcel', sortField: 'name' },
  columns: [
    ...PARCEL_COLUMNS,
    createColumn('owner', 'text', ({ document }) => document.name),
    createColumn('share', 'decimal', ({ document }) => document.share),
  ],
});
