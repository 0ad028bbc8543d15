import { revokeSessions } from '../e2e/support/accounts';
import { getButton } from '../e2e/support/controls';
import { expect, test } from './support/fixtures';

test('sign-in', { tag: '@main' }, async ({ openDevice, capture }) => {
  const device = await openDevice();
  const { page, t } = device;
  const submitButton = page.getByRole('button', {
    name: t('auth:signIn.submit'),
  });
  await expect(submitButton).toBeVisible();
  await capture(device, 'sign-in');

  await page
    .getByRole('textbox', { name: t('auth:email') })
    .fill('nobody@example.com');
  await page
    .getByRole('textbox', { name: t('auth:password') })
    .fill('not the password');
  await submitButton.click();
  await expect(page.getByText(t('errors:INVALID_CREDENTIALS'))).toBeVisible();
  await capture(device, 'sign-in-refused');

  await device.goOffline();
  await submitButton.click();
  await expect(page.getByText(t('needsConnection'))).toBeVisible();
  await capture(device, 'sign-in-offline');

  await page.route('**/auth/login', () => {});
  await submitButton.click();
  await expect(submitButton).toBeDisabled();
  await capture(device, 'sign-in-loading');
});

test(
  'expired session',
  { tag: '@main' },
  async ({ company, openDevice, capture }) => {
    const device = await openDevice(company.administrator);
    await revokeSessions(device, company.administrator);
    await capture(device, 'session-expired');

    await getButton(
      device,
      device.t('auth:expiredSession.switchAccount'),
    ).click();
    await expect(device.page.getByRole('alertdialog')).toBeVisible();
    await capture(device, 'session-expired-sign-out');
  },
);

test('setup', { tag: '@main' }, async ({ openDevice, capture }) => {
  const device = await openDevice();
  const { page, t } = device;
  await page.getByRole('button', { name: t('auth:signIn.setUp') }).click();
  const submitButton = page.getByRole('button', {
    name: t('auth:setup.submit'),
    exact: true,
  });
  await expect(submitButton).toBeVisible();
  await capture(device, 'setup');

  await page.getByRole('textbox', { name: t('auth:email') }).fill('anna@');
  await submitButton.click();
  await expect(page.getByText(t('validation:email'))).toBeVisible();
  await capture(device, 'setup-invalid');
});
