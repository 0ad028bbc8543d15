import { isEntity, type DocumentOf, type Entity } from '@standbook/domain';
import {
  buildGeoJsonFile,
  buildSquare,
  type TestFeature,
} from '../../test/geodata-files';
import {
  importFiles,
  prepareImport,
  uploadFiles,
  waitForImport,
  type ImportSettings,
} from '../../test/import-client';
import { setUpServer } from '../../test/suite-server';
import { buildRole, TestCompany } from '../../test/test-company';
import type { ImportDto } from './dto/import.dto';
import { runImportTransaction } from './import-transaction';
import { updateImport } from './imports.repository';
import { runImport } from './run-import';

const getServer = setUpServer();
let company: TestCompany;

const STANDS: TestFeature[] = [
  {
    geometry: buildSquare(0),
    properties: { uuid: 'stand-0001', name: '1 a', baumart: 'Fichte' },
  },
  {
    geometry: buildSquare(1),
    properties: { uuid: 'stand-0002', name: '1 b', baumart: 'Buche' },
  },
];

const MOVED_STAND: TestFeature = {
  geometry: buildSquare(5, 0.002),
  properties: { uuid: 'stand-0001', name: '1 c', baumart: 'Fichte' },
};

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

function importFeatures(
  features: TestFeature[],
  settings?: ImportSettings,
): Promise<ImportDto> {
  return importFiles(
    company.administrator,
    [buildGeoJsonFile(features)],
    settings,
  );
}

async function undoImport({ id }: ImportDto): Promise<ImportDto> {
  await company.administrator.post(`/imports/${id}/undo`).expect(202);
  return waitForImport(company.administrator, id);
}

async function listDocuments<E extends Entity>(
  entity: E,
): Promise<DocumentOf<E>[]> {
  const { documents } = await company.administrator.pull('region');
  return documents
    .filter(({ deleted }) => !deleted)
    .filter((document) => isEntity(document, entity));
}

async function listNames(): Promise<string[]> {
  return (await listDocuments('geoObject')).map(({ name }) => name).sort();
}

function buildParcel(landUses: string): TestFeature {
  return {
    geometry: buildSquare(0),
    properties: {
      gemarkung: 'Berk',
      flur: 2,
      flurstueck: '7',
      tntxt: landUses,
    },
  };
}

describe('an import', () => {
  it('stores objects as the member who starts it', async () => {
    const forester = await company.addMember('forester');

    await importFiles(forester, [buildGeoJsonFile(STANDS.slice(0, 1))]);

    expect(await listDocuments('geoObject')).toMatchObject([
      {
        type: 'stand',
        name: '1 a',
        areaHa: 1.23,
        createdBy: forester.userId,
        attrs: { speciesShares: [{ species: 'FI', share: null }] },
      },
    ]);
  });

  it('counts features without a geometry or with a bad one as skipped, with reasons', async () => {
    const bowTie: TestFeature = {
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [0, 1],
            [1, 2],
            [1, 1],
            [0, 2],
            [0, 1],
          ],
        ],
      },
    };

    const { account } = await importFeatures([
      { geometry: null },
      ...STANDS,
      bowTie,
      { geometry: null },
    ]);

    expect(account).toMatchObject({
      storedCount: 2,
      skippedCount: 3,
      skippedGroups: [
        {
          reason: 'rejected',
          error: { code: 'GEOMETRY_SELF_INTERSECTS' },
          featureNumbers: [4],
        },
        { reason: 'noGeometry', count: 2, featureNumbers: [1, 5] },
      ],
    });
    expect(await listNames()).toEqual(['1 a', '1 b']);
  });

  it('forecasts the change in active area without storing anything', async () => {
    const { id, choice } = await prepareImport(company.administrator, [
      buildGeoJsonFile(STANDS),
    ]);

    const response = await company.administrator
      .post(`/imports/${id}/forecast`)
      .send(choice);

    expect(response.body).toMatchObject({
      currentActiveHa: 0,
      account: { activeAreaChangeHa: 2.46 },
    });
    expect(await listNames()).toEqual([]);
  });

  it('makes a stand the parent of a point that precedes it in the file', async () => {
    await importFeatures([
      { geometry: { type: 'Point', coordinates: [0.0005, 0.0005] } },
      ...STANDS,
    ]);

    const objects = await listDocuments('geoObject');
    expect(objects.find(({ type }) => type !== 'stand')?.parentId).toBe(
      objects.find(({ name }) => name === '1 a')?.id,
    );
  });

  it('suggests the mapping of the last file with the same columns', async () => {
    const typesByGeometry = {
      point: null,
      line: null,
      area: 'fellingSite',
    } as const;
    await importFeatures(STANDS, { mapping: { typesByGeometry } });

    const { choice } = await prepareImport(company.administrator, [
      buildGeoJsonFile([MOVED_STAND]),
    ]);

    expect(choice.mapping.typesByGeometry).toEqual(typesByGeometry);
  });

  it('refuses to start while another one writes to the region', async () => {
    const { administrator } = company;
    const other = (await uploadFiles(administrator, [buildGeoJsonFile(STANDS)]))
      .body as ImportDto;
    await runImportTransaction(
      getServer().context,
      other.id,
      ({ executor }, record) =>
        updateImport(executor, { ...record, status: 'running' }),
    );
    const { id, choice } = await prepareImport(administrator, [
      buildGeoJsonFile(STANDS),
    ]);

    const response = await administrator
      .post(`/imports/${id}/start`)
      .send(choice);

    expect(response.body).toMatchObject({
      error: { code: 'IMPORT_ALREADY_RUNNING' },
    });
  });

  it('stores each feature once if its job runs twice', async () => {
    const { context } = getServer();
    const { administrator } = company;
    const points = Array.from({ length: 250 }, (_item, index): TestFeature => ({
      geometry: { type: 'Point', coordinates: [index / 1000, 48] },
    }));
    const { id, choice } = await prepareImport(administrator, [
      buildGeoJsonFile(points),
    ]);
    await runImportTransaction(context, id, ({ executor }, record) =>
      updateImport(executor, { ...record, status: 'running', choice }),
    );

    await Promise.all([
      runImport(context, id, administrator.userId),
      runImport(context, id, administrator.userId),
    ]);

    expect(await listNames()).toHaveLength(250);
  });

  it('refuses files of more than 100 MB together', async () => {
    const bytes = new Uint8Array(50 * 1024 * 1024 + 1);

    const response = await uploadFiles(company.administrator, [
      { name: 'a.shp', bytes },
      { name: 'a.dbf', bytes },
    ]);

    expect(response.body).toMatchObject({
      error: { code: 'IMPORT_TOO_LARGE' },
    });
  });
});

