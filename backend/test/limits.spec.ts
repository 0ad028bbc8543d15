import type { DocumentDraft, LineGeometry } from '@standbook/domain';
import {
  buildChangeSet,
  buildStumpageDraft,
} from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { updateLicence } from '../src/companies/companies.service';
import { uploadFiles } from './import-client';
import { setUpServer } from './suite-server';
import { TestCompany } from './test-company';

const MEGABYTE = 1024 * 1024;

const getServer = setUpServer();
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

async function pushDraft(draft: DocumentDraft): Promise<string | undefined> {
  const [outcome] = await company.administrator.push(buildChangeSet([draft]));
  return outcome;
}

function buildLine(vertexCount: number): LineGeometry {
  return {
    type: 'LineString',
    coordinates: Array.from({ length: vertexCount }, (_, index) => [
      11 + index / 100_000,
      48,
    ]),
  };
}

it.each([
  [0, 'VALIDATION_FAILED'],
  [1, 'applied'],
  [80, 'applied'],
  [81, 'VALIDATION_FAILED'],
])('answers a name of %i characters with %s', async (length, expected) => {
  const name = '€'.repeat(length);

  expect(await pushDraft(company.buildObject({ name }))).toBe(expected);
});

describe.each([
  [20_000, 'applied'],
  [20_001, 'VALIDATION_FAILED'],
])('a text of %i characters', (length, expected) => {
  const text = '€'.repeat(length);

  it(`is ${expected} as notes`, async () => {
    const draft = company.buildObject({ attrs: { notes: text } });

    expect(await pushDraft(draft)).toBe(expected);
  });

  it(`is ${expected} as contract terms`, async () => {
    await updateLicence(getServer().context, company.id, { tier: 'pro' });
    const site = await company.administrator.save(
      company.buildObject({ type: 'fellingSite' }),
    );
    const draft = buildStumpageDraft({
      id: randomUUID(),
      regionId: company.regionId,
      ownerObjectId: site.id,
      paymentTerms: text,
    });

    expect(await pushDraft(draft)).toBe(expected);
  });
});

it.each([
  [50_000, 'applied'],
  [50_001, 'GEOMETRY_TOO_MANY_VERTICES'],
])('answers a line of %i vertices with %s', async (vertexCount, expected) => {
  const geometry = buildLine(vertexCount);
  const draft = company.buildObject({ type: 'forestTrack', geometry });

  expect(await pushDraft(draft)).toBe(expected);
});

describe('a collective workflow', () => {
  function pushWorkflow(objectIds: string[]): Promise<string | undefined> {
    return pushDraft({
      entity: 'workflow',
      id: randomUUID(),
      regionId: company.regionId,
      type: 'huntingMaintenance',
      mode: 'collective',
      objectIds,
    });
  }

  it('is applied with 10,000 objects', async () => {
    const batches = Array.from({ length: 20 }, () =>
      Array.from({ length: 500 }, () =>
        company.buildObject({ type: 'huntingFacility' }),
      ),
    );
    await company.administrator.push(
      ...batches.map((drafts) => buildChangeSet(drafts)),
    );

    expect(await pushWorkflow(batches.flat().map(({ id }) => id))).toBe(
      'applied',
    );
  });

  it('is refused with 10,001 objects', async () => {
    const objectIds = Array.from({ length: 10_001 }, () => randomUUID());

    expect(await pushWorkflow(objectIds)).toBe('VALIDATION_FAILED');
  });
});

it.each([
  [16 * MEGABYTE, 200],
  [16 * MEGABYTE + 1, 413],
])('answers a push of %i bytes with %i', async (byteCount, expectedStatus) => {
  const client = company.administrator;
  const body = JSON.stringify({
    companyId: company.id,
    epoch: (await client.pull('company')).epoch,
    changeSets: [buildChangeSet([company.buildObject()])],
  }).padEnd(byteCount);

  const response = await client.post('/sync/push').type('json').send(body);

  expect(response.status).toBe(expectedStatus);
});

it.each([
  [100 * MEGABYTE, 201],
  [100 * MEGABYTE + 1, 413],
])(
  'answers an import of %i bytes with %i',
  async (byteCount, expectedStatus) => {
    const file = { name: 'a.csv', bytes: new Uint8Array(byteCount) };

    const response = await uploadFiles(company.administrator, [file]);

    expect(response.status).toBe(expectedStatus);
  },
);
