import {
  getAttributeValue,
  listAttributeDefinitions,
  type AttributeValue,
} from '../attributes';
import type { DocumentReader } from '../changes';
import { isEntity, type GeoObject, type LandUse } from '../documents';
import { isAreaGeometry } from '../geometry';
import {
  ATTRIBUTE_COLUMNS,
  OBJECT_COLUMNS,
  type AttributeKey,
} from '../imports';

export type ExportValue = string | number | boolean;

export interface ExportFeature {
  type: 'Feature';
  geometry: GeoObject['geometry'];
  properties: Record<string, ExportValue>;
}

const LIST_SEPARATOR = '|';

function serialiseAttribute(value: AttributeValue): ExportValue {
  if (!Array.isArray(value)) return value;
  return value
    .map((item) => {
      if (typeof item === 'string') return item;
      return item.share === null
        ? item.species
        : `${item.species}:${item.share}`;
    })
    .join(LIST_SEPARATOR);
}

function serialiseLandUses(landUses: LandUse[]): string {
  return landUses
    .map(
      ({ useType, amount, unit }) =>
        `${useType};${amount} ${unit === 'ha' ? 'ha' : '%'}`,
    )
    .join(LIST_SEPARATOR);
}

function toExportFeature(
  object: GeoObject,
  landUses: LandUse[],
): ExportFeature {
  const properties: ExportFeature['properties'] = {
    [OBJECT_COLUMNS.name]: object.name,
    [OBJECT_COLUMNS.type]: object.type,
    [OBJECT_COLUMNS.id]: object.id,
    [OBJECT_COLUMNS.activeForest]: object.activeForest,
    [OBJECT_COLUMNS.archived]: object.archived,
  };
  if (isAreaGeometry(object.geometry)) {
    properties[OBJECT_COLUMNS.areaHa] = object.areaHa;
  }
  for (const definition of listAttributeDefinitions(object.type)) {
    const value = getAttributeValue(object, definition);
    if (value === undefined) continue;
    const column = ATTRIBUTE_COLUMNS[definition.key as AttributeKey];
    properties[column] = serialiseAttribute(value);
  }
  if (landUses.length > 0) {
    properties[OBJECT_COLUMNS.landUses] = serialiseLandUses(landUses);
  }
  const { extraDetails = {} } = object.attrs;
  if (Object.keys(extraDetails).length > 0) {
    properties[OBJECT_COLUMNS.extraDetails] = JSON.stringify(extraDetails);
  }
  return { type: 'Feature', geometry: object.geometry, properties };
}

/** Flat columns that an import recognises. The caller checks that `objects` may be read. */
export async function createExportFeatures(
  reader: Pick<DocumentReader, 'listByOwner'>,
  objects: GeoObject[],
): Promise<ExportFeature[]> {
  const landUsesByParcel = new Map<string, LandUse[]>(
    objects.filter(({ type }) => type === 'parcel').map(({ id }) => [id, []]),
  );
  const parcelIds = [...landUsesByParcel.keys()];
  for (const landUse of await reader.listByOwner('landUse', parcelIds)) {
    landUsesByParcel.get(landUse.parcelId)?.push(landUse);
  }
  return objects.map((object) =>
    toExportFeature(object, landUsesByParcel.get(object.id) ?? []),
  );
}

/** Returns those of `objectIds` that exist and satisfy `canRead`, in the order of their names. */
export async function loadExportObjects(
  reader: Pick<DocumentReader, 'getDocuments'>,
  objectIds: string[],
  canRead: (object: GeoObject) => boolean,
): Promise<GeoObject[]> {
  return (await reader.getDocuments(objectIds))
    .filter((document) => isEntity(document, 'geoObject'))
    .filter(canRead)
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

export function serialiseGeoJson(features: ExportFeature[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}
