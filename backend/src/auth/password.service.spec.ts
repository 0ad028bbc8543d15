import bcrypt from 'bcrypt';
import request, { type Test } from 'supertest';
import { expireTokens, waitForCodeMail } from '../../test/single-use-codes';
import { setUpServer } from '../../test/suite-server';
import {
  createTestEmail,
  TEST_PASSWORD,
  TestCompany,
} from '../../test/test-company';
import { waitUntil } from '../../test/wait-until';
import { jobs } from '../database/schema';

const NEW_PASSWORD = 'a new pass phrase';

const getServer = setUpServer();
let company: TestCompany;
let email: string;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
  email = company.getInitialDocument('member').email ?? '';
});

function postJson(path: string, body: object): Test {
  return request(getServer().url).post(path).send(body);
}

async function obtainResetCode(): Promise<string> {
  await postJson('/auth/forgot-password', { email }).expect(204);
  return (await waitForCodeMail(getServer().smtpServer, email)).code;
}

function submitReset(code: string): Test {
  return postJson('/auth/reset-password', { code, newPassword: NEW_PASSWORD });
}

function submitChange(currentPassword = TEST_PASSWORD): Test {
  return company.administrator
    .post('/auth/change-password')
    .send({ currentPassword, newPassword: NEW_PASSWORD });
}

async function getLoginStatus(password: string): Promise<number> {
  return (await postJson('/auth/login', { email, password })).status;
}

it.each(['/auth/login', '/auth/forgot-password'])(
  'answers %s alike for a known and an unknown address',
  async (path) => {
    const password = 'not the password';

    const known = await postJson(path, { email, password });
    const unknown = await postJson(path, {
      email: createTestEmail(),
      password,
    });

    expect([unknown.status, unknown.text]).toEqual([known.status, known.text]);
  },
);

describe('a reset', () => {
  it('replaces the password', async () => {
    await submitReset(await obtainResetCode()).expect(200);

    expect(await getLoginStatus(TEST_PASSWORD)).toBe(401);
    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
  });

  it('ends the earlier sessions', async () => {
    await submitReset(await obtainResetCode()).expect(200);

    expect((await company.administrator.get('/auth/session')).status).toBe(401);
  });

  it('refuses a used code', async () => {
    const code = await obtainResetCode();
    await submitReset(code).expect(200);

    expect((await submitReset(code)).status).toBe(410);
  });

  it('refuses an expired code', async () => {
    const code = await obtainResetCode();
    await expireTokens(getServer().context.database);

    expect((await submitReset(code)).status).toBe(410);
  });

  it('refuses a code from before a password change', async () => {
    const code = await obtainResetCode();
    await submitChange().expect(204);

    expect((await submitReset(code)).status).toBe(410);
  });
});

describe('reset mails to one address', () => {
  async function requestResets(requestCount: number): Promise<void> {
    const { database } = getServer().context;
    await Promise.all(
      Array.from({ length: requestCount }, () =>
        postJson('/auth/forgot-password', { email }).expect(204),
      ),
    );
    await waitUntil(
      async () => (await database.select().from(jobs)).length === 0,
    );
  }

  it('stop after three, even for simultaneous requests', async () => {
    await requestResets(6);

    expect(getServer().smtpServer.listMails(email)).toHaveLength(3);
  });

  it('resume once the earlier codes have expired', async () => {
    await requestResets(3);
    await expireTokens(getServer().context.database);

    await requestResets(1);

    expect(getServer().smtpServer.listMails(email)).toHaveLength(4);
  });
});

describe('a password change', () => {
  afterEach(() => jest.restoreAllMocks());

  it('refuses a sign-in that is comparing the old password meanwhile', async () => {
    const compare: jest.SpyInstance = jest.spyOn(bcrypt, 'compare');
    compare.mockImplementationOnce(async () => {
      await submitChange().expect(204);
      return true;
    });

    expect(await getLoginStatus(TEST_PASSWORD)).toBe(401);
  });

  it('needs the current password', async () => {
    const { body } = await submitChange('not the password');

    expect(body.error.code).toBe('PASSWORD_INCORRECT');
  });

  it('ends the other sessions and keeps its own', async () => {
    const { body } = await postJson('/auth/login', {
      email,
      password: TEST_PASSWORD,
    });
    const otherDevice = company.administrator.withSession({
      token: body.token as string,
    });

    await submitChange().expect(204);

    expect((await otherDevice.get('/auth/session')).status).toBe(401);
    expect((await company.administrator.get('/auth/session')).status).toBe(200);
  });
});
