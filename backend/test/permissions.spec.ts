import {
  OBJECT_TYPES,
  PERMISSION_ACTIONS,
  PERMISSION_SUBJECTS,
  type DocumentDraft,
  type DraftOf,
  type PermissionSubject,
} from '@standbook/domain';
import {
  buildChangeSet,
  buildStumpageDraft,
} from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { updateLicence } from '../src/companies/companies.service';
import { setUpServer } from './suite-server';
import type { TestClient } from './test-client';
import { buildRole, TestCompany } from './test-company';

const getServer = setUpServer();

describe('the permission matrix', () => {
  let company: TestCompany;
  let member: TestClient;
  let role: DraftOf<'role'>;
  let fellingSite: DraftOf<'geoObject'>;

  beforeAll(async () => {
    company = await TestCompany.register(getServer());
    await updateLicence(getServer().context, company.id, { tier: 'pro' });
    role = await company.administrator.save(buildRole(() => false));
    member = await company.addMember(role);
    fellingSite = await company.administrator.save(
      company.buildObject({ type: 'fellingSite' }),
    );
  });

  async function setPermissions(
    isAllowed: Parameters<typeof buildRole>[0],
  ): Promise<void> {
    role = await company.administrator.save({
      ...role,
      perms: buildRole(isAllowed).perms,
    });
  }

  function buildDraft(subject: PermissionSubject): DocumentDraft {
    const identity = { id: randomUUID(), regionId: company.regionId };
    if (subject === 'workflow') {
      return {
        ...identity,
        entity: 'workflow',
        type: 'survey',
        mode: 'individual',
        objectIds: [fellingSite.id],
      };
    }
    if (subject === 'contract') {
      return buildStumpageDraft({ ...identity, ownerObjectId: fellingSite.id });
    }
    return company.buildObject({ type: subject });
  }

  describe.each(PERMISSION_SUBJECTS)('row %s', (subject) => {
    const writeActions = PERMISSION_ACTIONS.filter((action) => action !== 'r');

    async function pushAction(
      action: (typeof writeActions)[number],
    ): Promise<string[]> {
      const draft = buildDraft(subject);
      const stored =
        action === 'c' ? draft : await company.administrator.save(draft);
      return member.push(
        buildChangeSet([{ ...stored, deleted: action === 'd' }]),
      );
    }

    it.each(writeActions)(
      'applies a push with only permission %s',
      async (action) => {
        await setPermissions(
          (row, column) => row === subject && column === action,
        );

        expect(await pushAction(action)).toEqual(['applied']);
      },
    );

    it.each(writeActions)(
      'rejects a push with every permission but %s',
      async (action) => {
        await setPermissions(
          (row, column) => row !== subject || column !== action,
        );

        expect(await pushAction(action)).toEqual(['PERMISSION_DENIED']);
      },
    );

    async function readThroughPullAndHistory() {
      const { cursor } = await member.pull('region');
      const { id } = await company.administrator.save(buildDraft(subject));
      const { documents } = await member.pull('region', cursor);
      return {
        pulledCount: documents.length,
        historyStatus: (await member.requestHistory(id)).status,
      };
    }

    it('serves pull and history with only permission r', async () => {
      await setPermissions((row, column) => row === subject && column === 'r');

      expect(await readThroughPullAndHistory()).toEqual({
        pulledCount: 1,
        historyStatus: 200,
      });
    });

    it('withholds pull and history with every permission but this row', async () => {
      await setPermissions((row) => row !== subject);

      expect(await readThroughPullAndHistory()).toEqual({
        pulledCount: 0,
        historyStatus: 403,
      });
    });
  });

  describe.each([...OBJECT_TYPES, 'contract'] as const)(
    'media of row %s',
    (subject) => {
      const mediaId = randomUUID();
      let documentId: string;

      beforeAll(async () => {
        const owner = await company.administrator.save(buildDraft(subject));
        documentId =
          owner.entity === 'geoObject'
            ? (await company.administrator.save(company.buildPhoto(owner))).id
            : owner.id;
        await company.administrator
          .uploadFile({ id: mediaId, documentId })
          .expect(201);
      });

      it.each([
        { permission: 'c', upload: 201, download: 200 },
        { permission: 'r', upload: 403, download: 200 },
        { permission: 'u', upload: 201, download: 200 },
        { permission: 'd', upload: 403, download: 200 },
        { permission: 'none', upload: 403, download: 403 },
      ])(
        'answers $upload to an upload and $download to a download with permission $permission',
        async ({ permission, ...expected }) => {
          await setPermissions(
            (row, column) => row !== subject || column === permission,
          );

          const upload = await member.uploadFile({ documentId });
          const download = await member.get(`/media/${mediaId}`);

          expect({ upload: upload.status, download: download.status }).toEqual(
            expected,
          );
        },
      );
    },
  );
});

describe('a member with restricted permissions', () => {
  let company: TestCompany;

  beforeEach(async () => {
    company = await TestCompany.register(getServer());
  });

  it('has a bulk change rejected whole if it touches one forbidden type', async () => {
    const fieldWorker = await company.addMember('fieldWorker');
    const drafts = [
      company.buildObject({ type: 'marker' }),
      company.buildObject({ type: 'stand' }),
    ];

    expect(await fieldWorker.push(buildChangeSet(drafts))).toEqual([
      'PERMISSION_DENIED',
    ]);
    expect((await company.administrator.pull('region')).documents).toEqual([]);
  });

  it('cannot restore a deleted object of a forbidden type', async () => {
    const fieldWorker = await company.addMember('fieldWorker');
    const stand = await company.administrator.save(company.buildObject());
    const deletedStand = await company.administrator.save({
      ...stand,
      deleted: true,
    });

    const outcomes = await fieldWorker.push(
      buildChangeSet([{ ...deletedStand, deleted: false }]),
    );

    expect(outcomes).toEqual(['PERMISSION_DENIED']);
  });

  it('has a pending edit rejected after losing write access, and keeps pulling', async () => {
    const role = await company.administrator.save(buildRole(() => true));
    const member = await company.addMember(role);
    const { cursor } = await member.pull('region');
    const pendingEdit = buildChangeSet([company.buildObject()]);
    await company.administrator.save({
      ...role,
      perms: buildRole((_, action) => action === 'r').perms,
    });
    const otherStand = await company.administrator.save(company.buildObject());

    expect(await member.push(pendingEdit)).toEqual(['PERMISSION_DENIED']);
    expect(await member.pull('region', cursor)).toMatchObject({
      isReset: false,
      documents: [{ id: otherStand.id }],
    });
  });

  it('cannot change their own role', async () => {
    const forester = await company.addMember('forester');
    const { documents } = await forester.pull('company');
    const ownMember = documents
      .filter((document) => document.entity === 'member')
      .filter(({ userId }) => userId === forester.userId)
      .map((member) => ({
        ...member,
        roleId: company.getRoleId('administrator'),
      }));

    expect(await forester.push(buildChangeSet(ownMember))).toEqual([
      'PERMISSION_DENIED',
    ]);
  });
});
