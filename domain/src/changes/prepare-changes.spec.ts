import { createPermissionMatrix, type MemberActor } from '../permissions';
import {
  buildActor,
  buildObject,
  buildObjectDraft,
  buildPoint,
  buildSquare,
  buildStoredDocument,
  checkDrafts,
  createTestId,
  TEST_COMPANY_ID,
  TEST_REGION,
  TEST_REGION_ID,
  TEST_USER_ID,
} from '../testing';

describe('schema checks', () => {
  it('accepts a name of 80 characters', async () => {
    const [stand] = await checkDrafts([
      buildObjectDraft({ name: 'x'.repeat(80) }),
    ]);

    expect(stand).toMatchObject({ name: 'x'.repeat(80) });
  });

  it.each(['', '   ', 'x'.repeat(81)])('rejects the name %j', async (name) => {
    await expect(
      checkDrafts([buildObjectDraft({ name })]),
    ).rejects.toMatchObject({
      code: 'VALIDATION_FAILED',
      details: { path: 'changes.0.document.name' },
    });
  });

  it('rejects a change set that names one document twice', async () => {
    const draft = buildObjectDraft();

    await expect(checkDrafts([draft, draft])).rejects.toMatchObject({
      code: 'VALIDATION_FAILED',
    });
  });

  it('rejects a change set of 501 documents', async () => {
    const drafts = Array.from({ length: 501 }, () => buildObjectDraft());

    await expect(checkDrafts(drafts)).rejects.toMatchObject({
      code: 'VALIDATION_FAILED',
      details: { path: 'changes' },
    });
  });

  it('rejects a stand that is a point', async () => {
    await expect(
      checkDrafts([buildObjectDraft({ geometry: buildPoint() })]),
    ).rejects.toMatchObject({ code: 'GEOMETRY_KIND_MISMATCH' });
  });

  it('rejects a change of object type', async () => {
    const stand = buildObject();
    const parcel = buildObjectDraft({ id: stand.id, type: 'parcel' });

    await expect(
      checkDrafts([parcel], { storedDocuments: [stand] }),
    ).rejects.toMatchObject({ code: 'DOCUMENT_TYPE_CHANGED' });
  });
});

describe('fields that a writer cannot set', () => {
  it('recomputes the area of a changed outline', async () => {
    const stand = buildObject();
    // 0.01 degrees at the equator span 1,113.19 m by 1,105.74 m on WGS 84.
    const geometry = buildSquare({ west: 0, south: 0, sizeDeg: 0.01 });

    const [result] = await checkDrafts([{ ...stand, geometry }], {
      storedDocuments: [stand],
    });

    expect(result).toMatchObject({ areaHa: 123.09, perimeterM: 4438 });
  });

  it('ignores a supplied area', async () => {
    const stand = buildObject();
    const draft = { ...stand, areaHa: 999 };

    const [result] = await checkDrafts([draft], { storedDocuments: [stand] });

    expect(result).toMatchObject({ areaHa: 0.83 });
  });

  it('counts a stand as active forest whatever the draft says', async () => {
    const [stand] = await checkDrafts([
      buildObjectDraft({ activeForest: false }),
    ]);

    expect(stand).toMatchObject({ activeForest: true });
  });

  it('keeps the author when another user edits', async () => {
    const stand = buildObject();
    const actor = { ...buildActor(), userId: createTestId() };

    const [result] = await checkDrafts([stand], {
      actor,
      storedDocuments: [stand],
    });

    expect(result).toMatchObject({
      createdBy: TEST_USER_ID,
      updatedBy: actor.userId,
    });
  });

  it('keeps a document in its region', async () => {
    const stand = buildObject();

    const [result] = await checkDrafts(
      [{ ...stand, regionId: createTestId() }],
      { storedDocuments: [stand] },
    );

    expect(result?.regionId).toBe(TEST_REGION_ID);
  });

  it('keeps the tier and the invoice figures', async () => {
    const company = buildStoredDocument({
      entity: 'company',
      id: TEST_COMPANY_ID,
      name: 'Old',
      lastInvoiceActiveHa: 100,
    });

    const [result] = await checkDrafts(
      [{ ...company, name: 'New', tier: 'pro', lastInvoiceActiveHa: 5 }],
      { storedDocuments: [company] },
    );

    expect(result).toMatchObject({
      name: 'New',
      tier: 'free',
      lastInvoiceActiveHa: 100,
    });
  });

  it('stores a pushed role as a custom role', async () => {
    const { perms } = buildActor().role;

    const [role] = await checkDrafts([
      {
        entity: 'role',
        id: createTestId(),
        name: 'Copy',
        builtin: true,
        builtinKey: 'administrator',
        perms,
      },
    ]);

    expect(role).toMatchObject({ builtin: false, builtinKey: null });
  });

  it('keeps the current content when a stale copy is deleted', async () => {
    const stand = buildObject({ name: 'Current' });

    const [result] = await checkDrafts(
      [{ ...stand, name: 'Stale', deleted: true }],
      { storedDocuments: [stand] },
    );

    expect(result).toMatchObject({ name: 'Current', deleted: true });
  });

  it('takes only status and notes from a role that cannot create workflows', async () => {
    const workflow = buildStoredDocument({
      entity: 'workflow',
      id: createTestId(),
      regionId: TEST_REGION_ID,
      type: 'thinning',
      mode: 'individual',
      objectIds: [createTestId()],
    });
    const draft = {
      ...workflow,
      type: 'survey',
      status: 'done',
      notes: 'Finished',
    } as const;

    const [result] = await checkDrafts([draft], {
      actor: buildActor('fieldWorker'),
      storedDocuments: [workflow],
    });

    expect(result).toMatchObject({
      type: 'thinning',
      status: 'done',
      notes: 'Finished',
    });
  });
});

