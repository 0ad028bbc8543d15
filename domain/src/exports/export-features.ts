import {
  getAttributeValue,
  listAttributeDefinitions,
  type AttributeValue,
} from '../attributes';
import { getDocumentsById, type DocumentReader } from '../changes';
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

/** The number of objects that an export holds in memory at a time. */
export const EXPORT_PAGE_SIZE = 100;

/** Surrounds the features of a file that is written in parts. */
export const GEOJSON_FRAME = {
  start: '{"type":"FeatureCollection","features":[\n',
  end: '\n]}',
};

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

/** Flat columns that an import recognises, in the order of `objectIds`. The caller checks that they may be read. */
export async function loadExportFeatures(
  reader: DocumentReader,
  objectIds: string[],
): Promise<ExportFeature[]> {
  const documentsById = await getDocumentsById(reader, objectIds);
  const objects = objectIds
    .map((id) => documentsById.get(id))
    .filter((document) => isEntity(document, 'geoObject'));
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
