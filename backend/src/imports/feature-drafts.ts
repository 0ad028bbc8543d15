import type {
  DocumentDraft,
  DocumentOf,
  DraftOf,
  GeoObject,
  ImportedObject,
  LandUseRow,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isTruncationOf } from '../geodata/long-texts';
import { hashGeometry } from './object-matcher';

type LandUse = DocumentOf<'landUse'>;

/** A text that a Shapefile truncated does not replace its complete form. */
function mergeValues(
  current: Record<string, unknown>,
  imported: Record<string, unknown>,
): Record<string, unknown> {
  const entries = Object.entries(imported).filter(
    ([key, value]) => !isTruncationOf(value, current[key]),
  );
  return { ...current, ...Object.fromEntries(entries) };
}

function mergeAttributes(
  { attrs, extraDetails }: ImportedObject,
  current: GeoObject['attrs'] = {},
): Record<string, unknown> {
  const details = mergeValues(current.extraDetails ?? {}, extraDetails);
  const hasDetails = Object.keys(details).length > 0;
  return {
    ...mergeValues(current, attrs),
    ...(hasDetails && { extraDetails: details }),
  };
}

/** Keeps the row of each type that stays, because a contract may refer to it. */
function createLandUseDrafts(
  parcel: { id: string; regionId: string },
  rows: LandUseRow[],
  currentRows: LandUse[],
): DraftOf<'landUse'>[] {
  if (rows.length === 0) return [];
  const obsoleteRows = new Set(currentRows);
  const drafts = rows.flatMap((row): DraftOf<'landUse'>[] => {
    const sameType = [...obsoleteRows].filter(
      ({ useType }) => useType === row.useType,
    );
    const equalRow = sameType.find(
      ({ amount, unit }) => amount === row.amount && unit === row.unit,
    );
    const current = equalRow ?? sameType[0];
    if (!current) {
      const { id: parcelId, regionId } = parcel;
      return [
        { ...row, entity: 'landUse', id: randomUUID(), regionId, parcelId },
      ];
    }
    obsoleteRows.delete(current);
    return equalRow ? [] : [{ ...current, ...row }];
  });
  return [
    ...drafts,
    ...[...obsoleteRows].map((row) => ({ ...row, deleted: true })),
  ];
}

/** The object comes first. `applyChangeSet` validates the attributes against the type. */
export function createInsertDrafts(
  object: ImportedObject,
  regionId: string,
  parentId: string | null,
): DocumentDraft[] {
  const { type, name, geometry, activeForest, archived } = object;
  const draft = {
    entity: 'geoObject',
    id: randomUUID(),
    attrs: mergeAttributes(object),
    ...{ regionId, parentId, type, name, geometry, activeForest, archived },
  } as DraftOf<'geoObject'>;
  return [draft, ...createLandUseDrafts(draft, object.landUses, [])];
}

/** Changes only what the file states. Returns no draft if that is already so. */
export function createUpdateDrafts(
  object: ImportedObject,
  current: GeoObject,
  currentLandUses: LandUse[],
): DocumentDraft[] {
  const hasMoved =
    hashGeometry(object.geometry) !== hashGeometry(current.geometry);
  const canBeInactive = current.type === 'otherArea';
  const draft = {
    ...current,
    name: object.isNameNumbered ? current.name : object.name,
    geometry: hasMoved ? object.geometry : current.geometry,
    attrs: mergeAttributes(object, current.attrs),
    activeForest:
      (canBeInactive ? object.activeForest : null) ?? current.activeForest,
    archived: object.archived ?? current.archived,
  } as GeoObject;
  const landUseDrafts = createLandUseDrafts(
    current,
    object.landUses,
    currentLandUses,
  );
  const isUnchanged =
    landUseDrafts.length === 0 && isDeepStrictEqual(draft, current);
  return isUnchanged ? [] : [draft, ...landUseDrafts];
}
