import { isNotNull } from 'drizzle-orm';
import type { ParsedMail } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { setUpServer } from '../../test/suite-server';
import { PDF_BYTES } from '../../test/test-client';
import { createTestEmail } from '../../test/test-company';
import { waitUntil } from '../../test/wait-until';
import { jobs } from '../database/schema';
import type { JobRow } from '../jobs/jobs.repository';
import { computeSha256, storeFile } from '../media/media-storage';
import type { MailContent } from './mail-layout';
import { enqueueMail, type Mail } from './mail.service';

const CONTENT: MailContent = {
  subject: 'Einladung nach Mühlau',
  heading: 'Willkommen',
  paragraphs: ['Anna hat Sie eingeladen.'],
  code: 'ABCD-EFGH',
  action: { label: 'Beitreten', url: 'https://standbook.example/join' },
};

const getServer = setUpServer({
  JOB_POLL_INTERVAL_MS: '10',
  LOG_LEVEL: 'silent',
});
let recipient: string;

beforeEach(async () => {
  recipient = createTestEmail();
  getServer().smtpServer.refusalCode = null;
  await getServer().context.database.delete(jobs);
});

function enqueueTestMail(overrides: Partial<Mail> = {}): Promise<void> {
  const mail: Mail = {
    to: recipient,
    language: 'de',
    content: CONTENT,
    ...overrides,
  };
  return enqueueMail(getServer().context.database, mail);
}

async function receiveMail(): Promise<ParsedMail | undefined> {
  const { smtpServer } = getServer();
  await waitUntil(() => smtpServer.listMails(recipient).length > 0);
  return smtpServer.listMails(recipient)[0];
}

async function waitForFailedJob(): Promise<JobRow | undefined> {
  const { database } = getServer().context;
  const listFailedJobs = () =>
    database.select().from(jobs).where(isNotNull(jobs.lastError));
  await waitUntil(async () => (await listFailedJobs()).length > 0);
  return (await listFailedJobs())[0];
}

it.each(['html', 'text'] as const)(
  "sends a %s part in the recipient's language",
  async (part) => {
    await enqueueTestMail();

    expect((await receiveMail())?.[part]).toMatch(
      /Willkommen.+eingeladen.+ABCD-EFGH.+https:\/\/standbook\.example\/join.+Gesendet von Standbook/s,
    );
  },
);

it("keeps users' text as text in the HTML part", async () => {
  await enqueueTestMail({ content: { ...CONTENT, paragraphs: ['Łąka <b>'] } });

  expect((await receiveMail())?.html).toContain('Łąka &lt;b&gt;');
});

it('keeps a line break in the subject from starting a header', async () => {
  await enqueueTestMail({
    content: { ...CONTENT, subject: 'Mühlau\r\nX-Injected: yes' },
  });

  expect((await receiveMail())?.headers.has('x-injected')).toBe(false);
});

it('attaches a stored file', async () => {
  const key = { companyId: randomUUID(), sha256: computeSha256(PDF_BYTES) };
  await storeFile(getServer().context.config, key, PDF_BYTES);

  await enqueueTestMail({
    attachments: [
      { ...key, fileName: 'Łąka.pdf', contentType: 'application/pdf' },
    ],
  });

  expect((await receiveMail())?.attachments).toMatchObject([
    { filename: 'Łąka.pdf', content: PDF_BYTES },
  ]);
});

it('delivers the mail after an SMTP outage', async () => {
  const { smtpServer, context } = getServer();
  smtpServer.refusalCode = 451;
  await enqueueTestMail();
  await waitForFailedJob();

  smtpServer.refusalCode = null;
  await context.database
    .update(jobs)
    .set({ runAt: new Date() })
    .where(isNotNull(jobs.runAt));

  expect((await receiveMail())?.subject).toBe('Einladung nach Mühlau');
});

it('stops retrying for a recipient that does not exist', async () => {
  getServer().smtpServer.refusalCode = 550;

  await enqueueTestMail();

  expect(await waitForFailedJob()).toMatchObject({
    runAt: null,
    attemptCount: 1,
  });
});
