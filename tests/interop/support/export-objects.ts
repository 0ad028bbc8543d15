import type { CompanyClient } from '@standbook/dev/company/company-client';
import type { RegionClient } from '@standbook/dev/company/region-client';
import type { GeoObject, Position } from '@standbook/domain';
import { randomUUID } from 'node:crypto';

function buildRing(west: number, south: number, sizeDeg: number): Position[] {
  const roundDegrees = (value: number): number => Number(value.toFixed(7));
  const [east, north] = [
    roundDegrees(west + sizeDeg),
    roundDegrees(south + sizeDeg),
  ];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** Six objects with every kind of geometry and of attribute, and text that needs escaping. */
export async function addVariedObjects(
  company: CompanyClient,
): Promise<GeoObject[]> {
  const objects = await company.addObjects([
    {
      type: 'stand',
      name: 'Łąka <Süd> & "12"',
      geometry: {
        type: 'Polygon',
        coordinates: [
          buildRing(11, 48, 0.002),
          buildRing(11.0005123, 48.0005, 0.0005).reverse(),
        ],
      },
      attrs: {
        speciesShares: [
          { species: 'FI', share: 60.5 },
          { species: 'BU', share: null },
        ],
        establishmentYear: 1962,
        stockingDegree: 0.9,
        inventoryDate: '2024-05-17',
        notes: 'Wet in spring\nUse the north track',
        extraDetails: { 'Site type': 'LGŚW' },
      },
    },
    {
      type: 'otherArea',
      name: 'Meadows',
      archived: true,
      geometry: {
        type: 'MultiPolygon',
        coordinates: [
          [buildRing(11.003, 48, 0.001)],
          [buildRing(11.005, 48, 0.001)],
        ],
      },
    },
    {
      type: 'parcel',
      name: 'Eichgrund 12/4',
      geometry: {
        type: 'Polygon',
        coordinates: [buildRing(11, 48.003, 0.002)],
      },
      attrs: { district: 'Eichgrund', section: '003', number: '12/4' },
    },
    {
      type: 'forestTrack',
      name: 'North track',
      geometry: {
        type: 'LineString',
        coordinates: [
          [11, 48.0025],
          [11.004, 48.0026],
        ],
      },
      attrs: { widthM: 3.5 },
    },
    {
      type: 'habitatTree',
      name: '007',
      geometry: { type: 'Point', coordinates: [11.0015, 48.0015] },
      attrs: {
        species: 'BU',
        microhabitats: ['cavity', 'exudate'],
        isDead: true,
      },
    },
    {
      type: 'boundaryStone',
      name: '12:30',
      geometry: { type: 'Point', coordinates: [11.002, 48.003] },
    },
  ]);
  await company.push([
    {
      entity: 'landUse',
      id: randomUUID(),
      regionId: company.regionId,
      parcelId: objects[2].id,
      useType: 'forest',
      amount: 1.25,
      unit: 'ha',
    },
  ]);
  return objects;
}

/** What an export and import must keep. Ring order and direction may differ, so figures stand for the geometry. */
export async function describeRegion(region: RegionClient): Promise<unknown> {
  const objects = await region.pullDocuments('geoObject');
  const landUses = await region.pullDocuments('landUse');
  return Object.fromEntries(
    objects.map(
      ({ id, name, type, attrs, activeForest, archived, ...figures }) => [
        name,
        {
          type,
          attrs,
          activeForest,
          archived,
          bounds: figures.bounds,
          areaM2: figures.areaM2.toFixed(1),
          perimeterM: figures.perimeterM.toFixed(2),
          landUses: landUses
            .filter(({ parcelId }) => parcelId === id)
            .map(({ useType, amount, unit }) => ({ useType, amount, unit })),
        },
      ],
    ),
  );
}
