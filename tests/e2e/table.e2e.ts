import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getSelectionPanel } from './support/map';
import {
  chooseMenuAction,
  confirmDialog,
  getObjectRow,
} from './support/objects';

test('scrolling the table loads further pages and renders only nearby rows', async ({
  company,
  openDevice,
}) => {
  await company.addObjects(
    Array.from({ length: 160 }, (_, index) => ({ name: `Stand ${index + 1}` })),
  );
  const device = await openDevice(company.administrator, { path: '/table' });
  await getObjectRow(device, 'Stand 1').hover();

  await expect
    .poll(
      async () => {
        await device.page.mouse.wheel(0, 3000);
        return getObjectRow(device, 'Stand 160').isVisible();
      },
      { intervals: [100] },
    )
    .toBe(true);

  expect(await getObjectRow(device, 'Stand \\d+').count()).toBeLessThan(50);
});

test('objects deleted together come back from the Deleted filter', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([
    { name: '12 a' },
    { name: '12 b' },
    { name: '14 a' },
  ]);
  const device = await openDevice(company.administrator, { path: '/table' });
  const { page } = device;
  await getButton(device, 'Select objects').click();
  await getObjectRow(device, '12 a', 'checkbox').click();
  await getObjectRow(device, '12 b', 'checkbox').click();
  await getButton(device, 'Delete').click();
  await confirmDialog(device, 'Delete');
  await expect(page.getByText('1 object', { exact: true })).toBeVisible();

  await getButton(device, 'Status').click();
  await page.getByRole('radio', { name: 'Deleted' }).click();
  await getButton(device, 'Done').click();
  await getButton(device, 'Select objects').click();
  await getButton(device, 'Select all').click();
  await getButton(device, 'Restore').click();
  await getButton(device, 'Reset search and filters').click();

  await expect(page.getByText('3 objects', { exact: true })).toBeVisible();
  await expect(page.getByText('2.49 ha active')).toBeVisible();
});

test('a selection is shown on the map from the menu', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([{ name: '12 a' }, { name: '12 b' }]);
  const device = await openDevice(company.administrator, { path: '/table' });
  await getButton(device, 'Select objects').click();
  await getObjectRow(device, '12 b', 'checkbox').click();

  await chooseMenuAction(device, 'Show on the map');

  await expect(getSelectionPanel(device).getByRole('heading')).toHaveText(
    '12 b',
  );
});
