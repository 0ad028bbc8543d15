import { isEntity } from '@standbook/domain';
import { buildStrip } from '@standbook/domain/src/testing';
import { and, eq, like, lte, sql } from 'drizzle-orm';
import { setUpServer } from '../../test/suite-server';
import { TestCompany } from '../../test/test-company';
import { waitUntil } from '../../test/wait-until';
import { documents, jobs, users } from '../database/schema';
import { recordInvoice } from './invoices.service';

const HOUR_MS = 60 * 60 * 1000;

const getServer = setUpServer();
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

async function invoiceStand(
  areaHa: number,
): Promise<ReturnType<TestCompany['buildObject']>> {
  const stand = await company.administrator.save(
    company.buildObject({ geometry: buildStrip(areaHa) }),
  );
  await recordInvoice(getServer().context, company.id, {
    lastInvoiceDate: '2026-10-01',
    nextRenewalDate: '2027-10-01',
  });
  return stand;
}

function addStand(areaHa: number): Promise<unknown> {
  return company.administrator.save(
    company.buildObject({ geometry: buildStrip(areaHa) }),
  );
}

/** Waits until only jobs that are deferred by hours remain, then returns the user's mails. */
async function listDeliveredMails(
  userId = company.administrator.userId,
): Promise<{ subject?: string; text?: string }[]> {
  const { context, smtpServer } = getServer();
  const isDueSoon = lte(jobs.runAt, new Date(Date.now() + HOUR_MS));
  await waitUntil(
    async () => (await context.database.$count(jobs, isDueSoon)) === 0,
  );
  const [user] = await context.database
    .select()
    .from(users)
    .where(eq(users.id, userId));
  return smtpServer
    .listMails(user?.email ?? '')
    .map(({ subject, text }) => ({ subject, text }));
}

/** Moves the company's notices and deferred jobs into the past. */
async function advanceOneDay(): Promise<void> {
  const { database } = getServer().context;
  const createdAt = new Date(Date.now() - 24 * HOUR_MS).toISOString();
  await database
    .update(documents)
    .set({
      body: sql`json_set(${documents.body}, '$.createdAt', ${createdAt})`,
    })
    .where(
      and(
        eq(documents.companyId, company.id),
        eq(documents.entity, 'licenceEvent'),
      ),
    );
  await database
    .update(jobs)
    .set({ runAt: new Date() })
    .where(like(jobs.payload, `%${company.id}%`));
}

it('sends nothing before the first invoice', async () => {
  await addStand(5);

  expect(await listDeliveredMails()).toEqual([]);
});

it('mails an increase with its figures', async () => {
  await invoiceStand(100);
  await addStand(5);

  const [mail] = await listDeliveredMails();

  expect(mail?.subject).toBe('Licence increase: Berger Forst');
  expect(mail?.text).toContain(
    'Active forest area: 105.00\u00a0ha\nArea invoiced: 100.00\u00a0ha\nChange: +5.00\u00a0ha',
  );
});

it('records each notice as a licence event', async () => {
  const stand = await invoiceStand(100);
  await company.administrator.save({ ...stand, geometry: buildStrip(98.45) });
  await listDeliveredMails();

  const page = await company.administrator.pull('company');

  expect(
    page.documents.filter((document) => isEntity(document, 'licenceEvent')),
  ).toMatchObject([{ kind: 'plannedReduction', activeHa: 98.45 }]);
});

it('mails administrators only, each in their language', async () => {
  const german = await company.addMember('administrator');
  const forester = await company.addMember('forester');
  await getServer()
    .context.database.update(users)
    .set({ language: 'de' })
    .where(eq(users.id, german.userId));
  await invoiceStand(100);
  await addStand(5);

  expect(await listDeliveredMails(german.userId)).toMatchObject([
    { subject: 'Lizenzerhöhung: Berger Forst' },
  ]);
  expect(await listDeliveredMails(forester.userId)).toEqual([]);
});

it('sends one notice of each kind, and no more for 50 quick edits', async () => {
  const { administrator } = company;
  let stand = await administrator.save({
    ...(await invoiceStand(100)),
    geometry: buildStrip(105),
  });
  await listDeliveredMails();
  stand = await administrator.save({ ...stand, geometry: buildStrip(95) });
  await listDeliveredMails();

  for (let index = 1; index <= 50; index += 1) {
    const areaHa = index % 2 === 0 ? 100 + index : 100 - index;
    stand = await administrator.save({
      ...stand,
      geometry: buildStrip(areaHa),
    });
  }

  expect(await listDeliveredMails()).toMatchObject([
    { subject: 'Licence increase: Berger Forst' },
    { subject: 'Licence reduction planned: Berger Forst' },
  ]);
});

it('combines further changes into one notice a day later', async () => {
  await invoiceStand(100);
  await addStand(5);
  await listDeliveredMails();
  await addStand(1);
  await addStand(2);
  await listDeliveredMails();

  await advanceOneDay();

  const mails = await listDeliveredMails();
  expect(mails.map(({ text }) => text?.match(/Change: (\S+)/)?.[1])).toEqual([
    '+5.00',
    '+8.00',
  ]);
});
