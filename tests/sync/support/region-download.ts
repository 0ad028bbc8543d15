import type { SyncFixture } from './fixture';
import type { TestDevice } from './test-device';
import type { Fault } from './transport';

export function injectRegionFault(device: TestDevice, fault: Fault): void {
  device.transport.injectFault('/sync/pull', (exchange) =>
    'regionId' in exchange.config.params ? fault(exchange) : exchange.send(),
  );
}

/** Returns a device that is about to download a region of `objectCount` objects. */
export async function arrangeDownload(
  fixture: SyncFixture,
  objectCount: number,
): Promise<TestDevice> {
  await fixture.company.push(fixture.buildTreeDrafts(objectCount));
  const device = await fixture.createDevice();
  await device.sync();
  await device.client.downloadRegion(fixture.company.regionId);
  return device;
}
