import type { DraftOf } from '@standbook/domain';
import { buildUsageDraft } from '@standbook/domain/src/testing';
import { NetworkError } from '@standbook/frontend/src/api';
import { listRejectedItems } from '@standbook/frontend/src/sync';
import { randomUUID } from 'node:crypto';
import { getOnlyItem, setUpSyncFixture } from './support/fixture';
import { JPEG_BYTES, savePhotoFiles } from './support/test-company';
import type { TestDevice } from './support/test-device';
import { createResponseHold, respondWith } from './support/transport';

const fixture = setUpSyncFixture();

async function arrangePhoto(): Promise<{
  device: TestDevice;
  photo: DraftOf<'photo'>;
}> {
  const [stand] = await fixture.company.addObjects([{ name: '12 a' }]);
  const device = await fixture.openDevice();
  const photo = await savePhotoFiles(device, stand);
  await device.commit([photo]);
  return { device, photo };
}

async function arrangeContract(): Promise<TestDevice> {
  const [parcel] = await fixture.company.addObjects([{ type: 'parcel' }]);
  const device = await fixture.openDevice();
  const pdf = await device.client.saveAttachment({
    companyId: fixture.company.id,
    bytes: new TextEncoder().encode('%PDF-1.7'),
    mimeType: 'application/pdf',
  });
  const { id: parcelId, regionId } = parcel;
  const landUseId = randomUUID();
  await device.commit([
    fixture.buildDraft({ name: 'Earlier' }),
    {
      entity: 'landUse',
      id: landUseId,
      regionId,
      parcelId,
      useType: 'agriculture',
      amount: 50,
      unit: 'pct',
    },
  ]);
  await device.commit([
    buildUsageDraft({
      id: randomUUID(),
      regionId,
      ownerObjectId: parcelId,
      landUseId,
      pdfAttachment: pdf.id,
    }),
  ]);
  return device;
}

describe('a photo', () => {
  it('is downloaded once by a colleague and then available offline', async () => {
    const { device, photo } = await arrangePhoto();
    await device.sync();
    const colleague = await fixture.openMemberDevice('forester');
    const load = (): Promise<string> =>
      colleague.client.loadAttachment(fixture.company.id, photo.attachmentId);

    await Promise.all([load(), load()]);
    colleague.goOffline();

    const bytes = await colleague.files.readBytes(await load());
    expect([...bytes]).toEqual([...JPEG_BYTES]);
    expect(
      colleague.transport.listRequests(`/media/${photo.attachmentId}`),
    ).toHaveLength(1);
  });

  it('fails to load with a network error while it is not on an offline device', async () => {
    const { photo } = await arrangePhoto();
    const colleague = await fixture.openDevice();
    colleague.goOffline();

    await expect(
      colleague.client.loadAttachment(fixture.company.id, photo.attachmentId),
    ).rejects.toBeInstanceOf(NetworkError);
  });

  it('keeps the status from "synced" until a retry after a restart uploads it', async () => {
    const { device } = await arrangePhoto();
    device.transport.injectFault('/media', respondWith(503));

    const failedStatus = await device.sync();
    device.transport.clearFaults();
    await device.restart();
    device.client.start();
    await device.waitUntil(() => device.client.getStatus().kind === 'synced');

    expect(failedStatus).toMatchObject({ kind: 'error', pendingCount: 1 });
    expect(device.transport.listRequests('/media')).toHaveLength(4);
  });

  it('is not uploaded before its change set is applied', async () => {
    const { device } = await arrangePhoto();
    device.transport.injectFault('/sync/push', respondWith(503));

    await device.sync();

    expect(device.transport.listRequests('/media')).toEqual([]);
  });

  it('does not delay later edits while it uploads', async () => {
    const { device } = await arrangePhoto();
    const hold = createResponseHold();
    device.transport.injectFault('/media', hold.fault);
    device.client.start();
    await hold.held;

    await device.commit([fixture.buildDraft({ name: '12 b' })]);
    await device.waitUntil(() => device.client.getStatus().pendingCount === 1);
    const names = await fixture.listServerNames();
    hold.release();

    expect(names).toEqual(['12 a', '12 b']);
  });

  it('needs attention when the upload is refused, and can be retried', async () => {
    const { device } = await arrangePhoto();
    device.transport.injectFault('/media', respondWith(403));
    await device.sync();
    const item = getOnlyItem(await device.read(listRejectedItems));
    device.transport.clearFaults();

    await device.client.retryRejectedItem(item.id);

    expect(item.action).toBe('upload');
    expect((await device.sync()).kind).toBe('synced');
  });

  it('is uploaded after the retry of its rejected change set', async () => {
    const { device, photo } = await arrangePhoto();
    fixture.server.setFaults({ isRefusing: true });
    await device.sync();
    fixture.server.setFaults({ isRefusing: false });

    const item = getOnlyItem(await device.read(listRejectedItems));
    await device.client.retryRejectedItem(item.id);
    await device.sync();

    const { mimeType } = await device.api.media.download(photo.attachmentId);
    expect(mimeType).toBe('image/jpeg');
  });
});

describe("a contract's file", () => {
  it('holds back its change set, but no earlier one, until it is uploaded', async () => {
    const device = await arrangeContract();
    device.transport.injectFault('/media', respondWith(503));

    await device.sync();

    expect(await fixture.company.pullDocuments('contract')).toEqual([]);
    expect(await fixture.listServerNames()).toContain('Earlier');
  });

  it('rejects its change set when the upload is refused', async () => {
    const device = await arrangeContract();
    device.transport.injectFault('/media', respondWith(413));

    await device.sync();

    expect(await device.read(listRejectedItems)).toMatchObject([
      {
        document: { entity: 'contract' },
        error: { code: 'PAYLOAD_TOO_LARGE' },
      },
    ]);
  });
});

describe('the file store', () => {
  it('refuses an attachment above 20 MB', async () => {
    const device = await fixture.openDevice();

    const saving = device.client.saveAttachment({
      companyId: fixture.company.id,
      bytes: new Uint8Array(20 * 1024 * 1024 + 1),
      mimeType: 'image/jpeg',
    });

    await expect(saving).rejects.toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });
  });

  it('reports a full disk', async () => {
    const device = await fixture.openDevice();
    jest
      .spyOn(device.files, 'writeBytes')
      .mockRejectedValue(new Error('ENOSPC (No space left on device)'));

    const saving = savePhotoFiles(device, fixture.buildDraft());

    await expect(saving).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  });

  it("is emptied of the user's files by eraseFiles", async () => {
    const { device } = await arrangePhoto();

    await device.client.eraseFiles();

    expect(device.files.listFileNames()).toEqual([]);
  });
});
