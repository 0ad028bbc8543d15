import { addFellingSite } from '../e2e/support/contracts';
import { getButton } from '../e2e/support/controls';
import { confirmDialog } from '../e2e/support/objects';
import {
  createDraftForBuyer,
  fillSigningPage,
  sendContract,
} from '../e2e/support/signing';
import { expect, test } from './support/fixtures';

// The page's policy would block the injected axe-core.
test.use({ bypassCSP: true });

test.beforeEach(({ company }) => company.setBilling({ tier: 'pro' }));

test(
  'signing',
  { tag: '@main' },
  async ({ company, openDevice, inbox, page, capture }) => {
    const site = await addFellingSite(company);
    const device = await openDevice(company.administrator);
    const buyerEmail = await createDraftForBuyer(device, site.id);
    await page.goto(await sendContract(device, inbox, buyerEmail));
    const submitButton = page.locator('[type=submit]');
    await capture({ page }, 'open');
    await page
      .locator('.rows')
      .first()
      .evaluate((rows) => rows.parentElement?.scrollIntoView());
    await capture({ page }, 'terms');
    await submitButton.click();
    await capture({ page }, 'errors');
    await fillSigningPage(page, 'Vera Valley');
    await capture({ page }, 'filled');
    await page.context().setOffline(true);
    await submitButton.click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture({ page }, 'offline');
    await page.context().setOffline(false);
    await submitButton.click();
    await expect(page.locator('.hash')).toBeVisible();
    await capture({ page }, 'signed');
  },
);

test('closed links', async ({
  company,
  openDevice,
  inbox,
  backend,
  page,
  capture,
}) => {
  const site = await addFellingSite(company);
  const device = await openDevice(company.administrator);
  const buyerEmail = await createDraftForBuyer(device, site.id);
  const link = await sendContract(device, inbox, buyerEmail);
  await backend.expireTokens();
  await page.goto(link);
  await capture({ page }, 'expired');

  await getButton(device, device.t('contracts:action.sendAgain')).click();
  await confirmDialog(device, device.t('contracts:send.confirm'));
  await expect
    .poll(() => inbox.findMessages({ to: buyerEmail }))
    .toHaveLength(2);
  await page.goto(link);
  await capture({ page }, 'withdrawn');

  await page.goto(link.slice(0, -1));
  await capture({ page }, 'unknown');
});
