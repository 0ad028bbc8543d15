import { eq } from 'drizzle-orm';
import request, { type Test } from 'supertest';
import { addMember } from '../../test/add-member';
import { setUpServer } from '../../test/suite-server';
import type { TestClient } from '../../test/test-client';
import {
  createTestEmail,
  TEST_PASSWORD,
  TestCompany,
} from '../../test/test-company';
import type { UserDto } from '../auth/dto/session.dto';
import { documents, revisions } from '../database/schema';
import { updateProfile } from './profile.service';

const getServer = setUpServer();
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

function requestDeletion(client: TestClient, password = TEST_PASSWORD): Test {
  return client.post('/account/delete').send({ password });
}

/** Returns every current and past document of the company as one text. */
async function readStoredText(): Promise<string> {
  const { database } = getServer().context;
  const rows = await Promise.all(
    [documents, revisions].map((table) =>
      database
        .select({ body: table.body })
        .from(table)
        .where(eq(table.companyId, company.id)),
    ),
  );
  return JSON.stringify(rows);
}

it('shows a changed name to the company', async () => {
  const forester = await company.addMember('forester');

  await forester.patch('/account').send({ name: ' Ben Adler ' }).expect(200);

  expect((await company.getMember(forester)).name).toBe('Ben Adler');
});

it('keeps a name that changed while a language change was in progress', async () => {
  const { administrator } = company;
  const { body: earlierSession } = await administrator.get('/auth/session');
  await administrator
    .patch('/account')
    .send({ name: 'Anna Adler' })
    .expect(200);

  await updateProfile(getServer().context, earlierSession.user as UserDto, {
    language: 'de',
  });

  expect((await administrator.get('/auth/session')).body.user).toMatchObject({
    name: 'Anna Adler',
    language: 'de',
  });
});

describe('deleting an account', () => {
  it('needs the password', async () => {
    const { body } = await requestDeletion(company.administrator, 'incorrect');

    expect(body.error.code).toBe('PASSWORD_INCORRECT');
  });

  it('ends its sessions and its sign-in', async () => {
    const forester = await company.addMember('forester');
    const { email } = await company.getMember(forester);

    await requestDeletion(forester).expect(204);

    const login = await request(getServer().url)
      .post('/auth/login')
      .send({ email, password: TEST_PASSWORD });
    expect(login.status).toBe(401);
    expect((await forester.get('/auth/session')).status).toBe(401);
  });

  it("keeps the company's records", async () => {
    const forester = await company.addMember('forester');
    const stand = await forester.save(company.buildObject({ name: '12 a' }));

    await requestDeletion(forester).expect(204);

    expect(await company.administrator.pullDocument(stand)).toMatchObject({
      name: '12 a',
      deleted: false,
    });
  });

  it("erases a former member's name and address from documents, history and conflicts", async () => {
    const forester = await company.addMember('forester');
    const member = await company.getMember(forester);
    await company.removeMember(forester);
    await company.administrator.save(
      { ...member, roleId: company.getRoleId('contractor') },
      { editedAt: '2020-01-01T00:00:00.000Z' },
    );
    expect(await company.administrator.pullOpenConflicts()).toHaveLength(1);

    await requestDeletion(forester).expect(204);

    const storedText = await readStoredText();
    expect(storedText).not.toContain('Ben Keller');
    expect(storedText).not.toContain(member.email);
  });

  it('is refused to the last administrator while other members remain', async () => {
    await company.addMember('forester');

    const { body } = await requestDeletion(company.administrator);

    expect(body.error).toMatchObject({
      code: 'ACCOUNT_IS_LAST_ADMINISTRATOR',
      details: { companyName: 'Berger Forst' },
    });
  });

  it('changes no other company when it is refused', async () => {
    await company.addMember('forester');
    const otherCompany = await TestCompany.register(getServer());
    await addMember(getServer().context, {
      companyId: otherCompany.id,
      email: company.getInitialDocument('member').email ?? '',
      password: TEST_PASSWORD,
      name: 'Anna Berger',
      roleId: otherCompany.getRoleId('forester'),
    });

    await requestDeletion(company.administrator).expect(409);

    const { body } = await company.administrator.get('/auth/session');
    expect(body.companyIds).toHaveLength(2);
  });

  it("withdraws the open invitations of a company's only member", async () => {
    await company.administrator
      .post(`/companies/${company.id}/invitations`)
      .send({
        email: createTestEmail(),
        roleId: company.getRoleId('forester'),
        language: 'en',
      })
      .expect(204);

    await requestDeletion(company.administrator).expect(204);

    const statuses = (await company.listMembers()).map(({ status }) => status);
    expect(statuses).toEqual(['removed', 'removed']);
  });
});
