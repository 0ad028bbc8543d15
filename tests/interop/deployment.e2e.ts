import { expect, test } from '@playwright/test';
import {
  openSession,
  pullScope,
  requestApi,
  type Account,
} from '@standbook/dev/company/account';
import { createUniqueEmail } from '@standbook/dev/company/company-client';
import type { DraftOf } from '@standbook/domain';
import { buildObjectDraft } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { assertConverged } from '../sync/simulation/invariants';
import { JPEG_BYTES, savePhotoFiles } from '../sync/support/test-company';
import { TestDevice } from '../sync/support/test-device';
import { Deployment } from './support/deployment';

// One worker runs the file in order, so that the release is installed once.
test.describe.configure({ mode: 'default' });

let deployment: Deployment;
let account: Account;
let regionId: string;
let devices: TestDevice[];

async function openDevice(): Promise<TestDevice> {
  const device = new TestDevice(account);
  await device.open();
  devices.push(device);
  await device.downloadEverything();
  return device;
}

function buildStand(name: string): DraftOf<'geoObject'> {
  return buildObjectDraft({ id: randomUUID(), regionId, name });
}

async function countRevisions(): Promise<number> {
  return Number(
    await deployment.mysql.execute(
      `SELECT COUNT(*) FROM standbook.revisions WHERE company_id = '${account.companyId}'`,
    ),
  );
}

async function waitUntilSynced(device: TestDevice): Promise<void> {
  await device.waitUntil(() => device.client.getStatus().kind === 'synced');
}

test.beforeAll(async () => {
  deployment = await Deployment.create();
  await deployment.startBackend();
});

test.afterAll(() => deployment.close());

test.beforeEach(async () => {
  const registration = {
    name: 'Anna Berger',
    email: createUniqueEmail(),
    password: 'spruce-and-beech',
    companyName: 'Berger Forestry',
    operationName: 'Home estate',
    regionName: 'North range',
  };
  account = await openSession(deployment.url, '/auth/register', registration);
  const documents = await pullScope(account, { companyId: account.companyId });
  regionId = documents.find(({ entity }) => entity === 'region')?.id ?? '';
  devices = [];
});

test.afterEach(() => Promise.all(devices.map((device) => device.close())));

