import type { DocumentDraft } from '@standbook/domain';
import {
  buildChangeSet,
  buildLandUse,
  buildUsageDraft,
} from '@standbook/domain/src/testing';
import { eq } from 'drizzle-orm';
import ExcelJS, { type Workbook } from 'exceljs';
import type { ParsedMail } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import request from 'supertest';
import { setUpServer } from '../../test/suite-server';
import type { TestClient } from '../../test/test-client';
import { buildRole, TestCompany } from '../../test/test-company';
import type { TestServer } from '../../test/test-server';
import { waitUntil } from '../../test/wait-until';
import { jobs, singleUseTokens, users } from '../database/schema';
import { buildReportJob } from './reports.service';

async function receiveReport(
  server: TestServer,
  client: TestClient,
  body: object = {},
): Promise<ParsedMail> {
  const { companyId } = client.session;
  const [user] = await server.context.database
    .select()
    .from(users)
    .where(eq(users.id, client.userId));
  await client
    .post(`/companies/${companyId}/reports`)
    .send({ scopeId: companyId, language: 'en', ...body })
    .expect(204);
  const findMail = (): ParsedMail | undefined =>
    server.smtpServer
      .listMails(user?.email ?? '')
      .find(({ subject = '' }) => /^(Report|Bericht):/.test(subject));
  await waitUntil(() => findMail() !== undefined);
  return findMail() as ParsedMail;
}

function parseWorkbook(
  bytes: Uint8Array = new Uint8Array(),
): Promise<Workbook> {
  return new ExcelJS.Workbook().xlsx.load(new Uint8Array(bytes).buffer);
}

function readColumn(
  workbook: Workbook,
  sheetName: string,
  header: string,
): unknown[] {
  const worksheet = workbook.getWorksheet(sheetName);
  const headers = worksheet?.getRow(1).values as unknown[];
  return worksheet?.getColumn(headers.indexOf(header)).values.slice(2) ?? [];
}

function readSummary(workbook: Workbook): Record<string, unknown> {
  const rows = workbook.worksheets[0]?.getSheetValues() as unknown[][];
  return Object.fromEntries(
    rows.filter(Boolean).map(([, label, value]) => [label, value]),
  );
}

async function saveAll(
  { administrator }: TestCompany,
  drafts: DocumentDraft[],
): Promise<void> {
  const changeSet = buildChangeSet(
    drafts.map((draft) => ({ ...draft, rev: undefined })),
  );
  expect(await administrator.push(changeSet)).toEqual(['applied']);
}

