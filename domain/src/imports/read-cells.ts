import { z } from 'zod';
import type { SpeciesShare } from '../attributes';
import { ATTRIBUTE_SCHEMAS } from '../documents';
import { LIMITS } from '../limits';
import type { ObjectType } from '../vocabulary';
import type { ColumnTarget } from './import-mapping';
import { doesTargetApply, findTargetDefinition } from './import-targets';
import { parseLandUses, type LandUseEntry } from './official-land-uses';
import {
  parseAttribute,
  parseBoolean,
  parseNumber,
  type Cell,
} from './parse-values';

export interface CellValues {
  attrs: Record<string, unknown>;
  extraDetails: Map<string, string>;
  activeForest?: boolean;
  archived?: boolean;
  landUses: LandUseEntry[];
  unreadValueCount: number;
}

interface ReadContext {
  type: ObjectType;
  cells: Cell[];
  referenceYear: number;
  values: CellValues;
}

/** `lossy` means that the value was used, but says more than our term does. */
type CellOutcome = 'used' | 'lossy' | 'unread';

const extraDetailsSchema = z.record(z.string(), z.string());

export function findCell(
  cells: Cell[],
  target: ColumnTarget,
): Cell | undefined {
  return cells.find((cell) => cell.target === target);
}

function setAttribute(
  { type, values }: ReadContext,
  key: string,
  value: unknown,
): CellOutcome {
  const schemas: Record<string, z.ZodType> = ATTRIBUTE_SCHEMAS[type].shape;
  const result = schemas[key]?.safeParse(value);
  if (!result?.success) return 'unread';
  values.attrs[key] = result.data;
  return 'used';
}

function readAttribute(cell: Cell, context: ReadContext): CellOutcome {
  const definition = findTargetDefinition(context.type, cell.target);
  const value = definition ? parseAttribute(definition, cell) : null;
  const outcome = setAttribute(context, cell.target, value);
  const isGeneralised =
    JSON.stringify(value).includes('"other') && !cell.text.includes('other');
  return outcome === 'used' && isGeneralised ? 'lossy' : outcome;
}

function readAge(cell: Cell, context: ReadContext): CellOutcome {
  const age = parseNumber(cell);
  const yearCell = findCell(context.cells, 'referenceYear');
  const year = (yearCell && parseNumber(yearCell)) ?? context.referenceYear;
  if (age === null || age < 0) return 'unread';
  if (context.values.attrs.establishmentYear !== undefined) return 'lossy';
  return setAttribute(context, 'establishmentYear', year - Math.round(age));
}

function readSpeciesShare(
  share: number | null,
  context: ReadContext,
): CellOutcome {
  const rows = context.values.attrs.speciesShares as SpeciesShare[] | undefined;
  return rows?.length === 1 && share !== null
    ? setAttribute(context, 'speciesShares', [{ ...rows[0], share }])
    : 'unread';
}

function readParcelFraction(context: ReadContext): CellOutcome {
  const { cells } = context;
  if (findCell(cells, 'number')) return 'lossy';
  const numerator = findCell(cells, 'numerator')?.text;
  const denominator = findCell(cells, 'denominator')?.text ?? '0';
  if (!numerator) return 'unread';
  const number = /^0+$/.test(denominator)
    ? numerator
    : `${numerator}/${denominator}`;
  return setAttribute(context, 'number', number);
}

function readLandUses(cell: Cell, { values }: ReadContext): CellOutcome {
  const entries = parseLandUses(cell.text);
  if (!entries) return 'unread';
  values.landUses = entries;
  return entries[0]?.unit === 'm2' ? 'lossy' : 'used';
}

function readExtraDetails(cell: Cell, { values }: ReadContext): CellOutcome {
  try {
    const details = extraDetailsSchema.parse(JSON.parse(cell.text));
    for (const [key, text] of Object.entries(details)) {
      values.extraDetails.set(key, text);
    }
    return 'used';
  } catch {
    // A Shapefile can truncate the JSON; what remains is kept as it is.
    return 'unread';
  }
}

function readCell(cell: Cell, context: ReadContext): CellOutcome {
  const { target, text } = cell;
  if (!doesTargetApply(context.type, target)) return 'lossy';
  switch (target) {
    case 'ignore':
      return 'used';
    case 'extraDetail':
    case 'referenceYear':
      return 'lossy';
    case 'name':
      return text.length > LIMITS.nameLength ? 'lossy' : 'used';
    case 'age':
      return readAge(cell, context);
    case 'speciesPercent':
      return readSpeciesShare(parseNumber(cell), context);
    case 'speciesTenths':
      return readSpeciesShare((parseNumber(cell) ?? 0) * 10, context);
    case 'numerator':
    case 'denominator':
      return readParcelFraction(context);
    case 'landUses':
      return readLandUses(cell, context);
    case 'activeForest':
    case 'archived':
      context.values[target] = parseBoolean(cell) ?? undefined;
      return context.values[target] === undefined ? 'unread' : 'used';
    case 'extraDetailsJson':
      return readExtraDetails(cell, context);
    default:
      return readAttribute(cell, context);
  }
}

/** A value that no attribute holds in full becomes an extra detail, so none is lost. */
export function readCells(
  type: ObjectType,
  cells: Cell[],
  referenceYear: number,
): CellValues {
  const values: CellValues = {
    attrs: {},
    extraDetails: new Map(),
    landUses: [],
    unreadValueCount: 0,
  };
  // Special targets such as a share or an age build on the attributes.
  const isAttribute = ({ target }: Cell): boolean =>
    findTargetDefinition(type, target) !== undefined;
  const orderedCells = [
    ...cells.filter(isAttribute),
    ...cells.filter((cell) => !isAttribute(cell)),
  ];
  for (const cell of orderedCells) {
    const outcome = readCell(cell, { type, cells, referenceYear, values });
    if (outcome !== 'used') values.extraDetails.set(cell.column, cell.text);
    if (outcome === 'unread') values.unreadValueCount += 1;
  }
  return values;
}
