import { seedStandsFile } from '@standbook/dev/demo/stands-file';
import type { Position } from '@standbook/domain';
import { test as base, expect, type Device } from '../e2e/support/fixtures';
import { listReferenceFiles } from './reference-data';

interface ExpectedStands {
  feature_count: number;
  enclosed_features: { inner_id: string; interior_point: Position }[];
}

const CLOSE_ZOOM = 17;

for (const { name, filePath, expected } of listReferenceFiles<ExpectedStands>(
  'stands',
)) {
  const test = base.extend<{ device: Device }>({
    device: async ({ company, openDevice }, use) => {
      const emptyRegions = await company.pullDocuments('region');
      await seedStandsFile(company.administrator, filePath);
      // With no other region left, the device opens the seeded one.
      await company.push(
        emptyRegions.map((region) => ({ ...region, deleted: true })),
      );
      await use(await openDevice(await company.addMember('forester')));
    },
  });

  test(`${name}: another device draws all ${expected.feature_count} stands`, async ({
    device,
  }) => {
    await expect
      .poll(() => countDrawnObjects(device))
      .toBe(expected.feature_count);
  });

  test(`${name}: another device lists all ${expected.feature_count} stands`, async ({
    device,
  }) => {
    await device.openPath('/table');

    await expect(
      device.page.getByText(`${expected.feature_count} objects`),
    ).toBeVisible();
  });

  test(`${name}: a tap at each interior point selects the enclosed stand`, async ({
    device: { page },
  }) => {
    for (const { inner_id, interior_point } of expected.enclosed_features) {
      await page.evaluate(
        ({ center, zoom }) => {
          window.fakeDevices.map.setCamera({ center, zoom });
          window.fakeDevices.map.tapPosition(center);
        },
        { center: interior_point, zoom: CLOSE_ZOOM },
      );

      await expect(
        page.getByTestId('selection-panel').getByRole('heading'),
      ).toHaveText(`Stand ${inner_id}`);
    }
  });
}

/** Each part of an object is a polygon whose id starts with the object's UUID. */
function countDrawnObjects({ page }: Device): Promise<number> {
  return page.evaluate(() => {
    const { polygons } = window.fakeDevices.map.getScene();
    return new Set(polygons.map(({ id }) => id.slice(0, 36))).size;
  });
}
