import { openSession } from '@standbook/dev/company/account';
import { listPendingItems } from '@standbook/frontend/src/sync';
import { setUpSyncFixture } from './support/fixture';
import {
  createResponseHold,
  dropRequest,
  dropResponse,
  duplicateRequest,
  limitToRequest,
  respondWith,
} from './support/transport';

const fixture = setUpSyncFixture();

describe('pushing', () => {
  it('keeps 9 new trees through a failed push and a pull, and pushes them again', async () => {
    const device = await fixture.openDevice();
    await fixture.company.addObjects([{ name: 'From a colleague' }]);
    await device.commit(fixture.buildTreeDrafts(9));
    device.transport.injectFault(
      '/sync/push',
      limitToRequest(1, respondWith(500)),
    );

    await device.sync();
    const names = await device.listObjectNames(fixture.company.regionId);
    await device.sync();

    expect(names).toHaveLength(10);
    expect(await fixture.listServerNames()).toEqual(names);
  });

  it.each([
    ['its response is lost', dropResponse],
    ['it is duplicated', duplicateRequest],
  ])('applies a push once when %s', async (_situation, fault) => {
    const device = await fixture.openDevice();
    const stand = fixture.buildDraft();
    await device.commit([stand]);
    device.transport.injectFault('/sync/push', limitToRequest(1, fault));

    await device.sync();
    const status = await device.sync();

    const history = await device.api.documents.getHistory(
      fixture.company.id,
      stand.id,
    );
    expect(history.revisions).toHaveLength(1);
    expect(status).toMatchObject({ kind: 'synced', conflictCount: 0 });
  });

  it.each([408, 429, 500, 502, 503])(
    'leaves queue and session as they are after status %i',
    async (statusCode) => {
      const device = await fixture.openDevice();
      await device.commit([fixture.buildDraft()]);
      device.transport.injectFault('/sync/push', respondWith(statusCode));

      const status = await device.sync();

      expect(status).toMatchObject({ kind: 'error', pendingCount: 1 });
      expect(device.unauthorizedCount).toBe(0);
    },
  );

  it("does not take a captive portal's page for an acknowledgement", async () => {
    const device = await fixture.openDevice();
    await device.commit([fixture.buildDraft()]);
    device.transport.injectFault('/', respondWith(200));

    const status = await device.sync();

    expect(status).toMatchObject({ kind: 'offline', pendingCount: 1 });
  });

  it('keeps the queue after a 401 and sends it in the next session', async () => {
    const device = await fixture.openMemberDevice('forester');
    await device.commit([fixture.buildDraft({ name: '12 a' })]);
    await device.api.auth.logout();

    const status = await device.sync();
    const { email, password, apiUrl } = device.account;
    device.account = await openSession(apiUrl, '/auth/login', {
      email,
      password,
    });
    await device.sync();

    expect(status).toMatchObject({ reason: 'session', pendingCount: 1 });
    expect(device.unauthorizedCount).toBe(1);
    expect(await fixture.listServerNames()).toEqual(['12 a']);
  });

  it('shows an applied edit without resending it until a pull confirms it', async () => {
    const [stand] = await fixture.company.addObjects([{ name: '12 a' }]);
    const device = await fixture.openDevice();
    await device.updateDocument(stand.id, { name: '12 b' });
    device.transport.injectFault('/sync/pull', dropRequest);

    await device.sync();
    await device.restart();
    await device.sync();

    expect((await device.getObject(stand.id))?.name).toBe('12 b');
    expect(device.transport.listRequests('/sync/push')).toHaveLength(1);
  });

  it('never shows a pulled page that is older than an edit', async () => {
    const [stand] = await fixture.company.addObjects([{ name: '12 a' }]);
    const device = await fixture.openDevice();
    await fixture.company.push([{ ...stand, name: 'Older' }]);
    const hold = createResponseHold();
    device.transport.injectFault('/sync/pull', limitToRequest(2, hold.fault));
    const firstSync = device.sync();
    await hold.held;

    await device.updateDocument(stand.id, { name: 'Newer' });
    const shownNames = new Set<string | undefined>();
    device.database.subscribe(() => {
      void device.getObject(stand.id).then((o) => shownNames.add(o?.name));
    });
    const secondSync = device.sync();
    hold.release();
    await Promise.all([firstSync, secondSync]);

    expect([...shownNames]).toEqual(['Newer']);
  });

  it('shows "syncing" and accepts edits while the server is slow', async () => {
    const device = await fixture.openDevice();
    await device.commit([fixture.buildDraft()]);
    const hold = createResponseHold();
    device.transport.injectFault('/sync/push', hold.fault);
    const sync = device.sync();
    await hold.held;

    await device.commit([fixture.buildDraft()]);
    const status = device.client.getStatus();
    hold.release();
    await sync;

    expect(status).toMatchObject({ kind: 'syncing', pendingCount: 2 });
    expect(await device.read(listPendingItems)).toEqual([]);
  });
});

describe('a started client', () => {
  it('stays signed in and shows its edits after an offline restart', async () => {
    const device = await fixture.openDevice();
    const stand = fixture.buildDraft();
    await device.commit([stand]);
    device.goOffline();

    await device.restart();
    device.client.start();
    await device.waitUntil(() => device.client.getStatus().kind === 'offline');

    expect(await device.getObject(stand.id)).not.toBeNull();
    expect(device.unauthorizedCount).toBe(0);
  });

  it('syncs with no tap when the connection returns', async () => {
    const device = await fixture.openDevice();
    await device.commit([fixture.buildDraft({ name: '12 a' })]);
    device.goOffline();
    await device.restart();
    device.client.start();
    await device.waitUntil(() => device.client.getStatus().kind === 'offline');

    device.transport.clearFaults();
    await device.waitUntil(() => device.client.getStatus().kind === 'synced');

    expect(await fixture.listServerNames()).toEqual(['12 a']);
  });

  it("receives another device's edit through the long poll", async () => {
    const writer = await fixture.openDevice();
    const receiver = await fixture.openDevice();
    const stand = fixture.buildDraft({ name: '12 a' });
    writer.client.start();
    receiver.client.start();
    await receiver.sync();

    await writer.commit([stand]);
    await receiver.waitUntil(
      async () => (await receiver.getObject(stand.id)) !== null,
    );

    expect((await receiver.getObject(stand.id))?.name).toBe('12 a');
    expect(receiver.transport.listRequests('/sync/wait')).not.toEqual([]);
  });

  it('sends no request after it is stopped', async () => {
    const device = await fixture.openDevice();
    device.client.start();
    await device.client.stop();

    await device.commit([fixture.buildDraft()]);
    await device.restart();

    expect(device.transport.listRequests('/sync/push')).toEqual([]);
  });
});
