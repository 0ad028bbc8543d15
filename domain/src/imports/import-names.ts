import { LIMITS } from '../limits';
import type { ObjectType } from '../vocabulary';
import type { Cell } from './parse-values';
import { findCell } from './read-cells';

/** The Polish forest address ends in compartment, sub-compartment and part. */
const FOREST_ADDRESS = /^\d\d-\d\d-\d-\d\d-(\w+) *-(\S+) *-(\d\d)$/;

function shortenName(text: string): string {
  const name = text.replace(/\s+/g, ' ');
  if (name.length <= LIMITS.nameLength) return name;
  const start = name
    .slice(0, LIMITS.nameLength - 1)
    .replace(/[\ud800-\udbff]$/, '');
  return `${start.trimEnd()}…`;
}

function nameFromStandCode(code: string): string {
  const [, compartment, subCompartment, part] = FOREST_ADDRESS.exec(code) ?? [];
  if (!compartment) return code;
  return [compartment, subCompartment, part === '00' ? '' : part]
    .filter(Boolean)
    .join(' ');
}

function nameFromParcel({
  district,
  section,
  number,
}: Record<string, unknown>): string {
  if (!number) return '';
  const identifier = [section, number].filter(Boolean).join('-');
  return [district, identifier].filter(Boolean).join(' ');
}

/** Returns null if the feature's values say nothing about its name. */
export function findName(
  type: ObjectType,
  cells: Cell[],
  attrs: Record<string, unknown>,
): string | null {
  const name =
    findCell(cells, 'name')?.text ??
    (type === 'parcel'
      ? nameFromParcel(attrs)
      : nameFromStandCode(findCell(cells, 'standCode')?.text ?? ''));
  return name ? shortenName(name) : null;
}