describe('an attached report', () => {
  const getServer = setUpServer();
  let company: TestCompany;

  beforeEach(async () => {
    company = await TestCompany.register(getServer());
  });

  async function receiveWorkbook(
    client = company.administrator,
    body: object = {},
  ): Promise<Workbook> {
    const { attachments } = await receiveReport(getServer(), client, body);
    return parseWorkbook(attachments[0]?.content);
  }

  it('lists more stands than one batch holds, in natural order', async () => {
    const names = Array.from(
      { length: 300 },
      (_, index) => `Stand ${index + 1}`,
    );
    await saveAll(
      company,
      [...names].reverse().map((name) => company.buildObject({ name })),
    );

    expect(readColumn(await receiveWorkbook(), 'Stands', 'Name')).toEqual([
      ...names,
      'Total',
    ]);
  });

  it('counts neither archived nor deleted stands as active forest area', async () => {
    await saveAll(company, [
      company.buildObject({ name: 'A' }),
      company.buildObject({ name: 'B', archived: true }),
      company.buildObject({ name: 'C', deleted: true }),
    ]);

    const workbook = await receiveWorkbook();

    expect(readColumn(workbook, 'Stands', 'Active forest area (ha)')).toEqual([
      0.83,
      0,
      { formula: 'SUBTOTAL(109,E2:E3)', result: 0.83 },
    ]);
    expect(readSummary(workbook)).toMatchObject({
      'Active forest area (ha)': 0.83,
      Stands: 2,
    });
  });

  it('freezes the header and filters the rows above the totals', async () => {
    await saveAll(company, [company.buildObject()]);

    expect((await receiveWorkbook()).getWorksheet('Stands')).toMatchObject({
      views: [{ state: 'frozen', ySplit: 1 }],
      autoFilter: expect.stringMatching(/^A1:[A-Z]+2$/),
    });
  });

  it('writes costs as dates and euros', async () => {
    const fellingSite = company.buildObject({ type: 'fellingSite' });
    const costs = [10, 20].map<DocumentDraft>((amount, index) => ({
      entity: 'actualCost',
      id: randomUUID(),
      regionId: company.regionId,
      fellingSiteId: fellingSite.id,
      date: `2027-01-0${index + 1}`,
      volumeM3: 1,
      amount,
    }));
    await saveAll(company, [fellingSite, ...costs]);

    const workbook = await receiveWorkbook();

    expect(readColumn(workbook, 'Costs', 'Date')[0]).toEqual(
      new Date('2027-01-01T00:00Z'),
    );
    expect(readColumn(workbook, 'Costs', 'Amount (€)')).toMatchObject([
      0.1,
      0.2,
      { result: 0.3 },
    ]);
  });

  it('lists the land uses of existing parcels in hectares', async () => {
    const parcels = [false, true].map((deleted) =>
      company.buildObject({ type: 'parcel', deleted }),
    );
    await saveAll(company, [
      ...parcels,
      ...parcels.map((parcel) => buildLandUse(parcel)),
    ]);

    expect(
      readColumn(await receiveWorkbook(), 'Land uses', 'Area (ha)'),
    ).toMatchObject([0.5, { result: 0.5 }]);
  });

  it('lists a usage contract with its rent in euros', async () => {
    const parcel = company.buildObject({ type: 'parcel' });
    const landUse = buildLandUse(parcel);
    const contract = buildUsageDraft({
      regionId: company.regionId,
      ownerObjectId: parcel.id,
      landUseId: landUse.id,
      rent: 45_050,
    });
    await saveAll(company, [parcel, landUse, contract]);

    expect(
      readColumn(await receiveWorkbook(), 'Contracts', 'Net rent (€)'),
    ).toEqual([450.5]);
  });

  it('values a price at its estimated volume', async () => {
    const fellingSite = company.buildObject({ type: 'fellingSite' });
    await saveAll(company, [
      fellingSite,
      {
        entity: 'priceListItem',
        id: randomUUID(),
        regionId: company.regionId,
        fellingSiteId: fellingSite.id,
        assortment: 'Beech sawlog B',
        pricePerM3: 11_200,
        estimatedVolumeM3: 180,
      },
    ]);

    expect(
      readColumn(await receiveWorkbook(), 'Prices', 'Estimated net value (€)'),
    ).toMatchObject([20_160, { result: 20_160 }]);
  });

  it('covers only the requested region', async () => {
    const region = company.buildRegion();
    await saveAll(company, [
      region,
      company.buildObject({ name: 'North' }),
      company.buildObject({ name: 'South', regionId: region.id }),
    ]);

    const workbook = await receiveWorkbook(company.administrator, {
      scopeId: region.id,
    });

    expect(readColumn(workbook, 'Stands', 'Name')).toEqual(['South', 'Total']);
  });

  it('uses the requested language', async () => {
    await saveAll(company, [
      company.buildObject({ type: 'habitatTree', attrs: { species: 'BU' } }),
    ]);

    const workbook = await receiveWorkbook(company.administrator, {
      language: 'de',
    });

    expect(readColumn(workbook, 'Habitatbäume', 'Baumart')).toEqual([
      'Rotbuche',
    ]);
  });

  describe('for a role that reads only markers and workflows', () => {
    let workbook: Workbook;

    beforeEach(async () => {
      const role = buildRole(
        (subject) => subject === 'marker' || subject === 'workflow',
      );
      const stand = company.buildObject({ name: 'Hidden stand' });
      const marker = company.buildObject({
        type: 'marker',
        name: 'Gate',
        parentId: stand.id,
      });
      await saveAll(company, [
        role,
        stand,
        marker,
        {
          entity: 'workflow',
          id: randomUUID(),
          regionId: company.regionId,
          type: 'survey',
          mode: 'collective',
          objectIds: [stand.id, marker.id],
        },
      ]);
      workbook = await receiveWorkbook(await company.addMember(role));
    });

    it('has no other sheets', () => {
      expect(workbook.worksheets.map(({ name }) => name)).toEqual([
        'Summary',
        'Markers',
        'Workflows',
      ]);
    });

    it('names no stand as a parent or target', () => {
      const text = JSON.stringify(
        workbook.worksheets.map((worksheet) => worksheet.getSheetValues()),
      );

      expect(readColumn(workbook, 'Workflows', 'Objects')).toEqual(['Gate']);
      expect(text).not.toContain('Hidden stand');
    });
  });

  it('refuses a region of another company', async () => {
    const otherCompany = await TestCompany.register(getServer());

    await company.administrator
      .post(`/companies/${company.id}/reports`)
      .send({ scopeId: otherCompany.regionId, language: 'en' })
      .expect(404);
  });

  it('deletes the file when its retention ends', async () => {
    const { config, database } = getServer().context;
    const listFiles = (): Promise<string[]> =>
      readdir(path.join(config.mediaDirectory, company.id));
    await receiveWorkbook();
    expect(await listFiles()).toHaveLength(1);

    await database
      .update(jobs)
      .set({ runAt: new Date(0) })
      .where(eq(jobs.kind, 'deleteReport'));

    await waitUntil(async () => (await listFiles()).length === 0);
  });
});

