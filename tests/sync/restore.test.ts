import type { PushRequest } from '@standbook/frontend/src/api';
import { changeSets } from '@standbook/frontend/src/database';
import { setUpSyncFixture } from './support/fixture';
import { JPEG_BYTES, savePhotoFiles } from './support/test-company';
import type { TestDevice } from './support/test-device';
import { respondWith, type Fault } from './support/transport';

const DAY_MS = 24 * 60 * 60 * 1000;
const HEADERS = { 'server-time': '0' };

const fixture = setUpSyncFixture();

const acknowledgePush: Fault = (exchange) => {
  const request = JSON.parse(String(exchange.config.data)) as PushRequest;
  const results = request.changeSets.map(({ id }) => ({
    changeSetId: id,
    status: 'applied',
  }));
  return respondWith(200, { results }, HEADERS)(exchange);
};

/** Leaves the server as a restore does: it lacks work that it acknowledged. */
async function syncThenRestore(device: TestDevice): Promise<void> {
  device.transport.injectFault('/sync/push', acknowledgePush);
  device.transport.injectFault('/media', respondWith(201, {}, HEADERS));
  await device.sync();
  device.transport.clearFaults();
  await fixture.server.rotateEpoch();
}

describe('after a database restore', () => {
  it('pushes applied change sets again, ahead of newer ones', async () => {
    const device = await fixture.openDevice();
    const stand = fixture.buildDraft({ name: 'Created' });
    await device.commit([stand]);
    await device.updateDocument(stand.id, { name: 'Renamed' });
    await syncThenRestore(device);
    await device.commit([{ ...stand, name: 'Newer' }]);

    const status = await device.sync();

    const { revisions } = await device.api.documents.getHistory(
      fixture.company.id,
      stand.id,
    );
    expect(revisions).toMatchObject([
      { document: { name: 'Newer' } },
      { document: { name: 'Renamed' } },
      { document: { name: 'Created' } },
    ]);
    expect(status.kind).toBe('synced');
  });

  it('changes nothing by pushing what the backup already holds', async () => {
    const device = await fixture.openDevice();
    await device.commit([fixture.buildDraft({ name: 'Mine' })]);
    await device.sync();
    const stand = await fixture.company.getObject('Mine');
    await fixture.company.push([{ ...stand, name: 'Theirs' }]);
    await fixture.server.rotateEpoch();

    await device.sync();

    expect((await device.getObject(stand.id))?.name).toBe('Theirs');
  });

  it('uploads files again', async () => {
    const [stand] = await fixture.company.addObjects([{}]);
    const device = await fixture.openDevice();
    const photo = await savePhotoFiles(device, stand);
    await device.commit([photo]);
    await syncThenRestore(device);

    await device.sync();

    const { bytes } = await device.api.media.download(photo.attachmentId);
    expect([...bytes]).toEqual([...JPEG_BYTES]);
  });
});

describe('an applied change set', () => {
  it.each([
    [29, 1],
    [31, 0],
  ])('is, after %i days, stored %i times', async (dayCount, expectedCount) => {
    const device = await fixture.openDevice();
    await device.commit([fixture.buildDraft()]);
    await device.sync();
    await device.database.write((transaction) =>
      transaction
        .update(changeSets)
        .set({ appliedAt: Date.now() - dayCount * DAY_MS }),
    );

    await device.restart();
    await device.sync();

    expect(
      await device.read((reader) => reader.select().from(changeSets)),
    ).toHaveLength(expectedCount);
  });
});