describe('write permission', () => {
  const permissionDenied = { code: 'PERMISSION_DENIED', status: 403 };

  it('denies a field worker the deletion of a marker', async () => {
    const marker = buildObject({ type: 'marker' });

    await expect(
      checkDrafts([{ ...marker, deleted: true }], {
        actor: buildActor('fieldWorker'),
        storedDocuments: [marker],
      }),
    ).rejects.toMatchObject(permissionDenied);
  });

  it('denies a whole change set for one forbidden type', async () => {
    const drafts = [
      buildObjectDraft({ type: 'calamity' }),
      buildObjectDraft({ type: 'stand' }),
    ];

    await expect(
      checkDrafts(drafts, { actor: buildActor('fieldWorker') }),
    ).rejects.toMatchObject(permissionDenied);
  });

  it('denies a forester the renaming of a region', async () => {
    await expect(
      checkDrafts([{ ...TEST_REGION, name: 'South' }], {
        actor: buildActor('forester'),
      }),
    ).rejects.toMatchObject(permissionDenied);
  });

  it('denies an administrator a change of their own role', async () => {
    const member = buildStoredDocument({
      entity: 'member',
      id: createTestId(),
      userId: TEST_USER_ID,
      email: 'ada@example.com',
      roleId: createTestId(),
      status: 'active',
    });

    await expect(
      checkDrafts([{ ...member, roleId: createTestId() }], {
        storedDocuments: [member],
      }),
    ).rejects.toMatchObject(permissionDenied);
  });

  it('denies a change of a built-in role', async () => {
    const role = buildStoredDocument({
      entity: 'role',
      id: createTestId(),
      name: 'Forester',
      builtin: true,
      ...buildActor('forester').role,
    });

    await expect(
      checkDrafts([{ ...role, name: 'Ranger' }], { storedDocuments: [role] }),
    ).rejects.toMatchObject(permissionDenied);
  });

  it('lets a role that may only delete undo a deletion, without editing', async () => {
    const perms = createPermissionMatrix((_subject, action) => action === 'd');
    const actor: MemberActor = {
      ...buildActor(),
      role: { builtinKey: null, perms },
    };
    const stand = buildObject({ name: 'Original', deleted: true });

    const [result] = await checkDrafts(
      [{ ...stand, name: 'Edited', deleted: false }],
      { actor, storedDocuments: [stand] },
    );

    expect(result).toMatchObject({ name: 'Original', deleted: false });
  });
});
