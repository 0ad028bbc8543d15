import {
  ACTIVE_AREA_TYPES,
  formatAttributeValue,
  GEOMETRY_KINDS_BY_TYPE,
  getActiveForestHa,
  getAttributeValue,
  getBoundsCenter,
  isActiveObject,
  listAttributeDefinitions,
  type AttributeDefinition,
  type ListedObject,
  type ObjectType,
} from '@standbook/domain';
import type { StoredRow } from '../reports.repository';
import type { CellKind } from './cell-formats';
import {
  createColumn,
  createTotalledColumn,
  REGION_COLUMN,
  type Column,
} from './columns';
import { defineTableSheet, type TableSheet } from './table-sheet';

type ObjectRow = StoredRow<ListedObject>;

const CELL_KINDS: Record<AttributeDefinition['kind'], CellKind> = {
  text: 'text',
  longText: 'longText',
  date: 'date',
  boolean: 'text',
  speciesShares: 'longText',
  integer: 'integer',
  year: 'number',
  decimal: 'number',
  choice: 'text',
  multipleChoice: 'longText',
};

/** Quantities whose sum has a meaning, unlike diameters or values per hectare. */
const TOTALLED_ATTRIBUTES = [
  'officialAreaM2',
  'estimatedVolumeM3',
  'volumeM3',
  'treeCount',
];

function createAttributeColumn(
  definition: AttributeDefinition,
): Column<ObjectRow> {
  const unit = definition.kind === 'decimal' && definition.unit;
  return {
    getHeader: ({ format }) =>
      definition.label[format.language] + (unit ? ` (${unit})` : ''),
    kind: CELL_KINDS[definition.kind],
    hasTotal: TOTALLED_ATTRIBUTES.includes(definition.key),
    getValue: ({ document }, { format }) => {
      const value = getAttributeValue(document, definition);
      if (value === undefined || typeof value === 'number') return value;
      return definition.kind === 'date'
        ? (value as string)
        : formatAttributeValue(definition, value, {
            language: format.language,
            formatNumber: format.number,
            formatDate: format.date,
          });
    },
  };
}

function listMeasurementColumns(type: ObjectType): Column<ObjectRow>[] {
  const kinds = GEOMETRY_KINDS_BY_TYPE[type];
  if (kinds.includes('line')) {
    return [
      createTotalledColumn(
        'length',
        'integer',
        ({ document }) => document.perimeterM,
      ),
    ];
  }
  if (!kinds.includes('area')) {
    return [];
  }
  const activeAreaColumn = createTotalledColumn<ObjectRow>(
    'activeArea',
    'decimal',
    ({ document }) => getActiveForestHa(document),
  );
  return [
    createTotalledColumn('area', 'decimal', ({ document }) => document.areaHa),
    ...(ACTIVE_AREA_TYPES.some((activeType) => activeType === type)
      ? [activeAreaColumn]
      : []),
    createColumn('perimeter', 'integer', ({ document }) => document.perimeterM),
  ];
}

export function createObjectSheet(type: ObjectType): TableSheet {
  return defineTableSheet<ListedObject>({
    source: { entity: 'geoObject', subject: type, sortField: 'sortKey' },
    columns: [
      createColumn('name', 'text', ({ document }) => document.name),
      REGION_COLUMN,
      createColumn('status', 'text', ({ document }, { texts }) =>
        document.archived ? texts.archived : texts.active,
      ),
      ...listMeasurementColumns(type),
      ...listAttributeDefinitions(type).map(createAttributeColumn),
      createColumn('extraDetails', 'longText', ({ document }) =>
        Object.entries(document.attrs.extraDetails ?? {})
          .map(([label, value]) => `${label}: ${value}`)
          .join('; '),
      ),
      createColumn('parent', 'text', ({ ownerObject }) =>
        ownerObject && isActiveObject(ownerObject) ? ownerObject.name : null,
      ),
      createColumn(
        'latitude',
        'degrees',
        ({ document }) => getBoundsCenter(document.bounds)[1],
      ),
      createColumn(
        'longitude',
        'degrees',
        ({ document }) => getBoundsCenter(document.bounds)[0],
      ),
      createColumn(
        'updatedAt',
        'dateTime',
        ({ document }) => document.updatedAt,
      ),
    ],
  });
}
