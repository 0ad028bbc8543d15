import {
  findTargetDefinition,
  getVocabulary,
  isRepeatableTarget,
  resolveTerm,
  type ColumnMapping,
  type ColumnTarget,
  type ImportMapping,
  type ObjectType,
  type SourceColumn,
  type VocabularyName,
} from '@standbook/domain';

export function getColumnMapping(
  mapping: ImportMapping,
  column: string,
): ColumnMapping {
  return (
    mapping.columns.find((entry) => entry.column === column) ?? {
      column,
      target: 'extraDetail',
      codes: [],
    }
  );
}

function replaceColumn(
  mapping: ImportMapping,
  entry: ColumnMapping,
): ImportMapping {
  const others = mapping.columns.filter(
    ({ column }) => column !== entry.column,
  );
  return { ...mapping, columns: [...others, entry] };
}

/** The column that had `target` before becomes an extra detail. */
export function assignTarget(
  mapping: ImportMapping,
  column: string,
  target: ColumnTarget,
): ImportMapping {
  const columns = mapping.columns.filter(
    (entry) => entry.target !== target || isRepeatableTarget(target),
  );
  return replaceColumn({ ...mapping, columns }, { column, target, codes: [] });
}

export function assignCode(
  mapping: ImportMapping,
  column: string,
  value: string,
  term: string | null,
): ImportMapping {
  const entry = getColumnMapping(mapping, column);
  const codes = entry.codes.filter((code) => code.value !== value);
  return replaceColumn(mapping, {
    ...entry,
    codes: [...codes, { value, term }],
  });
}

export interface Code {
  value: string;
  count: number;
  term: string | null;
}

export interface CodeList {
  vocabularies: VocabularyName[];
  codes: Code[];
}

/** Returns null unless the column's target takes its values from a list of terms. */
export function listCodes(
  column: SourceColumn,
  mapping: ImportMapping,
  types: ObjectType[],
): CodeList | null {
  const { target, codes } = getColumnMapping(mapping, column.name);
  const getTypeVocabulary = (type: ObjectType | null): VocabularyName[] => {
    const definition = type && findTargetDefinition(type, target);
    const vocabulary = definition && getVocabulary(definition);
    return vocabulary ? [vocabulary] : [];
  };
  const vocabularies = [...new Set(types.flatMap(getTypeVocabulary))];
  if (vocabularies.length === 0) return null;

  const counts = new Map<string, number>();
  for (const { value, count } of column.values) {
    const typeRule = mapping.typesByValue.find(
      (rule) => column.name === mapping.typeColumn && rule.value === value,
    );
    // A value that makes the feature a stand says nothing about the kind of an other area.
    if (typeRule && getTypeVocabulary(typeRule.type).length === 0) continue;
    for (const item of value.split('|')) {
      const [code = ''] = item.trim().split(':');
      counts.set(code, (counts.get(code) ?? 0) + count);
    }
  }
  return {
    vocabularies,
    codes: [...counts]
      .sort(([, first], [, second]) => second - first)
      .map(([value, count]) => ({
        value,
        count,
        term:
          vocabularies
            .map((vocabulary) => resolveTerm(vocabulary, value, codes))
            .find((term) => term !== null) ?? null,
      })),
  };
}

export function describeValues({ values }: SourceColumn): string {
  return values
    .slice(0, 3)
    .map(({ value }) => value.replace(/\s+/g, ' '))
    .join(', ');
}
