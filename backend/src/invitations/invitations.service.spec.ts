import request, { type Test } from 'supertest';
import { expireTokens, waitForCodeMail } from '../../test/single-use-codes';
import { setUpServer } from '../../test/suite-server';
import type { TestClient } from '../../test/test-client';
import {
  buildRole,
  createTestEmail,
  TEST_PASSWORD,
  TestCompany,
} from '../../test/test-company';

const getServer = setUpServer();
let company: TestCompany;
let email: string;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
  email = createTestEmail();
});

function sendInvitation(
  overrides: object = {},
  client: TestClient = company.administrator,
): Test {
  return client.post(`/companies/${company.id}/invitations`).send({
    email,
    roleId: company.getRoleId('fieldWorker'),
    language: 'en',
    ...overrides,
  });
}

/** Invites `email` and returns the code that arrives. */
async function obtainCode(): Promise<string> {
  const { smtpServer } = getServer();
  const mailIndex = smtpServer.listMails(email).length;
  await sendInvitation().expect(204);
  return (await waitForCodeMail(smtpServer, email, mailIndex)).code;
}

function registerWithCode(code: string): Test {
  return request(getServer().url).post('/invitations/register').send({
    code,
    name: 'Mira Vogel',
    password: TEST_PASSWORD,
    language: 'en',
  });
}

/** Registers another company, and makes its administrator the invited address. */
async function registerInvitee(): Promise<TestClient> {
  const otherCompany = await TestCompany.register(getServer());
  email = otherCompany.getInitialDocument('member').email ?? '';
  return otherCompany.administrator;
}

describe('a code', () => {
  it('makes a new user an active member with the invited role', async () => {
    await registerWithCode(await obtainCode()).expect(201);

    expect(await company.listMembers()).toContainEqual(
      expect.objectContaining({
        email,
        name: 'Mira Vogel',
        roleId: company.getRoleId('fieldWorker'),
        status: 'active',
      }),
    );
  });

  it('is accepted in lower case and without hyphens', async () => {
    const code = (await obtainCode()).toLowerCase().replaceAll('-', '');

    expect((await registerWithCode(` ${code} `)).status).toBe(201);
  });

  it('works for one of two simultaneous requests', async () => {
    const code = await obtainCode();

    const responses = await Promise.all([
      registerWithCode(code),
      registerWithCode(code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 410]);
  });

  it('is refused after its expiry', async () => {
    const code = await obtainCode();
    await expireTokens(getServer().context.database);

    expect((await registerWithCode(code)).status).toBe(410);
  });

  it('is refused after the invitation was sent again', async () => {
    const firstCode = await obtainCode();
    await obtainCode();

    expect((await registerWithCode(firstCode)).status).toBe(410);
  });

  it('is refused after the invitation was withdrawn', async () => {
    const code = await obtainCode();
    const members = await company.listMembers();
    const invited = members.find(({ status }) => status === 'invited');
    await company.administrator
      .delete(`/companies/${company.id}/members/${invited?.id}`)
      .expect(204);

    expect((await registerWithCode(code)).status).toBe(410);
  });

  it('gives an existing user a second company', async () => {
    const invitee = await registerInvitee();
    const code = await obtainCode();

    await invitee.post('/invitations/accept').send({ code }).expect(204);

    const { body } = await invitee.get('/auth/session');
    expect(body.companyIds).toEqual(
      [company.id, invitee.session.companyId].sort(),
    );
  });

  it('does not sign in to an existing account', async () => {
    await registerInvitee();

    const { body } = await registerWithCode(await obtainCode());

    expect(body.error.code).toBe('EMAIL_ALREADY_REGISTERED');
  });

  it('is refused to a user with another address', async () => {
    const code = await obtainCode();
    const otherUser = await registerInvitee();

    const { body } = await otherUser.post('/invitations/accept').send({ code });

    expect(body.error.code).toBe('INVITATION_EMAIL_MISMATCH');
  });

  it('brings a removed member back', async () => {
    const forester = await company.addMember('forester');
    email = (await company.getMember(forester)).email ?? '';
    await company.removeMember(forester);
    const code = await obtainCode();

    await forester.post('/invitations/accept').send({ code }).expect(204);

    const { body } = await forester.get('/auth/session');
    expect(body.companyIds).toEqual([company.id]);
  });
});

describe('the mail', () => {
  it("is in an existing user's own language", async () => {
    const invitee = await registerInvitee();
    await invitee.patch('/account').send({ language: 'de' }).expect(200);
    await sendInvitation({ language: 'en' });

    const { subject } = await waitForCodeMail(getServer().smtpServer, email);

    expect(subject).toBe('Einladung zu Berger Forst in Standbook');
  });

  it('links to a web page that opens the app with the code', async () => {
    await sendInvitation();
    const { text, code } = await waitForCodeMail(getServer().smtpServer, email);
    const { pathname, search } = new URL(text?.match(/^http\S+/m)?.[0] ?? '');

    const page = await request(getServer().url).get(pathname + search);

    expect(page.text).toContain(`href="standbook://join?code=${code}"`);
  });
});

describe('inviting', () => {
  it('is refused to a member who is not an administrator', async () => {
    const forester = await company.addMember('forester');

    const { body } = await sendInvitation({}, forester);

    expect(body.error.code).toBe('PERMISSION_DENIED');
  });

  it("is refused to another company's administrator", async () => {
    const otherCompany = await TestCompany.register(getServer());

    const { body } = await sendInvitation({}, otherCompany.administrator);

    expect(body.error.code).toBe('NOT_A_MEMBER');
  });

  it("is refused with another company's role", async () => {
    const otherCompany = await TestCompany.register(getServer());

    const { body } = await sendInvitation({
      roleId: otherCompany.getRoleId('administrator'),
    });

    expect(body.error.code).toBe('REFERENCE_NOT_FOUND');
  });

  it('is refused with a role that was deleted after the member left', async () => {
    const role = await company.administrator.save(buildRole(() => true));
    const member = await company.addMember(role);
    email = (await company.getMember(member)).email ?? '';
    await company.removeMember(member);
    await company.administrator.save({ ...role, deleted: true });

    const { body } = await sendInvitation({ roleId: role.id });

    expect(body.error.code).toBe('REFERENCE_NOT_FOUND');
  });

  it("is refused for an active member's address", async () => {
    const { body } = await sendInvitation({
      email: company.getInitialDocument('member').email,
    });

    expect(body.error.code).toBe('ALREADY_A_MEMBER');
  });
});
