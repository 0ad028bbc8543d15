import { buildChangeSet } from '@standbook/domain/src/testing';
import { strFromU8, unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { importFiles } from '../../test/import-client';
import { listDocuments } from '../../test/import-fixtures';
import { setUpServer } from '../../test/suite-server';
import type { TestClient } from '../../test/test-client';
import { buildRole, TestCompany } from '../../test/test-company';

const getServer = setUpServer();
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

function requestExport(
  client: TestClient,
  objectIds: string[],
  format = 'gpx',
): Test {
  return client
    .post(`/companies/${company.id}/exports`)
    .send({ format, objectIds });
}

function requestArchive(client: TestClient): Test {
  return client.get(`/companies/${company.id}/archive`);
}

async function readZipEntries(request: Test): Promise<Record<string, string>> {
  const response = await request.responseType('blob').expect(200);
  return Object.fromEntries(
    Object.entries(unzipSync(response.body as Buffer)).map(([name, bytes]) => [
      name,
      strFromU8(bytes),
    ]),
  );
}

describe('export of objects', () => {
  it('refuses an object that the role may not read', async () => {
    const stand = await company.administrator.save(company.buildObject());
    const role = await company.administrator.save(buildRole(() => false));
    const member = await company.addMember(role);

    const response = await requestExport(member, [stand.id]);

    expect(response.body.error.code).toBe('EXPORT_OBJECTS_MISSING');
  });

  it('refuses a selection with an object that has not been synced', async () => {
    const stand = await company.administrator.save(company.buildObject());

    const response = await requestExport(company.administrator, [
      stand.id,
      randomUUID(),
    ]);

    expect(response.body.error.code).toBe('EXPORT_OBJECTS_MISSING');
  });

  it('lists more objects than one page holds, in natural order', async () => {
    const names = Array.from({ length: 110 }, (_, index) => `Stand ${index}`);
    const stands = names
      .toReversed()
      .map((name) => company.buildObject({ name }));
    await company.administrator.push(buildChangeSet(stands));

    const response = await requestExport(
      company.administrator,
      stands.map(({ id }) => id),
      'geojson',
    );

    expect(response.body.features).toMatchObject(
      names.map((name) => ({ properties: { name } })),
    );
  });

  it('gives a Shapefile whose import has the texts of more than 254 bytes', async () => {
    const attrs = {
      notes: 'ö'.repeat(200),
      extraDetails: { 'Survey report': 'x'.repeat(300) },
    };
    const stand = await company.administrator.save(
      company.buildObject({ attrs }),
    );
    const otherCompany = await TestCompany.register(getServer());

    const response = await requestExport(
      company.administrator,
      [stand.id],
      'shapefile',
    ).responseType('blob');
    await importFiles(otherCompany.administrator, [
      { name: 'export.zip', bytes: response.body as Buffer },
    ]);

    expect(await listDocuments(otherCompany, 'geoObject')).toMatchObject([
      { attrs },
    ]);
  });
});

describe('archive', () => {
  it('holds each document once, across pages', async () => {
    const stands = Array.from({ length: 210 }, () => company.buildObject());
    await company.administrator.push(buildChangeSet(stands));

    const entries = await readZipEntries(requestArchive(company.administrator));

    expect(
      entries['documents.ndjson']?.match(/"entity":"geoObject"/g),
    ).toHaveLength(210);
  });

  it('holds the files under their attachment ids', async () => {
    const { administrator } = company;
    const stand = await administrator.save(company.buildObject());
    const { id, attachmentId } = await administrator.save(
      company.buildPhoto(stand),
    );
    await administrator
      .uploadFile({ id: attachmentId, documentId: id })
      .expect(201);

    const entries = await readZipEntries(requestArchive(administrator));

    expect(entries[`files/${attachmentId}.pdf`]).toMatch(/^%PDF/);
  });

  it('is refused to a forester', async () => {
    const response = await requestArchive(await company.addMember('forester'));

    expect(response.body.error.code).toBe('PERMISSION_DENIED');
  });
});

it("refuses both routes to another company's administrator", async () => {
  const stand = await company.administrator.save(company.buildObject());
  const { administrator } = await TestCompany.register(getServer());

  const responses = [
    await requestExport(administrator, [stand.id]),
    await requestArchive(administrator),
  ];

  expect(responses.map(({ body }) => body.error.code)).toEqual([
    'NOT_A_MEMBER',
    'NOT_A_MEMBER',
  ]);
});
