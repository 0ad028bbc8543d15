import { eq } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import request from 'supertest';
import { setUpServer } from '../../test/suite-server';
import type { TestClient } from '../../test/test-client';
import { buildRegistration, TestCompany } from '../../test/test-company';
import { sessions } from '../database/schema';
import { addMember } from '../../test/add-member';
import { findUserByEmail } from './users.repository';

const DAY_MS = 24 * 60 * 60 * 1000;

const getServer = setUpServer();

function postJson(path: string, body: object) {
  return request(getServer().url).post(path).send(body);
}

it('stores a bcrypt hash instead of the password', async () => {
  const registration = buildRegistration();
  await postJson('/auth/register', registration);

  const user = await findUserByEmail(
    getServer().context.database,
    registration.email,
  );

  expect(user?.passwordHash).toMatch(/^\$2b\$04\$.{53}$/);
});

it('creates one account from two simultaneous registrations', async () => {
  const registration = buildRegistration();

  const responses = await Promise.all([
    postJson('/auth/register', registration),
    postJson('/auth/register', registration),
  ]);

  expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 409]);
});

it('refuses a password that matches only in its first 72 bytes', async () => {
  const { email, password } = buildRegistration({ password: 'a'.repeat(72) });
  await postJson(
    '/auth/register',
    buildRegistration({ email, password }),
  ).expect(201);

  const response = await postJson('/auth/login', {
    email,
    password: `${password}b`,
  });

  expect(response.status).toBe(401);
});

it('lists both companies of a user who joined a second one', async () => {
  const registration = buildRegistration();
  const { body } = await postJson('/auth/register', registration);
  const company = await TestCompany.register(getServer());
  await addMember(getServer().context, {
    ...registration,
    companyId: company.id,
    roleId: company.getRoleId('forester'),
  });

  const response = await postJson('/auth/login', registration);

  expect(new Set(response.body.companyIds)).toEqual(
    new Set([body.companyIds[0], company.id]),
  );
});

describe('a session', () => {
  let client: TestClient;

  beforeEach(async () => {
    client = (await TestCompany.register(getServer())).administrator;
  });

  async function moveLastUseBack(dayCount: number): Promise<void> {
    const { database } = getServer().context;
    const isOwnSession = eq(sessions.userId, client.userId);
    const [session] = await database
      .select()
      .from(sessions)
      .where(isOwnSession);
    const lastUsedAt = new Date(
      Number(session?.lastUsedAt) - dayCount * DAY_MS,
    );
    await database.update(sessions).set({ lastUsedAt }).where(isOwnSession);
  }

  it('expires 90 days after its last use', async () => {
    await moveLastUseBack(90);

    expect((await client.get('/auth/session')).status).toBe(401);
  });

  it('is extended by each use', async () => {
    await moveLastUseBack(89);
    await client.get('/auth/session');
    await moveLastUseBack(89);

    expect((await client.get('/auth/session')).status).toBe(200);
  });

  it('is refused if its token was signed with another secret', async () => {
    const token = jwt.sign(
      jwt.decode(client.session.token) as object,
      'another secret',
    );

    expect(
      (await client.withSession({ token }).get('/auth/session')).status,
    ).toBe(401);
  });
});
