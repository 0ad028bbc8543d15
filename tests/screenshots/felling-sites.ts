import { getBoundsCenter } from '@standbook/domain';
import { buildPoint, buildSquare } from '@standbook/domain/src/testing';
import { getButton } from '../e2e/support/controls';
import { setCamera } from '../e2e/support/map';
import { expect, test, type Device } from './support/fixtures';
import { captureQueryStates } from './support/query-states';
import { waitUntilToastHides } from './support/toast';

async function scrollToCard({ page }: Device, testId: string): Promise<void> {
  await page.getByTestId(testId).evaluate((card) => card.scrollIntoView());
}

test(
  'felling site',
  { tag: '@main' },
  async ({ demo, openDevice, capture }) => {
    const site = await demo.company.getObject('Spruce thinning');
    const device = await openDevice(demo.accounts.forester, {
      path: `/objects/${site.id}`,
    });
    const { page, t } = device;
    await expect(page.getByTestId('price-list')).toBeVisible();
    await capture(device, 'page');
    await scrollToCard(device, 'actual-costs');
    await capture(device, 'costs');

    await page.getByRole('button', { name: /^Forwarder/ }).click();
    await expect(getButton(device, t('save'))).toBeVisible();
    await capture(device, 'cost-form');
    await getButton(device, t('close')).click();
    await getButton(device, t('fellingSites:prices.copy')).click();
    await expect(
      page.getByText(t('fellingSites:prices.copyHint')),
    ).toBeVisible();
    await capture(device, 'copy-prices');
  },
);

test('empty felling site', async ({ company, openDevice, capture }) => {
  const [site] = await company.addObjects([
    { type: 'fellingSite', name: 'Spring felling' },
  ]);
  const device = await openDevice(company.administrator, {
    path: `/objects/${site.id}`,
  });
  const { page, t } = device;
  await scrollToCard(device, 'price-list');
  await capture(device, 'empty');

  await page.getByText(t('fellingSites:eudr.noReference')).click();
  await expect(getButton(device, t('save'))).toBeVisible();
  await capture(device, 'reference-form');
  await getButton(device, t('close')).click();
  await getButton(device, t('fellingSites:prices.add')).click();
  await expect(
    page.getByLabel(t('fellingSites:prices.assortment')),
  ).toBeVisible();
  await getButton(device, t('save')).click();
  await capture(device, 'price-form-errors');
});

test('new felling site', async ({ demo, openDevice, capture }) => {
  const calamity = await demo.company.getObject('West slope windthrow');
  const hide = await demo.company.getObject('Meadow hide');
  const device = await openDevice(demo.accounts.forester, { path: '/table' });
  const { page, t } = device;
  await getButton(device, t('table:selection.start')).click();
  await getButton(device, t('table:selection.selectAll')).click();
  await capture(device, 'table-selection');

  await device.openPath(`/felling-sites/new?ids=${calamity.id},${hide.id}`);
  await expect(page.getByText(t('fellingSites:taxNotice.title'))).toBeVisible();
  await capture(device, 'new');
});

test('from the map', async ({ demo, openDevice, capture }) => {
  const calamity = await demo.company.getObject('West slope windthrow');
  const device = await openDevice(demo.accounts.forester);
  const { page, t } = device;
  await setCamera(device, getBoundsCenter(calamity.bounds), 17);
  await getButton(device, t('map:selection.start')).click();
  await getButton(device, t('map:selection.selectAll')).click();
  const createButton = getButton(device, t('fellingSites:create.action'));
  await expect(createButton).toBeVisible();
  await capture(device, 'map-selection');

  await createButton.click();
  await expect(page.getByText(t('fellingSites:create.sources'))).toBeVisible();
  await capture(device, 'several-sources');
});

test(
  'from a calamity point',
  { tag: '@main' },
  async ({ company, openDevice, capture }) => {
    const [calamity] = await company.addObjects([
      {
        type: 'calamity',
        name: 'West slope',
        geometry: buildPoint(11.0005),
        attrs: { cause: 'windthrow', species: 'FI', estimatedVolumeM3: 120 },
      },
      { name: '33 a', geometry: buildSquare({ sizeDeg: 0.002 }) },
    ]);
    const device = await openDevice(company.administrator, {
      path: `/objects/${calamity.id}`,
    });
    const { page, t } = device;
    const createButton = getButton(device, t('fellingSites:create.action'));
    await expect(createButton).toBeVisible();
    await capture(device, 'calamity');

    await createButton.click();
    await page
      .getByText(t('fellingSites:create.sources'))
      .scrollIntoViewIfNeeded();
    await capture(device, 'new-from-point');

    await createButton.click();
    const suggestion = page.getByText(t('fellingSites:prices.fromDamage'));
    await suggestion.scrollIntoViewIfNeeded();
    await waitUntilToastHides(device);
    await capture(device, 'suggested-price');

    await suggestion.click();
    await expect(getButton(device, t('save'))).toBeVisible();
    await capture(device, 'suggested-price-form');
  },
);

test('new felling site without content', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const [calamity] = await company.addObjects([
    { type: 'calamity', name: 'West slope', geometry: buildPoint(11.0005) },
  ]);
  const path = `/felling-sites/new?ids=${calamity.id}`;
  const device = await openDevice(company.administrator);
  const { t } = device;
  await captureQueryStates({ capture, consoleMonitor }, device, {
    path,
    name: 'new',
  });
  await expect(getButton(device, t('fellingSites:create.draw'))).toBeVisible();
  await capture(device, 'new-empty');

  const deniedDevice = await openDevice(
    await company.addMember('fieldWorker'),
    { path },
  );
  await expect(
    deniedDevice.page.getByText(t('state.deniedTitle')),
  ).toBeVisible();
  await capture(deniedDevice, 'new-denied');
});