test.describe('the production bundle', () => {
  test('lists only registered companies, and no demo', async () => {
    const table = await deployment.runScript([
      'dist/admin.js',
      'list-companies',
    ]);

    const [, ...rows] = table.trim().split('\n');
    expect(new Set(rows.map((row) => row.split(/ {2,}/).at(-1)))).toEqual(
      new Set(['Berger Forestry']),
    );
  });

  test('serves the assets of the signing page and the API documentation', async () => {
    const paths = [
      '/docs/swagger-ui-bundle.js',
      '/sign/assets/logo.svg',
      '/sign/assets/signing.css',
      '/sign/assets/signing.js',
      '/sign/assets/signature-pad.js',
      '/sign/assets/manrope-regular.ttf',
      '/sign/assets/manrope-bold.ttf',
    ];

    for (const path of paths) {
      const response = await fetch(deployment.url + path, { method: 'HEAD' });
      expect(response.status, path).toBe(200);
    }
  });

  test('reads a file with GDAL in the geodata worker', async () => {
    const gpx =
      '<?xml version="1.0"?><gpx version="1.1"><wpt lat="48" lon="11"><name>Hide</name></wpt></gpx>';
    const form = new FormData();
    form.set('companyId', account.companyId);
    form.set('regionId', regionId);
    form.set('files', new File([gpx], 'hides.gpx'));
    const upload = await fetch(`${deployment.url}/imports`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${account.token}` },
      body: form,
    });
    const { id } = (await upload.json()) as { id: string };

    const response = await requestApi(account, `/imports/${id}/read`, {
      language: 'en',
    });

    expect(await response.json()).toMatchObject({ status: 'ready' });
  });

  test('mails an Excel report from its job queue', async () => {
    const { companyId, email } = account;

    await requestApi(account, `/companies/${companyId}/reports`, {
      scopeId: companyId,
      language: 'de',
    });

    const message = await deployment.inbox.waitForMessage({ to: email });
    expect(message.attachments).toHaveLength(1);
  });

  for (const [name, value] of [
    ['JWT_SECRET', ''],
    ['JWT_SECRET', 'change-me-to-a-long-random-secret-value'],
    ['SMTP_URL', ''],
  ] as const) {
    test(`refuses to start with ${name}=${value}`, async () => {
      const run = deployment.runScript(['dist/main.js'], { [name]: value });

      await expect(run).rejects.toThrow(`${name}:`);
    });
  }
});

test.describe('a crash in the middle of pushes', () => {
  const processes = [
    {
      name: 'the backend',
      crash: () => deployment.killBackend(),
      restart: () => deployment.startBackend(),
    },
    {
      name: 'MySQL',
      crash: () => deployment.mysql.kill(),
      restart: () => deployment.mysql.start(),
    },
  ];

  async function commitStands(
    device: TestDevice,
    count: number,
  ): Promise<void> {
    for (let index = 0; index < count; index += 1) {
      await device.commit([buildStand(`Stand ${index}`)]);
    }
  }

  /** Commits an edit whose transaction on the server blocks at its last statement. */
  async function commitBlockedStand(
    device: TestDevice,
  ): Promise<() => Promise<void>> {
    const [change] = await device.commit([buildStand('Blocked')]);
    return deployment.mysql.holdLocks(`
      INSERT INTO standbook.change_set_results (company_id, change_set_id, received_at)
      VALUES ('${account.companyId}', '${change?.next.rev}', NOW())`);
  }

  // At the crash, 10 edits are acknowledged, 10 are committed but unanswered,
  // 1 is half written and 9 are not started.
  for (const { name, crash, restart } of processes) {
    test(`of ${name} loses and doubles no edit`, async () => {
      const device = await openDevice();
      const initialRevisionCount = await countRevisions();
      await commitStands(device, 10);
      await device.sync();
      await commitStands(device, 10);
      const releaseLock = await commitBlockedStand(device);
      await commitStands(device, 9);
      device.client.start();
      await deployment.mysql.waitForLockWait();

      await crash();
      await releaseLock();
      await restart();

      await waitUntilSynced(device);
      expect(await pullScope(account, { regionId })).toHaveLength(30);
      expect(await countRevisions()).toBe(initialRevisionCount + 30);
      await assertConverged({ device, regionIds: [regionId] });
    });
  }
});

test.describe('after a restore from a backup', () => {
  test('files from before and after the backup are on the server', async () => {
    const device = await openDevice();
    const stand = buildStand('Stand');
    const lostDevice = await openDevice();
    const earlierPhoto = await savePhotoFiles(lostDevice, stand);
    await lostDevice.commit([stand, earlierPhoto]);
    await lostDevice.sync();
    await device.sync();
    const dump = await deployment.createBackup();
    const laterPhoto = await savePhotoFiles(
      device,
      stand,
      Uint8Array.of(...JPEG_BYTES, 4),
    );
    await device.commit([laterPhoto]);
    await device.sync();
    await deployment.restoreBackup(dump);

    await device.sync();

    const downloads = await Promise.all(
      [earlierPhoto, laterPhoto].map(({ attachmentId }) =>
        device.api.media.download(attachmentId),
      ),
    );
    expect(downloads.map(({ bytes }) => [...bytes])).toEqual([
      [...JPEG_BYTES],
      [...JPEG_BYTES, 4],
    ]);
  });

  test('devices converge on their later edits, even if a dependent edit is replayed first', async () => {
    const [author, dependent] = [await openDevice(), await openDevice()];
    await author.commit([buildStand('Backed up')]);
    await author.sync();
    const dump = await deployment.createBackup();
    const parent = buildStand('Parent');
    const child = {
      ...buildStand('Child'),
      type: 'subArea',
      parentId: parent.id,
    } as const;
    await author.commit([parent]);
    await author.sync();
    await dependent.sync();
    await dependent.commit([child]);
    await dependent.sync();
    await dependent.updateDocument(child.id, { name: 'Renamed offline' });
    await deployment.restoreBackup(dump);
    dependent.client.start();
    await dependent.waitUntil(
      () => dependent.client.getStatus().rejectedCount === 2,
    );

    await author.sync();
    await waitUntilSynced(dependent);
    await author.sync();

    expect(await author.listObjectNames(regionId)).toEqual([
      'Backed up',
      'Parent',
      'Renamed offline',
    ]);
    for (const device of devices) {
      await assertConverged({ device, regionIds: [regionId] });
    }
  });
});