describe('a report above the attachment limit', () => {
  const getServer = setUpServer({ REPORT_ATTACHMENT_LIMIT_BYTES: '1000' });
  let company: TestCompany;
  let forester: TestClient;
  let mail: ParsedMail;

  beforeEach(async () => {
    company = await TestCompany.register(getServer());
    forester = await company.addMember('forester');
    mail = await receiveReport(getServer(), forester);
  });

  function openLink(): request.Test {
    return request(getServer().url).get(
      /\/reports\/\w+/.exec(mail.text ?? '')?.[0] ?? '',
    );
  }

  it('comes as a link that works more than once', async () => {
    await openLink().expect(200);
    const response = await openLink().responseType('blob').expect(200);

    expect(mail.attachments).toEqual([]);
    expect(readSummary(await parseWorkbook(response.body))).toMatchObject({
      Company: 'Berger Forst',
    });
  });

  it('explains that the link has expired', async () => {
    await getServer()
      .context.database.update(singleUseTokens)
      .set({ expiresAt: new Date(0) });

    await openLink().expect(410, /This link no longer works/);
  });

  it('ends the link when the requester leaves the company', async () => {
    await company.removeMember(forester);

    await openLink().expect(410);
  });
});

describe('a report that keeps failing', () => {
  const getServer = setUpServer({ LOG_LEVEL: 'silent' });

  it('mails the requester after the last attempt', async () => {
    const { context, smtpServer } = getServer();
    const company = await TestCompany.register(getServer());
    const email = company.getInitialDocument('member').email ?? '';
    const payload = {
      companyId: company.id,
      userId: company.administrator.userId,
      email,
      language: 'en',
      scopeId: randomUUID(), // An unknown scope fails every attempt.
    };

    await context.database.insert(jobs).values({
      kind: buildReportJob.kind,
      payload: JSON.stringify(payload),
      runAt: new Date(0),
      attemptCount: buildReportJob.maxAttemptCount - 1,
    });

    await waitUntil(() => smtpServer.listMails(email).length > 0);
    expect(smtpServer.listMails(email)).toMatchObject([
      { subject: 'Your report could not be created' },
    ]);
  });
});
