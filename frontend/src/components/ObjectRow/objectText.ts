import {
  getMainSpecies,
  getStandAge,
  TERMS,
  type ListedObject,
  type ObjectAttributes,
} from '@standbook/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../locales';

export interface ObjectTextContext {
  t: TFunction<'objects'>;
  format: Formatter;
  currentYear: number;
}

type SummaryPart = string | undefined;

function listStandParts(
  attrs: ObjectAttributes<'stand'>,
  { t, format, currentYear }: ObjectTextContext,
): SummaryPart[] {
  const species = getMainSpecies(attrs);
  const age = getStandAge(attrs, currentYear);
  return [
    species ? TERMS[format.language].species[species] : undefined,
    age === null ? undefined : t('summary.age', { count: age }),
  ];
}

/** The first part says what the object is; the type's label stands in when it is undefined. */
function listSummaryParts(
  { type, attrs }: ListedObject,
  context: ObjectTextContext,
): SummaryPart[] {
  const { t, format } = context;
  const terms = TERMS[format.language];
  switch (type) {
    case 'stand':
      return listStandParts(attrs, context);
    case 'subArea':
      return [undefined, ...listStandParts(attrs, context)];
    case 'otherArea':
      return [
        attrs.kind && attrs.kind !== 'other'
          ? terms.otherAreaKind[attrs.kind]
          : undefined,
      ];
    case 'parcel':
      return [
        undefined,
        attrs.section && t('summary.section', { section: attrs.section }),
      ];
    case 'fellingSite':
      return [undefined];
    case 'calamity':
      return [
        attrs.cause && attrs.cause !== 'other'
          ? terms.calamityCause[attrs.cause]
          : undefined,
        attrs.detectionDate &&
          t('summary.found', { date: format.shortDate(attrs.detectionDate) }),
      ];
    case 'valuableTimber':
    case 'habitatTree':
      return [undefined, attrs.species && terms.species[attrs.species]];
    case 'boundaryStone':
      return [
        undefined,
        attrs.visibility && terms.stoneVisibility[attrs.visibility],
      ];
    case 'huntingFacility':
      return [
        attrs.kind && attrs.kind !== 'other'
          ? terms.huntingFacilityKind[attrs.kind]
          : undefined,
      ];
    case 'marker':
      return [attrs.kind && terms.markerKind[attrs.kind]];
    case 'forestTrack':
      return [attrs.kind && terms.trackKind[attrs.kind]];
  }
}

/** Returns a line such as `European beech · 96 years`. */
export function describeObject(
  object: ListedObject,
  context: ObjectTextContext,
): string {
  const [
    kind = TERMS[context.format.language].objectType[object.type],
    ...details
  ] = listSummaryParts(object, context);
  return [kind, ...details].filter(Boolean).join(' · ');
}

/** Returns the figure that lists show beside the name, such as `12.46 ha`. */
export function formatKeyFigure(
  object: ListedObject,
  format: Formatter,
): string | undefined {
  if (object.type === 'forestTrack') return format.metres(object.perimeterM);
  if (object.perimeterM > 0) return format.area(object.areaHa, object.areaM2);

  const formatOptional = (
    value: number | undefined,
    unit: string,
  ): string | undefined =>
    value === undefined ? undefined : format.quantity(value, unit);
  if (object.type === 'calamity')
    return formatOptional(object.attrs.estimatedVolumeM3, 'm³');
  if (object.type === 'valuableTimber')
    return formatOptional(object.attrs.volumeM3, 'm³');
  if (object.type === 'habitatTree')
    return formatOptional(object.attrs.diameterCm, 'cm');
  return undefined;
}
