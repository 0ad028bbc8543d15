import { DomainError } from '@standbook/domain';
import { buildChangeSet, buildSquare } from '@standbook/domain/src/testing';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { setUpServer } from '../../test/suite-server';
import type { TestClient } from '../../test/test-client';
import { TestCompany } from '../../test/test-company';
import type { WriteListener } from '../documents/company-transaction';

const getServer = setUpServer({ LOG_LEVEL: 'silent' });
let company: TestCompany;
let client: TestClient;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
  client = company.administrator;
});

afterEach(() => jest.restoreAllMocks());

/** Runs `failure` after the next write, before its commit. */
function injectFailureOnce(failure: WriteListener): void {
  const { context } = getServer();
  const listener = jest.fn().mockImplementationOnce(failure);
  jest.replaceProperty(context, 'writeListeners', [
    ...context.writeListeners,
    listener,
  ]);
}

async function countRegionDocuments(): Promise<number> {
  return (await client.pull('region')).documents.length;
}

describe('a repeated change set', () => {
  it('gets its first result and changes nothing', async () => {
    const changeSet = buildChangeSet([company.buildObject()]);
    await client.push(changeSet);
    const { sequence } = await client.pull('region');

    expect(await client.push(changeSet)).toEqual(['applied']);
    expect(await client.pull('region')).toMatchObject({ sequence });
  });

  it('gets its first rejection although it would now be valid', async () => {
    const parent = company.buildObject();
    const changeSet = buildChangeSet([
      company.buildObject({ type: 'marker', parentId: parent.id }),
    ]);
    const firstResponse = await client.sendPush([changeSet]);
    await client.save(parent);

    const secondResponse = await client.sendPush([changeSet]);

    expect(secondResponse.body.results[0].error.code).toBe(
      'REFERENCE_NOT_FOUND',
    );
    expect(secondResponse.body).toEqual(firstResponse.body);
  });
});

describe('a rejection', () => {
  it('extends along the chain of edits made on top of it, and no further', async () => {
    const stand = company.buildObject();
    const invalid = buildChangeSet([{ ...stand, name: '' }]);
    const second = buildChangeSet([{ ...stand, rev: invalid.id }]);
    const third = buildChangeSet([{ ...stand, rev: second.id }]);

    const outcomes = await client.push(
      invalid,
      second,
      third,
      buildChangeSet([company.buildObject()]),
    );

    expect(outcomes).toEqual([
      'VALIDATION_FAILED',
      'BASE_REVISION_REJECTED',
      'BASE_REVISION_REJECTED',
      'applied',
    ]);
  });

  it('results from two edits that are each valid alone but not together', async () => {
    const firstRegion = company.getInitialDocument('region');
    const secondRegion = await client.save(company.buildRegion());

    const outcomes = await client.push(
      buildChangeSet([{ ...firstRegion, deleted: true }]),
      buildChangeSet([{ ...secondRegion, deleted: true }]),
    );

    expect(outcomes).toEqual(['applied', 'LAST_REGION']);
  });

  it('by a write listener undoes the write', async () => {
    injectFailureOnce(() => Promise.reject(new DomainError('NOT_FOUND')));

    expect(await client.push(buildChangeSet([company.buildObject()]))).toEqual([
      'NOT_FOUND',
    ]);
    expect(await countRegionDocuments()).toBe(0);
  });

  it('follows an unexpected error, so that the queue goes on', async () => {
    injectFailureOnce(() => Promise.reject(new TypeError('A defect')));

    const outcomes = await client.push(
      buildChangeSet([company.buildObject()]),
      buildChangeSet([company.buildObject()]),
    );

    expect(outcomes).toEqual(['INTERNAL_ERROR', 'applied']);
  });
});

describe('a database connection that is lost before the commit', () => {
  const killConnection: WriteListener = async ({ executor }) => {
    await executor.execute(sql`kill connection_id()`);
  };

  function buildNineTrees() {
    return buildChangeSet(
      Array.from({ length: 9 }, () =>
        company.buildObject({ type: 'habitatTree' }),
      ),
    );
  }

  it('answers 503 and stores nothing', async () => {
    injectFailureOnce(killConnection);

    const response = await client.sendPush([buildNineTrees()]);

    expect(response.status).toBe(503);
    expect(await countRegionDocuments()).toBe(0);
  });

  it('lets the same change set succeed on the next push', async () => {
    const changeSet = buildNineTrees();
    injectFailureOnce(killConnection);
    await client.sendPush([changeSet]);

    expect(await client.push(changeSet)).toEqual(['applied']);
    expect(await countRegionDocuments()).toBe(9);
  });
});

describe('the fields that the server owns', () => {
  it('include author, company and measurements', async () => {
    const forgedFields = {
      createdBy: randomUUID(),
      updatedBy: randomUUID(),
      companyId: randomUUID(),
      areaHa: 999,
    };

    const stand = await client.save({
      ...company.buildObject(),
      ...forgedFields,
    });

    expect(await client.pullDocument(stand)).toMatchObject({
      createdBy: client.userId,
      updatedBy: client.userId,
      companyId: company.id,
      areaHa: 0.83,
    });
  });

  it('include the region of a stored document', async () => {
    const stand = await client.save(company.buildObject());
    const region = await client.save(company.buildRegion());

    await client.save({ ...stand, regionId: region.id });

    expect(await client.pullDocument(stand)).toMatchObject({
      regionId: company.regionId,
    });
  });

  it('include tier and invoice figures', async () => {
    const document = company.getInitialDocument('company');

    await client.save({
      ...document,
      name: 'Renamed',
      tier: 'pro',
      lastInvoiceActiveHa: 1,
    });

    expect(await client.pullDocument(document)).toMatchObject({
      name: 'Renamed',
      tier: 'free',
      lastInvoiceActiveHa: null,
    });
  });
});

it('caps an edit time in the future', async () => {
  const stand = await client.save(company.buildObject(), {
    editedAt: '2999-01-01T00:00:00.000Z',
  });

  const { updatedAt } = await client.pullDocument(stand);

  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
});

it('stores text and full-precision coordinates unchanged', async () => {
  const name = "Łąka 🌲 <b>'); DROP --\\";
  const geometry = buildSquare({
    west: 11.123456789012344,
    south: 48.98765432109877,
  });

  const stand = await client.save(company.buildObject({ name, geometry }));

  expect(await client.pullDocument(stand)).toMatchObject({ name, geometry });
});

it.each([
  { documentCount: 500, expected: 'applied' },
  { documentCount: 501, expected: 'VALIDATION_FAILED' },
])(
  'answers $expected to a change set of $documentCount documents',
  async ({ documentCount, expected }) => {
    const drafts = Array.from({ length: documentCount }, () =>
      company.buildObject({ type: 'marker' }),
    );

    expect(await client.push(buildChangeSet(drafts))).toEqual([expected]);
  },
);
