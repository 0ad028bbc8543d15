import {
  ATTRIBUTE_COLUMNS,
  OBJECT_COLUMNS,
  type ExportFeature,
} from '@standbook/domain';
import {
  fitsTextField,
  truncateToField,
  type LongText,
} from '../geodata/long-texts';

const VALID_COLUMN_NAME = /^[a-z]\w{0,9}$/i;
const OWN_COLUMNS = new Set<string>([
  ...Object.values(OBJECT_COLUMNS),
  ...Object.values(ATTRIBUTE_COLUMNS),
]);

/** Gives extra details their own columns where their JSON would exceed a text field. */
function spreadLongExtraDetails(feature: ExportFeature): ExportFeature {
  const { [OBJECT_COLUMNS.extraDetails]: json = '', ...properties } =
    feature.properties;
  if (fitsTextField(String(json))) return feature;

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

/** Truncates the values that exceed a text field, and returns them in full as `longTexts`. */
export function fitIntoFields(feature: ExportFeature): {
  feature: ExportFeature;
  longTexts: LongText[];
} {
  const { properties } = spreadLongExtraDetails(feature);
  const id = String(properties[OBJECT_COLUMNS.id]);
  const name = String(properties[OBJECT_COLUMNS.name]);
  const longTexts = Object.entries(properties)
    .map(([column, value]) => ({ id, name, column, text: String(value) }))
    .filter(({ text }) => !fitsTextField(text));
  const truncatedValues = Object.fromEntries(
    longTexts.map(({ column, text }) => [column, truncateToField(text)]),
  );
  return {
    feature: { ...feature, properties: { ...properties, ...truncatedValues } },
    longTexts,
  };
}
