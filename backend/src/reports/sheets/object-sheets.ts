import {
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
import type { ReportContext } from '../report-context';
import type { StoredRow } from '../reports.repository';
import type { CellKind } from './cell-formats';
import {
  addTotal,
  createColumnFactory,
  createRegionColumn,
  defineTableSheet,
  type Column,
  type TableSheet,
} from './table-sheet';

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
  { format }: ReportContext,
  definition: AttributeDefinition,
): Column<ObjectRow> {
  const label = definition.label[format.language];
  const unit = definition.kind === 'decimal' && definition.unit;
  const formatter = {
    language: format.language,
    formatNumber: format.number,
    formatDate: format.date,
  };
  return {
    header: unit ? `${label} (${unit})` : label,
    kind: CELL_KINDS[definition.kind],
    hasTotal: TOTALLED_ATTRIBUTES.includes(definition.key),
    getValue: ({ document }) => {
      const value = getAttributeValue(document, definition);
      if (value === undefined || typeof value === 'number') return value;
      return definition.kind === 'date'
        ? (value as string)
        : formatAttributeValue(definition, value, formatter);
    },
  };
}

function listMeasurementColumns(
  context: ReportContext,
  type: ObjectType,
): Column<ObjectRow>[] {
  const createColumn = createColumnFactory<ObjectRow>(context);
  const kinds = GEOMETRY_KINDS_BY_TYPE[type];
  if (kinds.includes('line')) {
    return [
      addTotal(
        createColumn(
          'length',
          'integer',
          ({ document }) => document.perimeterM,
        ),
      ),
    ];
  }
  if (!kinds.includes('area')) {
    return [];
  }
  const activeAreaColumn = createColumn(
    'activeArea',
    'decimal',
    ({ document }) => getActiveForestHa(document),
  );
  return [
    addTotal(
      createColumn('area', 'decimal', ({ document }) => document.areaHa),
    ),
    ...(type === 'stand' || type === 'otherArea'
      ? [addTotal(activeAreaColumn)]
      : []),
    createColumn('perimeter', 'integer', ({ document }) => document.perimeterM),
  ];
}

export function createObjectSheet(
  context: ReportContext,
  type: ObjectType,
): TableSheet {
  const { texts } = context;
  const createColumn = createColumnFactory<ObjectRow>(context);
  return defineTableSheet<ListedObject>(context, {
    name: texts.sheet[type],
    source: { entity: 'geoObject', subject: type, sortField: 'sortKey' },
    columns: [
      createColumn('name', 'text', ({ document }) => document.name),
      createRegionColumn(context),
      createColumn('status', 'text', ({ document }) =>
        document.archived ? texts.archived : texts.active,
      ),
      ...listMeasurementColumns(context, type),
      ...listAttributeDefinitions(type).map((definition) =>
        createAttributeColumn(context, definition),
      ),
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
