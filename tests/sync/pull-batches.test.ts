import { documents } from '@standbook/frontend/src/database';
import { eq } from 'drizzle-orm';
import { setUpSyncFixture } from './support/fixture';
import { arrangeDownload, injectRegionFault } from './support/region-download';
import type { TestDevice } from './support/test-device';
import { createResponseHold, limitToRequest } from './support/transport';

const fixture = setUpSyncFixture();

afterEach(() => jest.useRealTimers());

/** Every page then arrives within the commit delay, however slow the machine is. */
function freezeTimeouts(): void {
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

function countObjects(device: TestDevice): Promise<number> {
  return device.read((reader) =>
    reader.$count(documents, eq(documents.entity, 'geoObject')),
  );
}

it('commits the first page alone and its successors together', async () => {
  const device = await arrangeDownload(fixture, 1001);
  const committedCounts: Promise<number>[] = [];
  device.database.subscribe((topics) => {
    if (topics.includes('geoObject')) {
      committedCounts.push(countObjects(device));
    }
  });
  freezeTimeouts();

  await device.sync();

  expect(await Promise.all(committedCounts)).toEqual([500, 1001]);
});

it('commits early for a waiting query', async () => {
  const device = await arrangeDownload(fixture, 1001);
  let objectCount: Promise<number> | undefined;
  injectRegionFault(
    device,
    limitToRequest(3, ({ send }) => {
      objectCount = countObjects(device);
      return send();
    }),
  );
  freezeTimeouts();

  await device.sync();

  expect(await objectCount).toBe(1000);
});

it('commits the stored pages while the next one is late', async () => {
  const device = await arrangeDownload(fixture, 1001);
  const hold = createResponseHold();
  injectRegionFault(device, limitToRequest(3, hold.fault));
  const sync = device.sync();
  await hold.held;

  const objectCount = await countObjects(device);
  hold.release();
  await sync;

  expect(objectCount).toBe(1000);
});
