import type { ColumnTarget } from './import-mapping';

/** Headings that other software uses, best first, in the form of `createCodeKey`. */
export const COLUMN_ALIASES: Partial<Record<ColumnTarget, string>> = {
  name: 'name bezeichnung title titel label nazwa gen baumnummer baumnr',
  notes:
    'note notiz bemerkung bemerkungen beschreibung description desc comment cmt remarks uwagi',
  standCode: 'adrfor adrles adressforest waldadresse bestandsnummer bestand',
  speciesShares: 'speciescd species baumart hauptbaumart hba ba gatunek',
  species: 'speciescd art gattungart galang gattung ba gatunek',
  speciesTenths: 'partcd zehntel',
  speciesPercent: 'share anteil mischungsanteil',
  age: 'specage age alter bestandsalter wiek',
  referenceYear: 'ayear stichjahr inventurjahr inventoryyear',
  establishmentYear: 'pflanzjahr plantingyear',
  standingVolumeM3PerHa: 'vorratha vfmha volumeha',
  stockingDegree: 'bg density',
  yieldClass: 'ekl bonitat siteclass',
  meanHeightM: 'hohe height',
  meanDiameterCm: 'bhd dbh',
  diameterCm: 'dbh durchmesser stammdurchmesser stdurchm',
  kind: 'areatype type typ',
  district: 'gemarkung katastralgemeinde obreb',
  districtCode: 'gemaschl gmkgnr gemarkungsschlussel kgnr',
  number: 'flurstueck flurstuck flstnr flstknr gstnr parcelno',
  numerator: 'numerator zahler zaehler flstnrzae',
  denominator: 'denominator nenner flstnrnen',
  officialAreaM2: 'amtlicheflaeche flaeche afl',
  landUses: 'landuse landuses tntxt nutzung',
  cadastralNo: 'punktnummer punktkennung',
};

export const TYPE_COLUMN_ALIASES =
  'sbtype areatype objecttype objekttyp objektart flachenart type typ';

export const ID_COLUMN_ALIASES =
  'sbid ainum flstkennz idflurst globalid uuid guid gmlid oid id';
