import { buildChangeSet } from '@standbook/domain/src/testing';
import { writeDocuments } from '../src/documents/apply-change-set';
import { runCompanyTransaction } from '../src/documents/company-transaction';
import { setUpServer } from './suite-server';
import type { TestClient } from './test-client';
import { TestCompany } from './test-company';
import { startTestServer, type TestServer } from './test-server';
import { createDeferred, waitUntil } from './wait-until';

const POOL_SIZE = 3;

const getServer = setUpServer({ DATABASE_POOL_SIZE: String(POOL_SIZE) });
let secondServer: TestServer;
let company: TestCompany;
let client: TestClient;
let secondClient: TestClient;

beforeEach(async () => {
  secondServer = await startTestServer({
    DATABASE_URL: getServer().context.config.databaseUrl,
  });
  company = await TestCompany.register(getServer());
  client = company.administrator;
  secondClient = client.withSession({ url: secondServer.url });
});

afterEach(() => secondServer.close());

/** Writes a stand on the second instance, and delays its commit until `commit` is called. */
async function beginSlowWrite(
  name: string,
): Promise<{ commit(): Promise<void> }> {
  const written = createDeferred();
  const released = createDeferred();
  const committed = runCompanyTransaction(
    secondServer.context,
    company.id,
    async (transaction) => {
      await writeDocuments(transaction, [company.buildObject({ name })]);
      written.resolve();
      await released.promise;
    },
  );
  await written.promise;
  return {
    commit() {
      released.resolve();
      return committed;
    },
  };
}

/** Resolves once `count` pushes have asked the first instance for the company's lock. */
async function waitForQueuedPushes(
  spy: jest.SpyInstance,
  count: number,
): Promise<void> {
  await waitUntil(() => spy.mock.calls.length >= count);
  spy.mockRestore();
}

function spyOnCompanyLock(): jest.SpyInstance {
  return jest.spyOn(getServer().context.companyMutex, 'runExclusive');
}

it('does not let the cursor pass a transaction that commits late', async () => {
  const slowWrite = await beginSlowWrite('Slow');
  const lockSpy = spyOnCompanyLock();
  const fastWrite = client.save(company.buildObject({ name: 'Fast' }));
  await waitForQueuedPushes(lockSpy, 1);

  const { cursor } = await client.pull('region');
  await slowWrite.commit();
  await fastWrite;

  expect((await client.pull('region', cursor)).documents).toMatchObject([
    { name: 'Slow' },
    { name: 'Fast' },
  ]);
});

it('delivers every document once to a device that pulls during concurrent commits', async () => {
  const markers = Array.from({ length: 60 }, () =>
    company.buildObject({ type: 'marker' }),
  );
  let isWriting = true;
  const writes = Promise.all(
    markers.map((marker, index) =>
      (index % 2 ? client : secondClient).save(marker),
    ),
  ).finally(() => (isWriting = false));

  const pulledIds: string[] = [];
  let cursor: string | undefined;
  let isLastPull = false;
  while (!isLastPull) {
    isLastPull = !isWriting;
    const page = await secondClient.pull('region', cursor);
    pulledIds.push(...page.documents.map(({ id }) => id));
    cursor = page.cursor;
  }
  await writes;

  expect(pulledIds.toSorted()).toEqual(markers.map(({ id }) => id));
});

it('stores a change set once when both instances receive it together', async () => {
  const stand = company.buildObject();
  const changeSet = buildChangeSet([stand]);

  const outcomes = await Promise.all([
    client.push(changeSet),
    secondClient.push(changeSet),
  ]);

  expect(outcomes).toEqual([['applied'], ['applied']]);
  expect((await client.getHistory(stand.id)).revisions).toHaveLength(1);
});

it("serves another company while more pushes than connections wait for one company's lock", async () => {
  const otherCompany = await TestCompany.register(getServer());
  const slowWrite = await beginSlowWrite('Slow');
  const lockSpy = spyOnCompanyLock();
  const waitingPushes = Array.from({ length: POOL_SIZE * 2 }, () =>
    client.save(company.buildObject()),
  );
  await waitForQueuedPushes(lockSpy, waitingPushes.length);

  const outcomes = await otherCompany.administrator.push(
    buildChangeSet([otherCompany.buildObject()]),
  );

  await slowWrite.commit();
  await Promise.all(waitingPushes);
  expect(outcomes).toEqual(['applied']);
});

describe('a long poll', () => {
  async function startLongPolls(count: number) {
    const { sequence, epoch } = await client.pull('company');
    const responses = Promise.all(
      Array.from({ length: count }, () =>
        client.get('/sync/wait', { companyId: company.id, sequence, epoch }),
      ),
    );
    await waitUntil(
      () => getServer().context.changeNotifier.waiterCount === count,
    );
    return { sequence, responses };
  }

  it('wakes on a commit of another instance', async () => {
    const { sequence, responses } = await startLongPolls(1);

    await secondClient.save(company.buildObject());

    expect((await responses)[0]?.body.sequence).toBeGreaterThan(sequence);
  });

  it('holds no database connection', async () => {
    const { responses } = await startLongPolls(POOL_SIZE * 5);

    const outcomes = await client.push(buildChangeSet([company.buildObject()]));

    await responses;
    expect(outcomes).toEqual(['applied']);
  });
});
