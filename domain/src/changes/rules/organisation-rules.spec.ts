import {
  buildActor,
  buildObject,
  buildStoredDocument,
  checkDrafts,
  createTestId,
  TEST_OPERATION_ID,
  TEST_REGION,
} from '../../testing';

const removedRegion = { ...TEST_REGION, deleted: true };
const secondRegion = { ...TEST_REGION, id: createTestId() };

function buildRoleWithMember(builtinKey: 'administrator' | null) {
  const role = buildStoredDocument({
    entity: 'role',
    id: createTestId(),
    name: 'Ranger',
    builtinKey,
    perms: buildActor().role.perms,
  });
  const member = buildStoredDocument({
    entity: 'member',
    id: createTestId(),
    userId: createTestId(),
    email: 'ada@example.com',
    roleId: role.id,
    status: 'active',
  });
  return { role, member };
}

it('removes a region that has only deleted objects', async () => {
  const storedDocuments = [secondRegion, buildObject({ deleted: true })];

  await expect(
    checkDrafts([removedRegion], { storedDocuments }),
  ).resolves.toMatchObject([{ deleted: true }]);
});

it('keeps a region that has objects', async () => {
  const storedDocuments = [secondRegion, buildObject()];

  await expect(
    checkDrafts([removedRegion], { storedDocuments }),
  ).rejects.toMatchObject({ code: 'REGION_NOT_EMPTY' });
});

it('keeps the last region', async () => {
  await expect(checkDrafts([removedRegion])).rejects.toMatchObject({
    code: 'LAST_REGION',
  });
});

it('keeps an operation that has regions', async () => {
  const operation = buildStoredDocument({
    entity: 'operation',
    id: TEST_OPERATION_ID,
    name: 'Upland estate',
  });

  await expect(
    checkDrafts([{ ...operation, deleted: true }], {
      storedDocuments: [operation],
    }),
  ).rejects.toMatchObject({ code: 'OPERATION_NOT_EMPTY' });
});

it('keeps a role that a member has', async () => {
  const { role, member } = buildRoleWithMember(null);

  await expect(
    checkDrafts([{ ...role, deleted: true }], {
      storedDocuments: [role, member],
    }),
  ).rejects.toMatchObject({ code: 'ROLE_IN_USE' });
});

it('keeps the last administrator', async () => {
  const { role, member } = buildRoleWithMember('administrator');

  await expect(
    checkDrafts([{ ...member, status: 'removed' }], {
      actor: { kind: 'system', userId: null },
      storedDocuments: [role, member],
    }),
  ).rejects.toMatchObject({ code: 'LAST_ADMINISTRATOR' });
});
