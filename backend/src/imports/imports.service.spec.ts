import { buildGeoJsonFile, type TestFeature } from '../../test/geodata-files';
import {
  importFiles,
  prepareImport,
  uploadFiles,
} from '../../test/import-client';
import {
  importFeatures,
  listDocuments,
  listNames,
  MOVED_STAND,
  STANDS,
} from '../../test/import-fixtures';
import { setUpServer } from '../../test/suite-server';
import { buildRole, TestCompany } from '../../test/test-company';
import type { ImportDto } from './dto/import.dto';
import { runImportJob } from './import-jobs';
import { runImportTransaction } from './import-transaction';
import { updateImport } from './imports.repository';
import { runImport } from './run-import';

const getServer = setUpServer();
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

describe('an import', () => {
  it('stores objects as the member who starts it', async () => {
    const forester = await company.addMember('forester');

    await importFiles(forester, [buildGeoJsonFile(STANDS.slice(0, 1))]);

    expect(await listDocuments(company, 'geoObject')).toMatchObject([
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

    const { account } = await importFeatures(company, [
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
    expect(await listNames(company)).toEqual(['1 a', '1 b']);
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
    expect(await listNames(company)).toEqual([]);
  });

  it('makes a stand the parent of a point that precedes it in the file', async () => {
    await importFeatures(company, [
      { geometry: { type: 'Point', coordinates: [0.0005, 0.0005] } },
      ...STANDS,
    ]);

    const objects = await listDocuments(company, 'geoObject');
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
    await importFeatures(company, STANDS, { mapping: { typesByGeometry } });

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

    expect(await listNames(company)).toHaveLength(250);
  });

  it('is marked as failed once its job has no attempts left', async () => {
    const { administrator } = company;
    const { id } = (
      await uploadFiles(administrator, [buildGeoJsonFile(STANDS)])
    ).body as ImportDto;

    await runImportJob.onFinalFailure(getServer().context, {
      companyId: company.id,
      importId: id,
      userId: administrator.userId,
    });

    expect((await administrator.get(`/imports/${id}`)).body).toMatchObject({
      status: 'failed',
      error: { code: 'INTERNAL_ERROR' },
    });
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
    expect(await listNames(company)).toEqual([]);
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
