import { getButton } from '../e2e/support/controls';
import { expect, test } from './support/fixtures';

test('help', { tag: '@main' }, async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator, { path: '/help' });
  const { page, t } = device;
  await page
    .getByText(t('faq:sections.offline.entries.conflict.question'))
    .click();
  await capture(device, 'questions');

  await page.getByRole('searchbox').fill('Sequoia');
  await expect(page.getByText(t('help:noMatch.title'))).toBeVisible();
  await capture(device, 'no-match');

  await getButton(device, t('help:contact')).click();
  await getButton(device, t('help:support.send')).click();
  await capture(device, 'support-empty');

  await device.goOffline();
  await page
    .getByLabel(t('help:support.message'), { exact: true })
    .fill('How do I merge stands 12 a and 12 b?');
  await expect(page.getByText(t('help:support.offline'))).toBeVisible();
  await capture(device, 'support-offline');
});
