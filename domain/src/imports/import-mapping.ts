import { z } from 'zod';
import { LANGUAGES, OBJECT_TYPES } from '../vocabulary';
import { ATTRIBUTE_COLUMNS, type AttributeKey } from './exchange-columns';

/** What a column can become, apart from an attribute. */
export const SPECIAL_TARGETS = [
  'extraDetail',
  'ignore',
  'name',
  'age',
  'referenceYear',
  'speciesPercent',
  'speciesTenths',
  'numerator',
  'denominator',
  'landUses',
  'activeForest',
  'archived',
  'extraDetailsJson',
] as const;
export type SpecialTarget = (typeof SPECIAL_TARGETS)[number];
export type ColumnTarget = SpecialTarget | AttributeKey;

const ATTRIBUTE_KEYS = Object.keys(ATTRIBUTE_COLUMNS) as AttributeKey[];

/** All other targets take one column each. */
export function isRepeatableTarget(target: ColumnTarget): boolean {
  return target === 'extraDetail' || target === 'ignore';
}

/** Null leaves the features out. */
const optionalTypeSchema = z.enum(OBJECT_TYPES).nullable();

const columnMappingSchema = z.object({
  column: z.string(),
  target: z.enum([...SPECIAL_TARGETS, ...ATTRIBUTE_KEYS]),
  /** Overrides `recogniseTerm`. A null term keeps the value as an extra detail. */
  codes: z.array(z.object({ value: z.string(), term: z.string().nullable() })),
});
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const importMappingSchema = z.object({
  typesByGeometry: z.object({
    point: optionalTypeSchema,
    line: optionalTypeSchema,
    area: optionalTypeSchema,
  }),
  typeColumn: z.string().nullable(),
  /** A value that is not listed gets the type of its geometry. */
  typesByValue: z.array(
    z.object({ value: z.string(), type: optionalTypeSchema }),
  ),
  closesLines: z.boolean(),
  /** A column that is not listed becomes an extra detail. */
  columns: z.array(columnMappingSchema).refine((columns) => {
    const targets = columns
      .map(({ target }) => target)
      .filter((target) => !isRepeatableTarget(target));
    return new Set(targets).size === targets.length;
  }, 'columns must have distinct targets'),
  /** The year from which ages count, unless a column states it. */
  referenceYear: z.int().min(1900).max(2200),
  idColumn: z.string().nullable(),
  onMatch: z.enum(['update', 'skip']),
  /** The language of generated names. */
  language: z.enum(LANGUAGES),
});
export type ImportMapping = z.infer<typeof importMappingSchema>;
