import type { Member } from '@standbook/domain';
import { buildChangeSet } from '@standbook/domain/src/testing';
import { setUpServer } from '../../test/suite-server';
import type { TestClient } from '../../test/test-client';
import { TestCompany } from '../../test/test-company';

const getServer = setUpServer();
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

/** Returns `removed` or the error code. */
async function requestRemoval(
  client: TestClient,
  member: Member,
  companyId = member.companyId,
): Promise<string> {
  const response = await client.delete(
    `/companies/${companyId}/members/${member.id}`,
  );
  return response.ok ? 'removed' : (response.body.error.code as string);
}

async function pushDemotion(
  client: TestClient,
  member: Member,
): Promise<string[]> {
  const roleId = company.getRoleId('forester');
  return client.push(buildChangeSet([{ ...member, roleId }]));
}

it('lets a member leave', async () => {
  const forester = await company.addMember('forester');

  await requestRemoval(forester, await company.getMember(forester));

  const { body } = await forester.get('/auth/session');
  expect(body.companyIds).toEqual([]);
});

it('does not let a forester remove a colleague', async () => {
  const forester = await company.addMember('forester');
  const colleague = await company.getMember(
    await company.addMember('contractor'),
  );

  expect(await requestRemoval(forester, colleague)).toBe('PERMISSION_DENIED');
});

it("refuses another company's administrator under either company's id", async () => {
  const { administrator, id } = await TestCompany.register(getServer());
  const member = await company.getMember(await company.addMember('forester'));

  expect([
    await requestRemoval(administrator, member),
    await requestRemoval(administrator, member, id),
  ]).toEqual(['NOT_A_MEMBER', 'NOT_FOUND']);
});

it("ignores a push that sets a removed member's status to active", async () => {
  const forester = await company.addMember('forester');
  await company.removeMember(forester);
  const member = await company.getMember(forester);

  await company.administrator.save({ ...member, status: 'active' as const });

  expect((await company.getMember(forester)).status).toBe('removed');
});

describe('the last administrator', () => {
  it('cannot leave', async () => {
    await company.addMember('forester');

    expect(
      await requestRemoval(
        company.administrator,
        company.getInitialDocument('member'),
      ),
    ).toBe('LAST_ADMINISTRATOR');
  });

  it('cannot demote themselves', async () => {
    expect(
      await pushDemotion(
        company.administrator,
        company.getInitialDocument('member'),
      ),
    ).toEqual(['PERMISSION_DENIED']);
  });

  it.each([
    ['remove', requestRemoval],
    ['demote', pushDemotion],
  ])(
    'remains when two administrators %s each other at once',
    async (_, send) => {
      const secondAdministrator = await company.addMember('administrator');
      const secondMember = await company.getMember(secondAdministrator);

      await Promise.all([
        send(company.administrator, secondMember),
        send(secondAdministrator, company.getInitialDocument('member')),
      ]);

      const administrators = (await company.listMembers()).filter(
        ({ roleId, status }) =>
          status === 'active' && roleId === company.getRoleId('administrator'),
      );
      expect(administrators).toHaveLength(1);
    },
  );
});
