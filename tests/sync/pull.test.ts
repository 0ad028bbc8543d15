import {
  exportUnsentWork,
  listRegionDownloads,
  listRejectedItems,
} from '@standbook/frontend/src/sync';
import { selectDocuments } from '@standbook/frontend/src/database';
import { setUpSyncFixture } from './support/fixture';
import { arrangeDownload, injectRegionFault } from './support/region-download';
import { registerTestCompany } from './support/test-company';
import type { TestDevice } from './support/test-device';
import {
  createResponseHold,
  dropResponse,
  limitToRequest,
  respondWith,
} from './support/transport';

const fixture = setUpSyncFixture();

function countRegionRequests(device: TestDevice): number {
  return device.transport
    .listRequests('/sync/pull')
    .filter(({ params }) => 'regionId' in params).length;
}

describe('downloading regions', () => {
  it('downloads only the regions that were opened', async () => {
    const southRegion = await fixture.company.addRegion('South range');
    await southRegion.addObjects([{ name: 'South 1' }]);
    const device = await arrangeDownload(fixture, 1);

    await device.sync();

    expect(await device.listObjectNames(fixture.company.regionId)).toEqual([
      'Tree 1',
    ]);
    expect(await device.listObjectNames(southRegion.regionId)).toEqual([]);
  });

  it('resumes at the last stored page after a dropped connection and a restart', async () => {
    const device = await arrangeDownload(fixture, 1001);
    injectRegionFault(device, limitToRequest(3, dropResponse));
    await device.sync();
    await device.restart();
    const [download] = await device.read(listRegionDownloads);

    await device.sync();

    expect(download).toMatchObject({
      state: 'downloading',
      receivedCount: 1000,
    });
    expect(countRegionRequests(device)).toBe(4);
    expect(await device.listObjectNames(fixture.company.regionId)).toHaveLength(
      1001,
    );
  });

  it('pushes an edit before a long download has ended', async () => {
    const device = await arrangeDownload(fixture, 501);
    const hold = createResponseHold();
    injectRegionFault(device, limitToRequest(1, hold.fault));
    let pageCountAtPush = 0;
    device.transport.injectFault('/sync/push', ({ send }) => {
      pageCountAtPush = countRegionRequests(device);
      return send();
    });
    device.client.start();
    await hold.held;

    await device.commit([fixture.buildDraft()]);
    hold.release();
    await device.waitUntil(() => device.client.getStatus().kind === 'synced');

    expect(pageCountAtPush).toBe(1);
  });

  it('discards a page that arrives after the region was removed', async () => {
    const device = await arrangeDownload(fixture, 1);
    const hold = createResponseHold();
    injectRegionFault(device, hold.fault);
    const sync = device.sync();
    await hold.held;

    await device.client.removeRegion(fixture.company.regionId);
    hold.release();
    await sync;

    expect(await device.listObjectNames(fixture.company.regionId)).toEqual([]);
  });

  it('removes a downloaded region from the device', async () => {
    const device = await arrangeDownload(fixture, 1);
    await device.sync();

    await device.client.removeRegion(fixture.company.regionId);

    expect(await device.listObjectNames(fixture.company.regionId)).toEqual([]);
    expect(await device.read(listRegionDownloads)).toMatchObject([
      { state: 'notDownloaded' },
    ]);
  });

  it('refuses to remove a region with unsent changes', async () => {
    const device = await fixture.openDevice();
    await device.commit([fixture.buildDraft()]);

    const removal = device.client.removeRegion(fixture.company.regionId);

    await expect(removal).rejects.toMatchObject({
      code: 'REGION_HAS_UNSENT_CHANGES',
    });
  });
});