describe('matching', () => {
  it('adds nothing for identical geometries, whatever their winding', async () => {
    const ring: [number, number][] = [
      [0, 0],
      [0.001, 0],
      [0, 0.001],
      [0, 0],
    ];
    await importFeatures([
      { geometry: { type: 'Polygon', coordinates: [ring] } },
    ]);

    const { account } = await importFeatures([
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
    await importFeatures(STANDS);

    const { account } = await importFeatures([MOVED_STAND]);

    expect(account).toMatchObject({
      updatedCount: 1,
      activeAreaChangeHa: 3.69,
    });
    expect(await listNames()).toEqual(['1 b', '1 c']);
  });

  it('leaves a match alone if told to skip', async () => {
    await importFeatures(STANDS);

    await importFeatures([MOVED_STAND], { mapping: { onMatch: 'skip' } });

    expect(await listNames()).toEqual(['1 a', '1 b']);
  });

  it('stores a repeated feature once, but keeps different points at one position', async () => {
    const features = ['Oak', 'Oak', 'Beech'].map<TestFeature>((name) => ({
      geometry: { type: 'Point', coordinates: [8, 48] },
      properties: { name },
    }));

    await importFeatures(features);

    expect(await listNames()).toEqual(['Beech', 'Oak']);
  });
});

describe('undoing an import', () => {
  it('deletes what it stored and restores what it updated', async () => {
    await importFeatures(STANDS);
    const second = await importFeatures([
      MOVED_STAND,
      { geometry: buildSquare(9) },
    ]);

    expect(await undoImport(second)).toMatchObject({
      status: 'undone',
      revertedCount: 2,
    });
    expect(await listNames()).toEqual(['1 a', '1 b']);
  });

  it('restores the land uses that it replaced', async () => {
    await importFeatures([buildParcel('Wald;9000|Weg;3000')]);

    await undoImport(
      await importFeatures([buildParcel('Wald;5000|Moor;7000')]),
    );

    const rows = (await listDocuments('landUse')).map(
      ({ useType, amount }) => `${useType} ${amount}`,
    );
    expect(rows.sort()).toEqual(['forest 0.9', 'track 0.3']);
  });

  it('keeps an object that was edited since', async () => {
    const result = await importFeatures(STANDS);
    const stands = await listDocuments('geoObject');
    for (const stand of stands.filter(({ name }) => name === '1 a')) {
      await company.administrator.save({ ...stand, name: 'Edited' });
    }

    expect(await undoImport(result)).toMatchObject({
      revertedCount: 1,
      keptCount: 1,
    });
    expect(await listNames()).toEqual(['Edited']);
  });
});

describe('permissions', () => {
  it('denies an import that includes a forbidden type, and stores nothing', async () => {
    const role = await company.administrator.save(
      buildRole((subject) => subject !== 'stand'),
    );
    const member = await company.addMember(role);
    const point: TestFeature = {
      geometry: { type: 'Point', coordinates: [8, 48] },
    };
    const { id, choice } = await prepareImport(member, [
      buildGeoJsonFile([point, ...STANDS]),
    ]);

    const response = await member.post(`/imports/${id}/start`).send(choice);

    expect(response.body).toMatchObject({
      error: { code: 'PERMISSION_DENIED', details: { type: 'stand' } },
    });
    expect(await listNames()).toEqual([]);
  });

  it('denies an undo to a role that may not delete', async () => {
    const role = await company.administrator.save(
      buildRole((_subject, action) => action !== 'd'),
    );
    const member = await company.addMember(role);
    const { id } = await importFiles(member, [buildGeoJsonFile(STANDS)]);

    const response = await member.post(`/imports/${id}/undo`);

    expect(response.status).toBe(403);
  });

  it("hides an import from another company's administrator", async () => {
    const { id } = (
      await uploadFiles(company.administrator, [buildGeoJsonFile(STANDS)])
    ).body as ImportDto;
    const stranger = (await TestCompany.register(getServer())).administrator;

    const response = await stranger.get(`/imports/${id}`);

    expect(response.status).toBe(404);
  });
});
