import type { ParsedMail } from 'mailparser';
import type { Test } from 'supertest';
import { setUpServer } from '../../test/suite-server';
import { TestCompany } from '../../test/test-company';
import { waitUntil } from '../../test/wait-until';

const OPERATOR_EMAIL = 'support@standbook.example';
const SUPPORT_REQUEST = {
  topic: 'problem',
  message: 'The <b>map</b> stays empty.',
  appVersion: '1.4.0',
  platform: 'android 35',
};

const getServer = setUpServer({ OPERATOR_EMAIL });
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

async function waitForOperatorMail(): Promise<ParsedMail | undefined> {
  const findMail = (): ParsedMail | undefined =>
    getServer()
      .smtpServer.listMails(OPERATOR_EMAIL)
      .find(({ text }) => text?.includes(company.id));
  await waitUntil(() => findMail() !== undefined);
  return findMail();
}

function postSupportRequest(body: object = SUPPORT_REQUEST): Test {
  return company.administrator
    .post(`/companies/${company.id}/support-request`)
    .send(body);
}

it('mails a support message with the app version, to be answered directly', async () => {
  await postSupportRequest().expect(204);

  const mail = await waitForOperatorMail();

  expect(mail?.subject).toBe('Support (problem): Berger Forst');
  expect(mail?.text).toContain('App version: 1.4.0');
  expect(mail?.replyTo?.text).toBe(company.getInitialDocument('member').email);
});

it('keeps markup in a message as text', async () => {
  await postSupportRequest().expect(204);

  expect((await waitForOperatorMail())?.html).toContain(
    'The &lt;b&gt;map&lt;/b&gt; stays empty.',
  );
});

it('refuses a blank message', async () => {
  const response = await postSupportRequest({
    ...SUPPORT_REQUEST,
    message: ' ',
  });

  expect(response.body).toMatchObject({ error: { code: 'VALIDATION_FAILED' } });
});

it('mails a Pro request with the command that grants it', async () => {
  const forester = await company.addMember('forester');

  await forester.post(`/companies/${company.id}/pro-request`).expect(204);

  expect((await waitForOperatorMail())?.text).toContain(
    `set-tier ${company.id} pro`,
  );
});

it.each(['pro-request', 'support-request'])(
  "refuses %s for another company's id",
  async (route) => {
    const { administrator } = await TestCompany.register(getServer());

    const response = await administrator
      .post(`/companies/${company.id}/${route}`)
      .send(SUPPORT_REQUEST);

    expect(response.body).toMatchObject({ error: { code: 'NOT_A_MEMBER' } });
  },
);
