import { GEOMETRY_KINDS_BY_TYPE } from '../objects';
import type { Language, ObjectType } from '../vocabulary';
import {
  COLUMN_ALIASES,
  ID_COLUMN_ALIASES,
  TYPE_COLUMN_ALIASES,
} from './column-aliases';
import {
  ATTRIBUTE_COLUMNS,
  OBJECT_COLUMNS,
  type AttributeKey,
} from './exchange-columns';
import type {
  ColumnMapping,
  ColumnTarget,
  ImportMapping,
} from './import-mapping';
import type { SourceColumn, SourceLayer } from './import-source';
import {
  doesTargetApply,
  findTargetDefinition,
  listGeometryKinds,
  listMappedTypes,
} from './import-targets';
import { createCodeKey, recogniseTerm } from './recognise-term';

/** Shorter ids are row numbers, which unrelated files share. */
const MIN_ID_LENGTH = 8;

const TARGETS_BY_OBJECT_COLUMN = new Map<string, ColumnTarget>([
  [OBJECT_COLUMNS.id, 'ignore'],
  [OBJECT_COLUMNS.type, 'ignore'],
  [OBJECT_COLUMNS.areaHa, 'ignore'],
  [OBJECT_COLUMNS.activeForest, 'activeForest'],
  [OBJECT_COLUMNS.archived, 'archived'],
  [OBJECT_COLUMNS.extraDetails, 'extraDetailsJson'],
]);

/** `headings` is separated by spaces, best first. */
function listMatchingColumns(
  columns: SourceColumn[],
  headings: string,
): SourceColumn[] {
  return headings
    .split(' ')
    .filter(Boolean)
    .flatMap((heading) =>
      columns.filter(
        ({ name, values }) =>
          values.length > 0 && createCodeKey(name) === heading,
      ),
    );
}

function listHeadings(target: ColumnTarget, types: ObjectType[]): string {
  const labels = types.flatMap((type) => {
    const definition = findTargetDefinition(type, target);
    return definition ? [target, ...Object.values(definition.label)] : [];
  });
  const ownHeadings =
    labels.length > 0 ? [ATTRIBUTE_COLUMNS[target as AttributeKey]] : [];
  return [...ownHeadings, ...labels]
    .map(createCodeKey)
    .concat(COLUMN_ALIASES[target] ?? [])
    .join(' ');
}

function suggestColumns(
  { columns }: SourceLayer,
  types: ObjectType[],
): ColumnMapping[] {
  const targetsByColumn = new Map(TARGETS_BY_OBJECT_COLUMN);
  const assignColumn = (target: ColumnTarget, headings: string): void => {
    const column = listMatchingColumns(columns, headings).find(
      ({ name }) => !targetsByColumn.has(name),
    );
    const isTaken = [...targetsByColumn.values()].includes(target);
    if (column && !isTaken) targetsByColumn.set(column.name, target);
  };
  const targets = (
    Object.keys({ ...COLUMN_ALIASES, ...ATTRIBUTE_COLUMNS }) as ColumnTarget[]
  ).filter((target) => types.some((type) => doesTargetApply(type, target)));
  // A target's best heading goes first, so that no other target takes it as an alias.
  for (const target of targets) {
    assignColumn(target, listHeadings(target, types).split(' ')[0] ?? '');
  }
  for (const target of targets) {
    assignColumn(target, listHeadings(target, types));
  }
  const nameColumn = columns.find(({ name }) => /(^nam|name$)/i.test(name));
  if (nameColumn?.isUnique)
    assignColumn('name', createCodeKey(nameColumn.name));

  return columns.map(({ name }) => ({
    column: name,
    target: targetsByColumn.get(name) ?? 'extraDetail',
    codes: [],
  }));
}

function suggestTypesByGeometry({
  columns,
}: SourceLayer): ImportMapping['typesByGeometry'] {
  const hasColumn = (type: ObjectType, target: ColumnTarget): boolean =>
    listMatchingColumns(columns, listHeadings(target, [type])).length > 0;
  const isCadastre =
    hasColumn('parcel', 'district') &&
    (hasColumn('parcel', 'number') || hasColumn('parcel', 'numerator'));
  return {
    point: hasColumn('habitatTree', 'species') ? 'habitatTree' : 'marker',
    line: 'forestTrack',
    area: isCadastre ? 'parcel' : 'stand',
  };
}