describe('a change of read permission', () => {
  const OBJECTS = [
    { type: 'stand', name: 'Stand' },
    { type: 'parcel', name: 'Parcel' },
  ] as const;

  it('removes what the role may no longer read', async () => {
    await fixture.company.addObjects(OBJECTS);
    const device = await fixture.openMemberDevice('forester');

    await fixture.changeRole(device, 'fieldWorker');
    await device.sync();

    expect(await device.listObjectNames(fixture.company.regionId)).toEqual([
      'Stand',
    ]);
  });

  it('delivers older documents that the role may now read', async () => {
    await fixture.company.addObjects(OBJECTS);
    const device = await fixture.openMemberDevice('fieldWorker');

    await fixture.changeRole(device, 'forester');
    await device.sync();

    expect(await device.listObjectNames(fixture.company.regionId)).toEqual([
      'Parcel',
      'Stand',
    ]);
  });

  it('keeps queued edits through the reset', async () => {
    const device = await fixture.openMemberDevice('forester');
    await device.commit([fixture.buildDraft({ type: 'marker', name: 'Mine' })]);
    await fixture.changeRole(device, 'fieldWorker');
    device.transport.injectFault('/sync/push', respondWith(503));

    await device.sync();

    expect(await device.listObjectNames(fixture.company.regionId)).toEqual([
      'Mine',
    ]);
  });

  it('does not bring back an unreadable document when its edit is rejected later', async () => {
    const [, parcel] = await fixture.company.addObjects(OBJECTS);
    const device = await fixture.openMemberDevice('forester');
    await device.updateDocument(parcel.id, { name: 'Renamed' });
    await fixture.changeRole(device, 'fieldWorker');
    device.transport.injectFault(
      '/sync/push',
      limitToRequest(1, respondWith(503)),
    );

    await device.sync();
    await device.sync();

    expect(await device.getObject(parcel.id)).toBeNull();
  });

  it('finishes an interrupted reset after a restart', async () => {
    await fixture.company.addObjects(OBJECTS);
    await fixture.company.push(fixture.buildTreeDrafts(500));
    const device = await fixture.openMemberDevice('forester');
    await fixture.changeRole(device, 'fieldWorker');
    injectRegionFault(device, limitToRequest(2, dropResponse));
    await device.sync();

    await device.restart();
    await device.sync();

    const names = await device.listObjectNames(fixture.company.regionId);
    expect(names).toHaveLength(501);
    expect(names).not.toContain('Parcel');
  });
});

describe('memberships', () => {
  function answerAsToRemovedMember(device: TestDevice): void {
    const error = { code: 'NOT_A_MEMBER', details: {} };
    device.transport.injectFault('/sync', respondWith(403, { error }));
  }

  it('syncs a second company that the user joins', async () => {
    const device = await fixture.openMemberDevice('forester');
    const secondCompany = await registerTestCompany(fixture.server);
    await secondCompany.addMember('forester', { email: device.account.email });
    await device.sync();
    const { regionId } = secondCompany;

    await device.commit([fixture.buildDraft({ name: 'First' })]);
    await device.client.commitChangeSet(secondCompany.id, [
      fixture.buildDraft({ regionId, name: 'Second' }),
    ]);
    await device.sync();

    expect(await fixture.listServerNames()).toEqual(['First']);
    expect(await secondCompany.pullDocuments('geoObject')).toMatchObject([
      { name: 'Second' },
    ]);
  });

  it("drops the company's data from a removed member's device", async () => {
    await fixture.company.addObjects([{ name: '12 a' }]);
    const device = await fixture.openMemberDevice('forester');
    await device.commit([fixture.buildDraft()]);

    answerAsToRemovedMember(device);
    await device.sync();

    expect(
      await device.read((reader) => selectDocuments(reader, undefined)),
    ).toEqual([]);
  });

  it("keeps a removed member's unsent work exportable", async () => {
    const device = await fixture.openMemberDevice('forester');
    await device.commit([fixture.buildDraft({ name: 'Unsent' })]);

    answerAsToRemovedMember(device);
    await device.sync();

    expect(await device.read(listRejectedItems)).toMatchObject([
      { error: { code: 'NOT_A_MEMBER' } },
    ]);
    expect(JSON.parse(await device.read(exportUnsentWork))).toMatchObject([
      { changes: [{ document: { name: 'Unsent' } }] },
    ]);
  });
});
