import { buildChangeSet } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { setUpServer } from '../../test/suite-server';
import type { TestClient } from '../../test/test-client';
import { buildRole, TestCompany } from '../../test/test-company';

const getServer = setUpServer();
let company: TestCompany;
let client: TestClient;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
  client = company.administrator;
});

function buildObjects(count: number, type: 'marker' | 'parcel' = 'marker') {
  return buildChangeSet(
    Array.from({ length: count }, () => company.buildObject({ type })),
  );
}

it('reports no further page after exactly 500 documents', async () => {
  await client.push(buildObjects(500));

  const { documents, hasMore } = await client.pull('region');

  expect([documents.length, hasMore]).toEqual([500, false]);
});

it('fills a page with 500 readable documents, however many are hidden between them', async () => {
  const fieldWorker = await company.addMember('fieldWorker');
  await client.push(
    buildObjects(300),
    buildObjects(100, 'parcel'),
    buildObjects(201),
  );

  const { documents, hasMore } = await fieldWorker.pull('region');

  expect([documents.length, hasMore]).toEqual([500, true]);
});

it('ends a page once it is past 4 MB, and continues from there', async () => {
  const stand = await client.save(company.buildObject());
  const workflows = Array.from({ length: 80 }, () => ({
    entity: 'workflow' as const,
    id: randomUUID(),
    regionId: company.regionId,
    type: 'survey' as const,
    mode: 'individual' as const,
    objectIds: [stand.id],
    notes: '€'.repeat(20_000),
  }));
  const { cursor } = await client.pull('region');
  await client.push(buildChangeSet(workflows));

  const firstPage = await client.pull('region', cursor);
  const secondPage = await client.pull('region', firstPage.cursor);

  // Each workflow has about 60,500 bytes, so the 70th passes 4,194,304.
  expect([firstPage.documents.length, secondPage.documents.length]).toEqual([
    70, 10,
  ]);
});

it('sends a document again that changed between two pages', async () => {
  const stand = await client.save(company.buildObject());
  await client.push(buildObjects(500));
  const firstPage = await client.pull('region');

  await client.save({ ...stand, name: 'Renamed' });

  const { documents } = await client.pull('region', firstPage.cursor);
  expect(documents).toMatchObject([{ type: 'marker' }, { name: 'Renamed' }]);
});

it('sends only the documents of the requested region', async () => {
  const region = await client.save(company.buildRegion());
  await client.save(company.buildObject({ regionId: region.id }));
  const stand = await client.save(company.buildObject());

  expect((await client.pull('region')).documents).toMatchObject([
    { id: stand.id },
  ]);
});

it.each([
  {
    change: 'withdrawn',
    before: true,
    after: false,
    expectedTypes: ['marker'],
  },
  {
    change: 'granted',
    before: false,
    after: true,
    expectedTypes: ['parcel', 'marker'],
  },
])(
  'resets the scope when a read permission is $change',
  async ({ before, after, expectedTypes }) => {
    const role = await client.save(
      buildRole((subject) => subject !== 'parcel' || before),
    );
    const member = await company.addMember(role);
    await client.push(buildObjects(1, 'parcel'), buildObjects(1));
    const { cursor } = await member.pull('region');

    await client.save({
      ...role,
      perms: buildRole((subject) => subject !== 'parcel' || after).perms,
    });

    expect(await member.pull('region', cursor)).toMatchObject({
      isReset: true,
      documents: expectedTypes.map((type) => ({ type })),
    });
  },
);

it('resets the scope for a cursor that is ahead of the database', async () => {
  const { cursor } = await client.pull('region');

  expect(await client.pull('region', `${cursor}000`)).toMatchObject({
    isReset: true,
  });
});
