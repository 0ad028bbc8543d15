import type { LicenceSnapshot } from '@standbook/domain';
import { buildChangeSet, buildStrip } from '@standbook/domain/src/testing';
import { setUpServer } from '../../test/suite-server';
import type { TestClient } from '../../test/test-client';
import { buildRole, TestCompany } from '../../test/test-company';
import { recordInvoice } from './invoices.service';

const getServer = setUpServer();
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

function invoiceCompany(): Promise<void> {
  return recordInvoice(getServer().context, company.id, {
    lastInvoiceDate: '2026-10-01',
    nextRenewalDate: '2027-10-01',
  });
}

async function getSnapshot(
  client: TestClient = company.administrator,
): Promise<LicenceSnapshot> {
  const response = await client
    .get(`/companies/${company.id}/licence`)
    .expect(200);
  return response.body as LicenceSnapshot;
}

it('counts stands and active other areas that are neither deleted nor archived', async () => {
  const drafts = [
    company.buildObject({ geometry: buildStrip(1) }),
    company.buildObject({
      geometry: buildStrip(2),
      type: 'otherArea',
      activeForest: true,
    }),
    company.buildObject({ geometry: buildStrip(4), type: 'otherArea' }),
    company.buildObject({
      geometry: buildStrip(8),
      type: 'subArea',
      activeForest: true,
    }),
    company.buildObject({ geometry: buildStrip(16), archived: true }),
    company.buildObject({ geometry: buildStrip(32), deleted: true }),
  ];
  await company.administrator.push(buildChangeSet(drafts));

  expect(await getSnapshot()).toMatchObject({
    regions: [{ regionId: company.regionId, activeHa: 3 }],
    changes: [],
  });
});

it('lists each difference from the invoice, largest first', async () => {
  const { administrator } = company;
  const resized = await administrator.save(
    company.buildObject({ name: '33 b', geometry: buildStrip(6) }),
  );
  const removed = await administrator.save(
    company.buildObject({ name: '7 c', geometry: buildStrip(1.55) }),
  );
  const renamed = await administrator.save(company.buildObject());
  await invoiceCompany();
  await administrator.save({ ...resized, geometry: buildStrip(6.35) });
  await administrator.save({ ...removed, deleted: true });
  await administrator.save({ ...renamed, name: '13 a' });
  await administrator.save(
    company.buildObject({ name: '41 a', geometry: buildStrip(6.2) }),
  );

  expect((await getSnapshot()).changes).toMatchObject([
    { name: '41 a', reason: 'added', changeHa: 6.2 },
    { name: '7 c', reason: 'deleted', changeHa: -1.55 },
    { name: '33 b', reason: 'resized', changeHa: 0.35 },
  ]);
});

it('lists nothing after the next invoice', async () => {
  const stand = await company.administrator.save(company.buildObject());
  await invoiceCompany();
  await company.administrator.save({ ...stand, archived: true });
  await invoiceCompany();

  expect(await getSnapshot()).toMatchObject({
    lastInvoiceActiveHa: 0,
    changes: [],
  });
});

it('truncates the list at 100 changes', async () => {
  await invoiceCompany();
  await company.administrator.push(
    buildChangeSet(Array.from({ length: 101 }, () => company.buildObject())),
  );

  const { changes, hasMoreChanges } = await getSnapshot();

  expect([changes.length, hasMoreChanges]).toEqual([100, true]);
});

it.each([
  { readableType: 'otherArea', expectedNames: ['Nursery'] },
  { readableType: 'marker', expectedNames: [] },
])(
  'totals everything but names only what a reader of $readableType may read',
  async ({ readableType, expectedNames }) => {
    const role = await company.administrator.save(
      buildRole((subject) => subject === readableType),
    );
    const member = await company.addMember(role);
    await invoiceCompany();
    await company.administrator.push(
      buildChangeSet([
        company.buildObject({ geometry: buildStrip(5) }),
        company.buildObject({
          name: 'Nursery',
          type: 'otherArea',
          activeForest: true,
          geometry: buildStrip(1),
        }),
      ]),
    );

    const { regions, changes } = await getSnapshot(member);

    expect(regions).toMatchObject([{ activeHa: 6 }]);
    expect(changes.map(({ name }) => name)).toEqual(expectedNames);
  },
);

it("refuses another company's administrator", async () => {
  const { administrator } = await TestCompany.register(getServer());

  const response = await administrator.get(`/companies/${company.id}/licence`);

  expect(response.body).toMatchObject({ error: { code: 'NOT_A_MEMBER' } });
});
