import type { GeoObjectOf, ObjectAttributes } from '../documents';

export type Parcel = GeoObjectOf<'parcel'>;

export type ParcelIdentifier = Pick<
  ObjectAttributes<'parcel'>,
  'district' | 'districtCode' | 'section' | 'number'
>;

/** Austrian building plot dot, numerator, letter suffix, denominator, letter suffix. */
const NUMBER_PATTERN = /^(\.?)(\d+)([A-Z]*)(?:\/(\d+)([A-Z]*))?$/;

/** District code, section, numerator, denominator and sequence; `_` fills absent parts. */
const CADASTRAL_KEY_PATTERN =
  /^(\d{6})(\d{3}|_{3})(\d{5})(\d{4}|_{4})(?:\d{2}|_{2})$/;

function removePadding(digits: string): string {
  return digits.replace(/^[0_]+/, '');
}

/** Folds case and spacing but keeps accents: `Mühlbach` and `Muhlbach` differ. */
export function createDistrictKey(district = ''): string {
  // Upper case, because it also maps `ß` to `SS`.
  return district.normalize('NFKC').toUpperCase().replace(/\s+/g, ' ').trim();
}

/** Returns '' for no section, which some exports write as zeros. */
export function createSectionKey(section = ''): string {
  return removePadding(createDistrictKey(section).replace(/^FLUR ?(?=\d)/, ''));
}

/** Removes spaces, padding and a zero denominator: `0012 / 04` becomes `12/4`. */
export function createParcelNumberKey(number = ''): string {
  const text = createDistrictKey(number).replace(
    / ?([./]) ?| (?=[A-Z])/g,
    '$1',
  );
  const match = NUMBER_PATTERN.exec(text);
  if (!match) {
    return text;
  }
  const [, dot = '', numerator = '', suffix = '', ...denominatorParts] = match;
  const denominator = removePadding(denominatorParts.join(''));
  const stem = dot + (removePadding(numerator) || '0') + suffix;
  return denominator ? `${stem}/${denominator}` : stem;
}

/** Parses the German 20-character key (Flurstückskennzeichen); null for other text. */
export function parseCadastralKey(
  text: string,
): Required<Omit<ParcelIdentifier, 'district'>> | null {
  const match = CADASTRAL_KEY_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, districtCode = '', section = '', numerator, denominator = ''] =
    match;
  return {
    districtCode,
    section: createSectionKey(section),
    number: createParcelNumberKey(
      `${numerator}/${removePadding(denominator) || '0'}`,
    ),
  };
}
