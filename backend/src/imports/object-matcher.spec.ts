import { buildRowSquare, type TestFeature } from '../../test/geodata-files';
import {
  importFeatures,
  listDocuments,
  listNames,
  MOVED_STAND,
  STANDS,
} from '../../test/import-fixtures';
import { setUpServer } from '../../test/suite-server';
import { TestCompany } from '../../test/test-company';

const getServer = setUpServer();
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

describe('matching', () => {
  it('adds nothing for identical geometries, whatever their winding', async () => {
    const ring: [number, number][] = [
      [0, 0],
      [0.001, 0],
      [0, 0.001],
      [0, 0],
    ];
    await importFeatures(company, [
      { geometry: { type: 'Polygon', coordinates: [ring] } },
    ]);

    const { account } = await importFeatures(company, [
      {
        geometry: { type: 'MultiPolygon', coordinates: [[ring.toReversed()]] },
      },
    ]);

    expect(account).toMatchObject({
      storedCount: 0,
      skippedGroups: [{ reason: 'unchanged' }],
    });
  });

  it('updates an object that has the same id and a new outline', async () => {
    await importFeatures(company, STANDS);

    const { account } = await importFeatures(company, [MOVED_STAND]);

    expect(account).toMatchObject({
      updatedCount: 1,
      activeAreaChangeHa: 3.69,
    });
    expect(await listNames(company)).toEqual(['1 b', '1 c']);
  });

  it('leaves a match alone if told to skip', async () => {
    await importFeatures(company, STANDS);

    await importFeatures(company, [MOVED_STAND], {
      mapping: { onMatch: 'skip' },
    });

    expect(await listNames(company)).toEqual(['1 a', '1 b']);
  });

  it('stores a repeated feature once, but keeps different points at one position', async () => {
    const features = ['Oak', 'Oak', 'Beech'].map<TestFeature>((name) => ({
      geometry: { type: 'Point', coordinates: [8, 48] },
      properties: { name },
    }));

    await importFeatures(company, features);

    expect(await listNames(company)).toEqual(['Beech', 'Oak']);
  });

  it('keeps a long text whose truncated form a Shapefile brings back', async () => {
    const buildStand = (notes: string): TestFeature => ({
      geometry: buildRowSquare(0),
      properties: { notes },
    });
    await importFeatures(company, [buildStand('ö'.repeat(200))]);

    await importFeatures(company, [buildStand('ö'.repeat(127))]);

    expect(await listDocuments(company, 'geoObject')).toMatchObject([
      { attrs: { notes: 'ö'.repeat(200) } },
    ]);
  });
});
