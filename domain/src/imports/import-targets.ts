import {
  listAttributeDefinitions,
  type AttributeDefinition,
  type VocabularyName,
} from '../attributes';
import type { GeometryKind } from '../geometry';
import { hasPermission, type RoleAccess } from '../permissions';
import { OBJECT_TYPES, type ObjectType } from '../vocabulary';
import type {
  ColumnTarget,
  ImportMapping,
  SpecialTarget,
} from './import-mapping';
import type { SourceLayer } from './import-source';

const STAND_TYPES = ['stand', 'subArea'] as const;

const TYPES_BY_SPECIAL_TARGET: Record<SpecialTarget, readonly ObjectType[]> = {
  extraDetail: OBJECT_TYPES,
  ignore: OBJECT_TYPES,
  name: OBJECT_TYPES,
  age: STAND_TYPES,
  referenceYear: STAND_TYPES,
  speciesPercent: STAND_TYPES,
  speciesTenths: STAND_TYPES,
  numerator: ['parcel'],
  denominator: ['parcel'],
  landUses: ['parcel'],
  activeForest: OBJECT_TYPES,
  archived: OBJECT_TYPES,
  extraDetailsJson: OBJECT_TYPES,
};

export function isSpecialTarget(target: string): target is SpecialTarget {
  return Object.hasOwn(TYPES_BY_SPECIAL_TARGET, target);
}

export function findTargetDefinition(
  type: ObjectType,
  target: ColumnTarget,
): AttributeDefinition | undefined {
  return listAttributeDefinitions(type).find(({ key }) => key === target);
}

export function doesTargetApply(
  type: ObjectType,
  target: ColumnTarget,
): boolean {
  return isSpecialTarget(target)
    ? TYPES_BY_SPECIAL_TARGET[target].includes(type)
    : findTargetDefinition(type, target) !== undefined;
}

/** Returns the list of terms from which the attribute takes its values, if any. */
export function getVocabulary(
  definition: AttributeDefinition,
): VocabularyName | null {
  if (definition.kind === 'speciesShares') return 'species';
  return 'vocabulary' in definition ? definition.vocabulary : null;
}

/** Counts closed lines as areas if `closesLines` is set. */
export function listGeometryKinds(
  { geometryCounts, closedLineCount }: SourceLayer,
  closesLines: boolean,
): GeometryKind[] {
  const convertedCount = closesLines ? closedLineCount : 0;
  const counts = {
    area: geometryCounts.area + convertedCount,
    line: geometryCounts.line - convertedCount,
    point: geometryCounts.point,
  };
  return (['area', 'line', 'point'] as const).filter(
    (kind) => counts[kind] > 0,
  );
}

/** Returns the types that features of `layer` can get. */
export function listMappedTypes(
  layer: SourceLayer,
  mapping: Pick<
    ImportMapping,
    'typesByGeometry' | 'typeColumn' | 'typesByValue' | 'closesLines'
  >,
): ObjectType[] {
  const column = layer.columns.find(({ name }) => name === mapping.typeColumn);
  const rules = mapping.typesByValue.flatMap(({ value, type }) => {
    const entry = column?.values.find((other) => other.value === value);
    return entry ? [{ type, count: entry.count }] : [];
  });
  const coveredCount = rules.reduce((sum, { count }) => sum + count, 0);
  const fallbackTypes =
    coveredCount < layer.featureCount
      ? listGeometryKinds(layer, mapping.closesLines).map(
          (kind) => mapping.typesByGeometry[kind],
        )
      : [];
  const types = [...rules.map(({ type }) => type), ...fallbackTypes];
  return OBJECT_TYPES.filter((type) => types.includes(type));
}

/** An import needs create permission on each of its types, and update permission to update matches. */
export function listForbiddenTypes(
  role: RoleAccess,
  layer: SourceLayer,
  mapping: ImportMapping,
): ObjectType[] {
  return listMappedTypes(layer, mapping).filter(
    (type) =>
      !hasPermission(role, type, 'c') ||
      (mapping.onMatch === 'update' && !hasPermission(role, type, 'u')),
  );
}

export function canImport(role: RoleAccess): boolean {
  return OBJECT_TYPES.some((type) => hasPermission(role, type, 'c'));
}