function recogniseType(value: string): ObjectType | null {
  return recogniseTerm('objectType', value) as ObjectType | null;
}

/** Beside values that name a type, an unknown value of an area is no stand. */
export function suggestTypesByValue(
  layer: SourceLayer,
  columnName: string | null,
  mapping: Pick<ImportMapping, 'typesByGeometry' | 'closesLines'>,
): ImportMapping['typesByValue'] {
  const values =
    layer.columns.find(({ name }) => name === columnName)?.values ?? [];
  const kinds = listGeometryKinds(layer, mapping.closesLines);
  const findFittingType = (value: string): ObjectType | null => {
    const type = recogniseType(value);
    const allowedKinds = type ? GEOMETRY_KINDS_BY_TYPE[type] : [];
    const isFitting = allowedKinds.some((kind) => kinds.includes(kind));
    return isFitting || columnName === OBJECT_COLUMNS.type ? type : null;
  };
  const [mainKind = 'point'] = kinds;
  const hasStands = values.some(
    ({ value }) => findFittingType(value) === 'stand',
  );
  const fallbackType = hasStands
    ? 'otherArea'
    : mapping.typesByGeometry[mainKind];
  return values.map(({ value }) => ({
    value,
    type: findFittingType(value) ?? fallbackType,
  }));
}

function suggestTypeColumn({ columns }: SourceLayer): string | null {
  const column = listMatchingColumns(columns, TYPE_COLUMN_ALIASES).find(
    ({ values, hasMoreValues }) =>
      !hasMoreValues && values.some(({ value }) => recogniseType(value)),
  );
  return column?.name ?? null;
}

function suggestIdColumn({ columns }: SourceLayer): string | null {
  const column = listMatchingColumns(columns, ID_COLUMN_ALIASES).find(
    ({ isUnique, values }) =>
      isUnique &&
      values.every(
        // GeoServer numbers features as `layer.1`.
        ({ value }) => value.length >= MIN_ID_LENGTH && !/\.\d+$/.test(value),
      ),
  );
  return column?.name ?? null;
}

export function suggestMapping(
  layer: SourceLayer,
  { language, currentYear }: { language: Language; currentYear: number },
): ImportMapping {
  const typeColumn = suggestTypeColumn(layer);
  const { closedLineCount, geometryCounts } = layer;
  const geometryRules = {
    typesByGeometry: suggestTypesByGeometry(layer),
    closesLines:
      closedLineCount > 0 &&
      (closedLineCount === geometryCounts.line ||
        typeColumn === OBJECT_COLUMNS.type),
  };
  const typeRules = {
    ...geometryRules,
    typeColumn,
    typesByValue: suggestTypesByValue(layer, typeColumn, geometryRules),
  };
  return {
    ...typeRules,
    columns: suggestColumns(layer, listMappedTypes(layer, typeRules)),
    referenceYear: currentYear,
    idColumn: suggestIdColumn(layer),
    onMatch: 'update',
    language,
  };
}

/** After a change of type: suggests targets for the columns that have none that applies. */
export function refreshColumns(
  layer: SourceLayer,
  mapping: ImportMapping,
): ImportMapping {
  const types = listMappedTypes(layer, mapping);
  const keptColumns = mapping.columns.filter(
    ({ target }) =>
      target !== 'extraDetail' &&
      types.some((type) => doesTargetApply(type, target)),
  );
  const columns = suggestColumns(layer, types).map((suggestion) => {
    const isTaken = keptColumns.some(
      ({ target }) => target === suggestion.target,
    );
    return (
      keptColumns.find(({ column }) => column === suggestion.column) ??
      (isTaken ? { ...suggestion, target: 'extraDetail' as const } : suggestion)
    );
  });
  return { ...mapping, columns };
}

/** Reuses the mapping of an earlier file with the same columns, and suggests types for new values. */
export function adaptMapping(
  layer: SourceLayer,
  remembered: ImportMapping,
): ImportMapping {
  const typesByValue = suggestTypesByValue(
    layer,
    remembered.typeColumn,
    remembered,
  ).map(
    (rule) =>
      remembered.typesByValue.find(({ value }) => value === rule.value) ?? rule,
  );
  return { ...remembered, typesByValue };
}
