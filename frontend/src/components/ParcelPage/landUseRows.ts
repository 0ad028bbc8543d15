import {
  convertLandUses,
  LAND_USE_TYPES,
  type LandUse,
  type LandUseUnit,
  type ParcelArea,
} from '@standbook/domain';
import { createFieldUpdate, type DocumentEdit } from '../../sync';

/** `amount` is null while the field is blank, and NaN while it is not a number. */
export type LandUseRow = Pick<LandUse, 'id' | 'useType' | 'unit'> & {
  amount: number | null;
};

export function hasAmount(
  row: LandUseRow,
): row is LandUseRow & { amount: number } {
  return row.amount !== null && row.amount > 0;
}

function findRow<Row extends LandUseRow>(
  rows: readonly Row[],
  id: string,
): Row | undefined {
  return rows.find((row) => row.id === id);
}

function isRowEqual(row: LandUseRow, other: LandUseRow | undefined): boolean {
  return (
    row.useType === other?.useType &&
    row.amount === other.amount &&
    row.unit === other.unit
  );
}

export function areRowsEqual(
  rows: readonly LandUseRow[],
  otherRows: readonly LandUseRow[],
): boolean {
  return (
    rows.length === otherRows.length &&
    rows.every((row) => isRowEqual(row, findRow(otherRows, row.id)))
  );
}

/** Oldest first, so that an edit never moves a row. */
export function toRows(landUses: readonly LandUse[]): LandUseRow[] {
  return [...landUses]
    .sort(
      (left, right) =>
        Date.parse(left.createdAt) - Date.parse(right.createdAt) ||
        LAND_USE_TYPES.indexOf(left.useType) -
          LAND_USE_TYPES.indexOf(right.useType),
    )
    .map(({ id, useType, amount, unit }) => ({ id, useType, amount, unit }));
}

/** Replays the user's edits of `previous` on `next`, the rows that are stored now. */
export function rebaseRows(
  rows: readonly LandUseRow[],
  previous: readonly LandUseRow[],
  next: readonly LandUseRow[],
): LandUseRow[] {
  const keptRows = rows.flatMap((row) =>
    isRowEqual(row, findRow(previous, row.id))
      ? (findRow(next, row.id) ?? [])
      : row,
  );
  const arrivedRows = next.filter(
    ({ id }) => !findRow(previous, id) && !findRow(rows, id),
  );
  return [...keptRows, ...arrivedRows];
}

export function convertRows(
  rows: readonly LandUseRow[],
  unit: LandUseUnit,
  parcel: ParcelArea,
): LandUseRow[] {
  const convertedRows = convertLandUses(rows.filter(hasAmount), unit, parcel);
  return rows.map((row) => findRow(convertedRows, row.id) ?? { ...row, unit });
}

export function listLandUseEdits(
  rows: readonly Pick<LandUse, keyof LandUseRow>[],
  stored: readonly LandUse[],
  parcel: { id: string; regionId: string },
): DocumentEdit[] {
  const writes = rows.flatMap<DocumentEdit>((row) => {
    const original = findRow(stored, row.id);
    if (isRowEqual(row, original)) return [];
    return original
      ? createFieldUpdate(original, { ...original, ...row })
      : {
          ...row,
          entity: 'landUse',
          parcelId: parcel.id,
          regionId: parcel.regionId,
        };
  });
  const deletions = stored
    .filter(({ id }) => !findRow(rows, id))
    .map((original) =>
      createFieldUpdate(original, { ...original, deleted: true }),
    );
  return [...writes, ...deletions];
}
