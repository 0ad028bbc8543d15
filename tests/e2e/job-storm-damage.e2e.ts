import type { Position } from '@standbook/domain';
import { getButton } from './support/controls';
import { startDrawing } from './support/drawing';
import { expect, test, type Device } from './support/fixtures';
import { getObjectRow, takePhoto } from './support/objects';

const VOLUMES_M3 = [12, 30, 8, 45, 20];

function getSitePosition(index: number): Position {
  return [11.0001 + index * 0.0002, 48.0005];
}

async function enterDamage(device: Device, index: number): Promise<void> {
  const { page } = device;
  await device.setPosition(getSitePosition(index));
  await getButton(device, 'My position').click();
  await page.getByLabel('Estimated volume').click();
  await page.keyboard.type(String(VOLUMES_M3[index]));
  await takePhoto(device);
  await expect(getButton(device, 'Remove photo 1')).toBeVisible();
}

async function saveAndContinue(device: Device, name: string): Promise<void> {
  await getButton(device, 'Save and next').click();
  await expect(device.page.getByText(`${name} saved`)).toBeVisible();
  await expect(device.page.getByRole('dialog')).toBeHidden();
}

async function countTaps(
  { page }: Device,
  action: () => Promise<void>,
): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  await action();
  return counter.evaluate(({ tapCount }) => tapCount);
}

test('a field worker records storm damage with photos offline, and a colleague sees all of it', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([{ type: 'stand', name: '12 a' }]);
  const worker = await openDevice(await company.addMember('fieldWorker'), {
    locationPermission: 'precise',
  });
  await worker.goOffline();

  const firstTapCount = await countTaps(worker, async () => {
    await startDrawing(worker, 'calamity');
    await enterDamage(worker, 0);
    await worker.page.getByRole('button', { name: /^Cause/ }).click();
    await worker.page.getByRole('radio', { name: 'Windthrow' }).click();
    await saveAndContinue(worker, 'Calamity 1');
  });
  const nextTapCount = await countTaps(worker, async () => {
    await enterDamage(worker, 1);
    await saveAndContinue(worker, 'Calamity 2');
  });
  expect({ firstTapCount, nextTapCount }).toEqual({
    firstTapCount: 8,
    nextTapCount: 4,
  });

  // The app ends with the third record entered but not saved.
  await enterDamage(worker, 2);
  await worker.restart();
  await expect(worker.page.getByText('2 changes waiting')).toBeVisible();
  await worker.page.getByRole('button', { name: /Continue drawing/ }).click();
  await getButton(worker, 'Save').click();
  await saveAndContinue(worker, 'Calamity 3');
  for (const index of [3, 4]) {
    await enterDamage(worker, index);
    await saveAndContinue(worker, `Calamity ${index + 1}`);
  }
  await getButton(worker, 'Close').click();
  await worker.goOnline();
  await worker.waitUntilSynced();

  const colleague = await openDevice(company.administrator, { path: '/table' });
  for (const [index, volumeM3] of VOLUMES_M3.entries()) {
    const row = getObjectRow(colleague, `Calamity ${index + 1}`);
    await expect(row).toContainText(`${volumeM3} m³Windthrow`);
    await row.click();
    await expect(
      getButton(colleague, 'Photo 1 of 1').locator('img'),
    ).toHaveJSProperty('naturalWidth', 400);
    await getButton(colleague, 'Back').click();
  }
});
