import type { DraftOf } from '@standbook/domain';
import { buildChangeSet } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { setUpServer } from './suite-server';
import type { TestClient } from './test-client';
import { TestCompany } from './test-company';

const getServer = setUpServer();
let company: TestCompany;
let otherCompany: TestCompany;
let stand: DraftOf<'geoObject'>;
let mediaId: string;
let epoch: string;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
  otherCompany = await TestCompany.register(getServer());
  stand = await company.administrator.save(
    company.buildObject({ name: 'Private' }),
  );
  const photo = await company.administrator.save(company.buildPhoto(stand));
  mediaId = photo.attachmentId;
  await company.administrator
    .uploadFile({ id: mediaId, documentId: photo.id })
    .expect(201);
  ({ epoch } = await company.administrator.pull('company'));
});

/** Calls every route that serves the company, and returns the error codes. */
async function requestCompanyRoutes(client: TestClient) {
  const { id: companyId, regionId } = company;
  const requests = {
    pullCompany: client.get('/sync/pull', { companyId }),
    pullRegion: client.get('/sync/pull', { regionId }),
    push: client.post('/sync/push').send({
      companyId,
      epoch,
      changeSets: [buildChangeSet([company.buildObject()])],
    }),
    wait: client.get('/sync/wait', { companyId, epoch, sequence: 0 }),
    history: client.get(`/documents/${stand.id}/history`, { companyId }),
    upload: client.uploadFile({ companyId }),
    download: client.get(`/media/${mediaId}`),
  };
  return Object.fromEntries(
    await Promise.all(
      Object.entries(requests).map(async ([name, request]) => [
        name,
        (await request).body.error?.code,
      ]),
    ),
  );
}

it("refuses every route to another company's administrator", async () => {
  expect(await requestCompanyRoutes(otherCompany.administrator)).toEqual({
    pullCompany: 'NOT_A_MEMBER',
    pullRegion: 'NOT_FOUND',
    push: 'NOT_A_MEMBER',
    wait: 'NOT_A_MEMBER',
    history: 'NOT_A_MEMBER',
    upload: 'NOT_A_MEMBER',
    download: 'NOT_FOUND',
  });
});

it('refuses every route to a removed member', async () => {
  const forester = await company.addMember('forester');
  await company.removeMember(forester);

  expect(await requestCompanyRoutes(forester)).toEqual({
    pullCompany: 'NOT_A_MEMBER',
    pullRegion: 'NOT_A_MEMBER',
    push: 'NOT_A_MEMBER',
    wait: 'NOT_A_MEMBER',
    history: 'NOT_A_MEMBER',
    upload: 'NOT_A_MEMBER',
    download: 'NOT_FOUND',
  });
});

it("finds no history for another company's document under the caller's own company", async () => {
  const response = await otherCompany.administrator.requestHistory(stand.id);

  expect(response.status).toBe(404);
});

it("rejects a document in another company's region", async () => {
  const outcomes = await otherCompany.administrator.push(
    buildChangeSet([company.buildObject()]),
  );

  expect(outcomes).toEqual(['REFERENCE_NOT_FOUND']);
});

it("rejects a reference to another company's document", async () => {
  const marker = otherCompany.buildObject({
    type: 'marker',
    parentId: stand.id,
  });

  expect(
    await otherCompany.administrator.push(buildChangeSet([marker])),
  ).toEqual(['REFERENCE_NOT_FOUND']);
});

it('leaves a document alone when another company pushes the same id', async () => {
  await otherCompany.administrator.save(
    otherCompany.buildObject({ id: stand.id, name: 'Foreign' }),
  );

  expect(await company.administrator.pullDocument(stand)).toMatchObject({
    name: 'Private',
  });
});

it("refuses an upload under another company's media id", async () => {
  const response = await otherCompany.administrator.uploadFile({
    id: mediaId,
    documentId: randomUUID(),
  });

  expect(response.body.error.code).toBe('MEDIA_ID_CONFLICT');
});
