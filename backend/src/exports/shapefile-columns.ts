import {
  ATTRIBUTE_COLUMNS,
  OBJECT_COLUMNS,
  type ExportFeature,
} from '@standbook/domain';

const MAX_TEXT_BYTES = 254;
const VALID_COLUMN_NAME = /^[a-z]\w{0,9}$/i;
const OWN_COLUMNS = new Set<string>([
  ...Object.values(OBJECT_COLUMNS),
  ...Object.values(ATTRIBUTE_COLUMNS),
]);

function fitsTextField(value: unknown): boolean {
  return Buffer.byteLength(String(value)) <= MAX_TEXT_BYTES;
}

/** Gives extra details their own columns where their JSON would exceed a text field. */
export function spreadLongExtraDetails(feature: ExportFeature): ExportFeature {
  const { [OBJECT_COLUMNS.extraDetails]: json = '', ...properties } =
    feature.properties;
  if (fitsTextField(json)) return feature;

  const remainingDetails: Record<string, string> = {};
  const details = JSON.parse(String(json)) as Record<string, string>;
  for (const [key, value] of Object.entries(details)) {
    const isColumn =
      VALID_COLUMN_NAME.test(key) && !OWN_COLUMNS.has(key.toLowerCase());
    (isColumn ? properties : remainingDetails)[key] = value;
  }
  properties[OBJECT_COLUMNS.extraDetails] = JSON.stringify(remainingDetails);
  return { ...feature, properties };
}

/** The complete values that the Shapefile cuts off, or empty. */
export function listLongTexts(features: ExportFeature[]): string {
  return features
    .flatMap(({ properties }) =>
      Object.entries(properties)
        .filter(([, value]) => !fitsTextField(value))
        .map(
          ([column, value]) =>
            `${properties[OBJECT_COLUMNS.name]} (${properties[OBJECT_COLUMNS.id]}), ${column}:\n${value}\n`,
        ),
    )
    .join('\n');
}
