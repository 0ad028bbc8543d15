import {
  measureAreaM2,
  type AreaGeometry,
  type DocumentDraft,
  type GeoObject,
  type LandUseType,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { Demo } from '../demo';
import { MAIN_ESTATE, THINNING_PLOT } from '../demo-estates';
import { getItem } from '../random';

const DISTRICT_CODES = { Eichgrund: '090417', Mühlbach: '090423' };
/** Official areas come from older surveys, so they differ slightly from the outline. */
const OFFICIAL_AREA_RATIO = 0.997;

interface DemoParcel {
  district: keyof typeof DISTRICT_CODES;
  section: string;
  number: string;
  ownerShares: Record<string, number>;
  landUsePercentages: Partial<Record<LandUseType, number>>;
}

const COMPANY_OWNED = { 'Eichgrund Forestry': 100 };

/** Number 12 recurs, so that search has to tell districts and sections apart. */
const PARCELS: DemoParcel[] = [
  {
    district: 'Eichgrund',
    section: '3',
    number: '12/4',
    ownerShares: COMPANY_OWNED,
    landUsePercentages: { forest: 60, agriculture: 30 },
  },
  {
    district: 'Eichgrund',
    section: '3',
    number: '12',
    ownerShares: COMPANY_OWNED,
    landUsePercentages: { forest: 97, track: 3 },
  },
  {
    district: 'Eichgrund',
    section: '4',
    number: '12',
    ownerShares: {
      'Maria Huber': 50,
      'Josef Huber': 25,
      'Theresa Lindner': 25,
    },
    landUsePercentages: { forest: 82.5, agriculture: 15, watercourse: 2.5 },
  },
  {
    district: 'Mühlbach',
    section: '1',
    number: '12',
    ownerShares: { 'Parish of Mühlbach': 100 },
    landUsePercentages: { forest: 100 },
  },
  {
    district: 'Mühlbach',
    section: '1',
    number: '207/2',
    ownerShares: {},
    landUsePercentages: {},
  },
];

function listRows(
  parcel: GeoObject,
  { ownerShares, landUsePercentages }: DemoParcel,
): DocumentDraft[] {
  const reference = { regionId: parcel.regionId, parcelId: parcel.id };
  return [
    ...Object.entries(ownerShares).map<DocumentDraft>(([name, share]) => ({
      ...reference,
      entity: 'owner',
      id: randomUUID(),
      name,
      share,
    })),
    ...Object.entries(landUsePercentages).map<DocumentDraft>(
      ([useType, amount]) => ({
        ...reference,
        entity: 'landUse',
        id: randomUUID(),
        useType: useType as LandUseType,
        amount,
        unit: 'pct',
      }),
    ),
  ];
}

/** One compartment for each parcel; the first contains `THINNING_PLOT`. */
function getOutline(index: number): AreaGeometry {
  const rings = MAIN_ESTATE.compartmentRings;
  const ringIndex = (THINNING_PLOT.compartmentIndex + index) % rings.length;
  return { type: 'Polygon', coordinates: [getItem(rings, ringIndex)] };
}

export async function seedParcels({ company, accounts }: Demo): Promise<void> {
  const parcels = await company.addObjects(
    PARCELS.map(({ district, section, number }, index) => ({
      type: 'parcel' as const,
      name: `${district} ${number}`,
      geometry: getOutline(index),
      attrs: {
        district,
        districtCode: DISTRICT_CODES[district],
        section,
        number,
        officialAreaM2: Math.round(
          measureAreaM2(getOutline(index)) * OFFICIAL_AREA_RATIO,
        ),
      },
    })),
    accounts.forester,
  );
  await company.push(
    parcels.flatMap((parcel, index) =>
      listRows(parcel, getItem(PARCELS, index)),
    ),
    accounts.forester,
  );
}
