import {
  listRejectedItems,
  type QueueItem,
} from '@standbook/frontend/src/sync';
import { getOnlyItem, setUpSyncFixture } from './support/fixture';
import type { TestDevice } from './support/test-device';
import { respondWith } from './support/transport';

const fixture = setUpSyncFixture();

/** A forester renames stand "12 a" offline, and is then made a field worker. */
async function arrangeDeniedEdit(): Promise<{
  device: TestDevice;
  standId: string;
}> {
  const [stand] = await fixture.company.addObjects([{ name: '12 a' }]);
  const device = await fixture.openMemberDevice('forester');
  await device.updateDocument(stand.id, { name: '12 b' });
  await fixture.changeRole(device, 'fieldWorker');
  return { device, standId: stand.id };
}

async function syncToRejection(device: TestDevice): Promise<QueueItem> {
  await device.sync();
  return getOnlyItem(await device.read(listRejectedItems));
}

function refusePushesContaining(device: TestDevice, text: string): void {
  device.transport.injectFault('/sync/push', (exchange) =>
    String(exchange.config.data).includes(text)
      ? respondWith(413)(exchange)
      : exchange.send(),
  );
}

describe('a rejected change set', () => {
  it('appears under "Needs attention" with its content and reason', async () => {
    const { device } = await arrangeDeniedEdit();

    const item = await syncToRejection(device);

    expect(item).toMatchObject({
      action: 'update',
      document: { name: '12 b' },
      error: { code: 'PERMISSION_DENIED' },
    });
  });

  it('gives way to the server version', async () => {
    const { device, standId } = await arrangeDeniedEdit();

    await device.sync();

    expect((await device.getObject(standId))?.name).toBe('12 a');
  });

  it('blocks neither later edits nor pulls', async () => {
    const { device } = await arrangeDeniedEdit();
    await device.commit([fixture.buildDraft({ type: 'marker', name: 'Mine' })]);
    await fixture.company.addObjects([{ name: 'Theirs' }]);

    await device.sync();

    const names = ['12 a', 'Mine', 'Theirs'];
    expect(await fixture.listServerNames()).toEqual(names);
    expect(await device.listObjectNames(fixture.company.regionId)).toEqual(
      names,
    );
  });

  it('is applied by a retry once the role allows it', async () => {
    const { device } = await arrangeDeniedEdit();
    const item = await syncToRejection(device);
    await fixture.changeRole(device, 'forester');
    await device.sync();

    await device.client.retryRejectedItem(item.id);

    expect((await device.sync()).kind).toBe('synced');
    expect(await fixture.listServerNames()).toEqual(['12 b']);
  });

  it('stays listed when a retry is denied', async () => {
    const { device } = await arrangeDeniedEdit();
    const item = await syncToRejection(device);

    const retry = device.client.retryRejectedItem(item.id);

    await expect(retry).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
    expect(await device.read(listRejectedItems)).toEqual([item]);
  });

  it('is replaced by its correction', async () => {
    const { device } = await arrangeDeniedEdit();
    const item = await syncToRejection(device);

    await device.commit([fixture.buildDraft({ type: 'marker' })], {
      replacesChangeSetId: item.id,
    });

    expect(device.client.getStatus()).toMatchObject({
      pendingCount: 1,
      rejectedCount: 0,
    });
  });

  it('can be discarded', async () => {
    const { device } = await arrangeDeniedEdit();
    const item = await syncToRejection(device);

    await device.client.discardRejectedItem(item.id);

    expect(device.client.getStatus().kind).toBe('synced');
  });
});

describe('a 4xx answer to a whole push', () => {
  it('rejects only the change set that causes it', async () => {
    const device = await fixture.openDevice();
    for (const name of ['First', 'Oversized', 'Last']) {
      await device.commit([fixture.buildDraft({ name })]);
    }
    refusePushesContaining(device, 'Oversized');

    const item = await syncToRejection(device);

    expect(item.error).toEqual({ code: 'PAYLOAD_TOO_LARGE' });
    expect(await fixture.listServerNames()).toEqual(['First', 'Last']);
  });

  it('also rejects the edits made on top of that change set', async () => {
    const device = await fixture.openDevice();
    const stand = fixture.buildDraft({ name: 'Oversized' });
    await device.commit([stand]);
    await device.updateDocument(stand.id, { name: 'Renamed' });
    refusePushesContaining(device, 'Oversized');

    await device.sync();

    const items = await device.read(listRejectedItems);
    expect(items.map(({ error }) => error?.code)).toEqual([
      'PAYLOAD_TOO_LARGE',
      'BASE_REVISION_REJECTED',
    ]);
  });
});
