import { eq } from 'drizzle-orm';
import type { ParsedMail } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import request from 'supertest';
import {
  parseWorkbook,
  readSummary,
  receiveReport,
} from '../../test/report-client';
import { setUpServer } from '../../test/suite-server';
import type { TestClient } from '../../test/test-client';
import { TestCompany } from '../../test/test-company';
import { waitUntil } from '../../test/wait-until';
import { jobs, singleUseTokens } from '../database/schema';
import { buildReportJob } from './reports.service';

describe('a report', () => {
  const getServer = setUpServer();
  let company: TestCompany;

  beforeEach(async () => {
    company = await TestCompany.register(getServer());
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
    await receiveReport(getServer(), company.administrator);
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
