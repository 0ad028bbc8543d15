import type { ControllableServer } from '@standbook/dev/network/controllable-server';
import { isEntity, type SyncPosition } from '@standbook/domain';
import { buildChangeSet } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import {
  buildRegistration,
  HttpClient,
  matchError,
  registerAccount,
  type Account,
  type SessionBody,
} from './contract-client';

export function describeSyncContract(
  getServer: () => ControllableServer,
): void {
  let account: Account;
  let client: HttpClient;
  let companyId: string;
  let regionId: string;

  beforeEach(async () => {
    account = await registerAccount(getServer().url);
    ({ client, companyId, regionId } = account);
  });

  async function addFieldWorker(): Promise<HttpClient> {
    const { documents } = await client.pull({ companyId });
    const role = documents.find(
      (document) =>
        isEntity(document, 'role') && document.builtinKey === 'fieldWorker',
    );
    const member = {
      ...buildRegistration(),
      companyId,
      roleId: role?.id ?? '',
    };
    await getServer().addMember(member);
    const { body } = await new HttpClient(getServer().url).post<SessionBody>(
      '/auth/login',
      member,
    );
    return new HttpClient(getServer().url, body.token);
  }

  it('returns a pushed stand with its revision and measurements', async () => {
    const stand = account.buildObject();
    const changeSet = buildChangeSet([stand]);

    await account.push(changeSet);

    expect((await client.pull({ regionId })).documents).toMatchObject([
      { ...stand, companyId, rev: changeSet.id, areaHa: 0.83, perimeterM: 372 },
    ]);
  });

  it('pages a region by 500', async () => {
    const markers = Array.from({ length: 501 }, () =>
      account.buildObject({ type: 'marker' }),
    );
    await account.push(
      buildChangeSet(markers.slice(0, 300)),
      buildChangeSet(markers.slice(300)),
    );

    const firstPage = await client.pull({ regionId });
    const secondPage = await client.pull({
      regionId,
      cursor: firstPage.cursor,
    });

    expect([firstPage.documents.length, firstPage.hasMore]).toEqual([
      500,
      'true',
    ]);
    expect([secondPage.documents.length, secondPage.hasMore]).toEqual([
      1,
      'false',
    ]);
  });

  it('returns only what changed after the cursor', async () => {
    await account.push(buildChangeSet([account.buildObject({ name: 'Old' })]));
    const { cursor } = await client.pull({ regionId });
    await account.push(buildChangeSet([account.buildObject({ name: 'New' })]));

    expect(await client.pull({ regionId, cursor })).toMatchObject({
      isReset: 'false',
      documents: [{ name: 'New' }],
    });
  });

  it('exposes the sync headers to a browser', async () => {
    const { headers } = await client.get('/sync/pull', { regionId });

    expect(headers.get('Access-Control-Expose-Headers')).toBe(
      'Server-Time,Sync-Cursor,Sync-Has-More,Sync-Reset,Sync-Epoch,Sync-Sequence',
    );
  });

  it('answers a repeated change set as applied and stores it once', async () => {
    const stand = account.buildObject();
    const changeSet = buildChangeSet([stand]);
    await account.push(changeSet);

    const { body } = await account.push(changeSet);

    expect(body).toEqual({
      results: [{ changeSetId: changeSet.id, status: 'applied' }],
    });
    expect(
      (await client.get(`/documents/${stand.id}/history`, { companyId })).body,
    ).toMatchObject({
      revisions: [
        { rev: changeSet.id, baseRev: null, isCurrent: true, isLosing: false },
      ],
      nextCursor: null,
    });
  });

  it('rejects a malformed change set alone', async () => {
    const { body } = await account.push(
      { id: 'malformed' },
      buildChangeSet([account.buildObject()]),
    );

    expect(body).toMatchObject({
      results: [
        {
          changeSetId: 'malformed',
          status: 'rejected',
          error: { status: 400, code: 'VALIDATION_FAILED' },
        },
        { status: 'applied' },
      ],
    });
  });

  it('rejects a change set that is based on a rejected one', async () => {
    const stand = account.buildObject();
    const invalid = buildChangeSet([{ ...stand, name: '' }]);

    const { body } = await account.push(
      invalid,
      buildChangeSet([{ ...stand, rev: invalid.id }]),
    );

    expect(body).toMatchObject({
      results: [
        { status: 'rejected' },
        { error: { status: 409, code: 'BASE_REVISION_REJECTED' } },
      ],
    });
  });

  it('rejects what the role may not write with 403', async () => {
    const fieldWorker = await addFieldWorker();
    const changeSets = [buildChangeSet([account.buildObject()])];

    const { body } = await fieldWorker.post('/sync/push', {
      companyId,
      epoch: account.epoch,
      changeSets,
    });

    expect(body).toMatchObject({
      results: [{ error: { status: 403, code: 'PERMISSION_DENIED' } }],
    });
  });

  it('withholds what the role may not read', async () => {
    await account.push(
      buildChangeSet([
        account.buildObject({ type: 'parcel' }),
        account.buildObject(),
      ]),
    );

    const { documents } = await (await addFieldWorker()).pull({ regionId });

    expect(documents).toMatchObject([{ type: 'stand' }]);
  });

  it('keeps the later edit and tells the author of the earlier one', async () => {
    const stand = account.buildObject();
    const creation = buildChangeSet([stand]);
    const later = buildChangeSet(
      [{ ...stand, name: 'Later', rev: creation.id }],
      { editedAt: '2024-05-06T11:00:00.000Z' },
    );
    const earlier = buildChangeSet(
      [{ ...stand, name: 'Earlier', rev: creation.id }],
      { editedAt: '2024-05-06T10:00:00.000Z' },
    );

    await account.push(creation, later, earlier);

    expect((await client.pull({ regionId })).documents).toMatchObject([
      { name: 'Later' },
    ]);
    expect((await client.pull({ companyId })).documents.at(-1)).toMatchObject({
      entity: 'conflict',
      losingRev: earlier.id,
    });
  });

  it('answers a long poll when the sequence advances', async () => {
    const { sequence, epoch } = await client.pull({ companyId });
    const longPoll = client.get<SyncPosition>('/sync/wait', {
      companyId,
      sequence,
      epoch,
    });

    await account.push(buildChangeSet([account.buildObject()]));

    expect((await longPoll).body.sequence).toBeGreaterThan(Number(sequence));
  });

  it('delivers a change of tier by the operator', async () => {
    const { cursor } = await client.pull({ companyId });

    await getServer().updateLicence(companyId, { tier: 'pro' });

    expect((await client.pull({ companyId, cursor })).documents).toMatchObject([
      { tier: 'pro' },
    ]);
  });

  it('refuses a push and a pull by a non-member', async () => {
    const { client: outsider, epoch } = await registerAccount(getServer().url);

    const responses = [
      await outsider.post('/sync/push', { companyId, epoch, changeSets: [] }),
      await outsider.get('/sync/pull', { companyId }),
    ];

    expect(responses).toMatchObject([
      matchError(403, 'NOT_A_MEMBER'),
      matchError(403, 'NOT_A_MEMBER'),
    ]);
  });

  it('answers a pull of an unknown region with 404', async () => {
    expect(
      await client.get('/sync/pull', { regionId: randomUUID() }),
    ).toMatchObject(matchError(404, 'NOT_FOUND'));
  });

  describe('a new epoch', () => {
    it('resets the cursor to the first page', async () => {
      await account.push(buildChangeSet([account.buildObject()]));
      const { cursor } = await client.pull({ regionId });

      await getServer().rotateEpoch();

      expect(await client.pull({ regionId, cursor })).toMatchObject({
        isReset: 'true',
        documents: [{ type: 'stand' }],
      });
    });

    it('refuses a push with the old one', async () => {
      await getServer().rotateEpoch();

      expect(await account.push()).toMatchObject(
        matchError(409, 'EPOCH_MISMATCH'),
      );
    });

    it('ends a long poll', async () => {
      const { sequence, epoch } = await client.pull({ companyId });
      const longPoll = client.get<SyncPosition>('/sync/wait', {
        companyId,
        sequence,
        epoch,
      });

      await getServer().rotateEpoch();

      expect((await longPoll).body.epoch).not.toBe(epoch);
    });
  });
}
