import { getButton } from '../e2e/support/controls';
import {
  addLandUse,
  getAmountField,
  searchParcel,
} from '../e2e/support/parcels';
import { expect, test } from './support/fixtures';
import { captureQueryStates } from './support/query-states';

test('parcel page', { tag: '@main' }, async ({ demo, openDevice, capture }) => {
  const parcel = await demo.company.getObject('Eichgrund 12/4');
  const device = await openDevice(demo.accounts.forester, {
    path: `/objects/${parcel.id}`,
  });
  const { page, t } = device;
  await expect(getAmountField(device, 'forest')).toBeAttached();
  await capture(device, 'page');

  await addLandUse(device, 'track', '20');
  await getButton(
    device,
    t('parcels:landUse.discard'),
  ).scrollIntoViewIfNeeded();
  await capture(device, 'sum-error');

  await getAmountField(device, 'track').fill('0');
  await getButton(device, t('save')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(device, 'amount-error');

  await getButton(device, t('parcels:owner.add')).click();
  await capture(device, 'owner');
  await page
    .getByRole('textbox', { name: t('parcels:owner.name') })
    .fill('Maria Huber');
  await page
    .getByRole('textbox', { name: t('parcels:owner.share'), exact: true })
    .fill('25');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('save') })
    .click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await capture(device, 'owner-error');
});

test('empty parcel and empty search', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  await captureQueryStates({ capture, consoleMonitor }, device, {
    path: '/parcel-search',
    name: 'search',
  });
  await expect(page.getByText(t('parcels:search.emptyTitle'))).toBeVisible();
  await capture(device, 'search-empty');

  const [parcel] = await company.addObjects([
    { type: 'parcel', name: 'Mill field' },
  ]);
  await device.openPath(`/objects/${parcel.id}`);
  await expect(page.getByText(t('parcels:landUse.empty'))).toBeAttached();
  await capture(device, 'page-empty');
});

test(
  'parcel search',
  { tag: '@main' },
  async ({ demo, openDevice, capture }) => {
    const device = await openDevice(demo.accounts.forester, {
      path: '/parcel-search',
    });
    const { page, t } = device;
    await expect(getButton(device, 'Eichgrund')).toBeVisible();
    await capture(device, 'search');

    await searchParcel(device, 'Eichgrund', '12');
    const sectionRow = page.getByRole('button', {
      name: t('parcels:search.section.option', { value: '4' }),
    });
    await expect(sectionRow).toBeVisible();
    await capture(device, 'search-ambiguous');

    await sectionRow.click();
    await expect(page.getByTestId('parcel-result')).toBeVisible();
    await capture(device, 'search-found');

    await searchParcel(device, 'Eichgrund', '120');
    await expect(
      page.getByText(t('parcels:search.notFoundTitle')),
    ).toBeVisible();
    await capture(device, 'search-not-found');
  },
);

test('parcel search denied', async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.fieldWorker, {
    path: '/parcel-search',
  });
  await expect(
    device.page.getByText(device.t('state.deniedTitle')),
  ).toBeVisible();
  await capture(device, 'search-denied');
});
