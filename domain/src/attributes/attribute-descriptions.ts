import type { ObjectAttributes } from '../documents';
import type { ObjectType } from '../vocabulary';
import type { AttributeDescription } from './attribute-definition';

type DescriptionsOf<Type extends ObjectType> = Record<
  Exclude<keyof ObjectAttributes<Type>, 'extraDetails'>,
  AttributeDescription
>;

const notes: AttributeDescription = {
  kind: 'longText',
  label: { en: 'Notes', de: 'Notizen' },
};

const species: AttributeDescription = {
  kind: 'choice',
  vocabulary: 'species',
  label: { en: 'Species', de: 'Baumart' },
};

const diameterCm: AttributeDescription = {
  kind: 'decimal',
  unit: 'cm',
  isEssential: true,
  label: { en: 'Diameter', de: 'BHD' },
};

const marking: AttributeDescription = {
  kind: 'text',
  label: { en: 'Marking', de: 'Markierung' },
};

const KIND_LABEL = { en: 'Kind', de: 'Art' };

const stand: DescriptionsOf<'stand'> = {
  speciesShares: {
    kind: 'speciesShares',
    label: { en: 'Species mix', de: 'Baumartenanteile' },
  },
  establishmentYear: {
    kind: 'year',
    label: { en: 'Year established', de: 'Begründungsjahr' },
  },
  developmentStage: {
    kind: 'choice',
    vocabulary: 'developmentStage',
    label: { en: 'Development stage', de: 'Entwicklungsstufe' },
  },
  standingVolumeM3PerHa: {
    kind: 'decimal',
    unit: 'm³/ha',
    label: { en: 'Stock with bark', de: 'Vorrat mit Rinde' },
  },
  standCode: {
    kind: 'text',
    isSecondary: true,
    label: { en: 'Stand address', de: 'Waldort' },
  },
  stockingDegree: {
    kind: 'decimal',
    isSecondary: true,
    label: { en: 'Stocking degree', de: 'Bestockungsgrad' },
  },
  yieldClass: {
    kind: 'text',
    isSecondary: true,
    label: { en: 'Yield class', de: 'Ertragsklasse' },
  },
  meanHeightM: {
    kind: 'decimal',
    unit: 'm',
    isSecondary: true,
    label: { en: 'Mean height', de: 'Mittelhöhe' },
  },
  meanDiameterCm: {
    kind: 'decimal',
    unit: 'cm',
    isSecondary: true,
    label: { en: 'Mean diameter', de: 'Mittlerer BHD' },
  },
  basalAreaM2PerHa: {
    kind: 'decimal',
    unit: 'm²/ha',
    isSecondary: true,
    label: { en: 'Basal area', de: 'Grundfläche' },
  },
  inventoryDate: {
    kind: 'date',
    isSecondary: true,
    label: { en: 'Reference date', de: 'Stichtag' },
  },
  notes,
};

/** The key order is the display order. The type requires an entry for each schema key. */
export const ATTRIBUTE_DESCRIPTIONS: {
  [Type in ObjectType]: DescriptionsOf<Type>;
} = {
  stand,
  subArea: stand,
  otherArea: {
    kind: {
      kind: 'choice',
      vocabulary: 'otherAreaKind',
      isEssential: true,
      label: KIND_LABEL,
    },
    notes,
  },
  parcel: {
    district: {
      kind: 'text',
      label: { en: 'Cadastral district', de: 'Gemarkung' },
    },
    section: { kind: 'text', label: { en: 'Section', de: 'Flur' } },
    number: {
      kind: 'text',
      label: { en: 'Parcel number', de: 'Flurstücksnummer' },
    },
    officialAreaM2: {
      kind: 'decimal',
      unit: 'm²',
      label: { en: 'Official area', de: 'Amtliche Fläche' },
    },
    districtCode: {
      kind: 'text',
      isSecondary: true,
      label: { en: 'District code', de: 'Gemarkungsnummer' },
    },
    notes,
  },
  fellingSite: {
    eudrReference: {
      kind: 'text',
      label: { en: 'EUDR reference', de: 'EUDR-Referenznummer' },
    },
    notes,
  },
  calamity: {
    cause: {
      kind: 'choice',
      vocabulary: 'calamityCause',
      isEssential: true,
      label: { en: 'Cause', de: 'Ursache' },
    },
    state: {
      kind: 'choice',
      vocabulary: 'calamityState',
      label: { en: 'State', de: 'Bearbeitungsstand' },
    },
    detectionDate: {
      kind: 'date',
      label: { en: 'Found on', de: 'Festgestellt am' },
    },
    species,
    estimatedVolumeM3: {
      kind: 'decimal',
      unit: 'm³',
      isEssential: true,
      label: { en: 'Estimated volume', de: 'Geschätzte Menge' },
    },
    treeCount: {
      kind: 'integer',
      isSecondary: true,
      label: { en: 'Number of trees', de: 'Anzahl Bäume' },
    },
    taxNoticeDate: {
      kind: 'date',
      isSecondary: true,
      label: { en: 'Tax office notified', de: 'Dem Finanzamt gemeldet' },
    },
    notes,
  },
  valuableTimber: {
    species: { ...species, isEssential: true },
    diameterCm,
    clearStemLengthM: {
      kind: 'decimal',
      unit: 'm',
      label: { en: 'Branch-free length', de: 'Astfreie Schaftlänge' },
    },
    qualityClass: {
      kind: 'choice',
      vocabulary: 'timberQuality',
      label: { en: 'Expected grade', de: 'Erwartete Güte' },
    },
    volumeM3: {
      kind: 'decimal',
      unit: 'm³',
      label: { en: 'Volume', de: 'Volumen' },
    },
    notes,
  },
  habitatTree: {
    species: { ...species, isEssential: true },
    diameterCm,
    microhabitats: {
      kind: 'multipleChoice',
      vocabulary: 'microhabitat',
      label: { en: 'Microhabitats', de: 'Mikrohabitate' },
    },
    isDead: { kind: 'boolean', label: { en: 'Dead tree', de: 'Abgestorben' } },
    isFallingHazard: {
      kind: 'boolean',
      label: { en: 'Falling hazard', de: 'Umsturzgefahr' },
    },
    marking: { ...marking, isSecondary: true },
    subsidyProgramme: {
      kind: 'text',
      isSecondary: true,
      label: { en: 'Subsidy programme', de: 'Förderprogramm' },
    },
    notes,
  },
  boundaryStone: {
    cadastralNo: {
      kind: 'text',
      isEssential: true,
      label: { en: 'Cadastral number', de: 'Katasternummer' },
    },
    visibility: {
      kind: 'choice',
      vocabulary: 'stoneVisibility',
      isEssential: true,
      label: { en: 'Visibility', de: 'Sichtbarkeit' },
    },
    marking,
    notes,
  },
  huntingFacility: {
    kind: {
      kind: 'choice',
      vocabulary: 'huntingFacilityKind',
      isEssential: true,
      label: KIND_LABEL,
    },
    inspectionDate: {
      kind: 'date',
      label: { en: 'Last inspection', de: 'Letzte Kontrolle' },
    },
    notes,
  },
  marker: {
    kind: {
      kind: 'choice',
      vocabulary: 'markerKind',
      isEssential: true,
      label: KIND_LABEL,
    },
    notes,
  },
  forestTrack: {
    kind: {
      kind: 'choice',
      vocabulary: 'trackKind',
      isEssential: true,
      label: KIND_LABEL,
    },
    widthM: {
      kind: 'decimal',
      unit: 'm',
      label: { en: 'Width', de: 'Breite' },
    },
    notes,
  },
};
