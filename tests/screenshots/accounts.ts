import { createUniqueEmail } from '@standbook/dev/company/company-client';
import { fillTextbox, inviteFieldWorker } from '../e2e/support/accounts';
import { getButton } from '../e2e/support/controls';
import { confirmDialog } from '../e2e/support/objects';
import { openSideMenu } from '../e2e/support/side-menu';
import { expect, test } from './support/fixtures';

test('join', async ({ company, inbox, openDevice, capture }) => {
  const code = await inviteFieldWorker(company, inbox, createUniqueEmail());
  const device = await openDevice();
  const { page, t } = device;
  await getButton(device, t('auth:join.link')).click();
  await fillTextbox(device, t('auth:join.code'), 'ABCD-EFGH');
  await getButton(device, t('auth:join.continue')).click();
  await expect(page.getByText(t('errors:CODE_MALFORMED'))).toBeVisible();
  await capture(device, 'join-code');

  await fillTextbox(device, t('auth:join.code'), code);
  await getButton(device, t('auth:join.continue')).click();
  await expect(getButton(device, t('auth:join.submit'))).toBeVisible();
  await capture(device, 'join-new-user');
});

test('join with an account', async ({
  company,
  demo,
  inbox,
  openDevice,
  capture,
}) => {
  const { forester } = demo.accounts;
  const code = await inviteFieldWorker(company, inbox, forester.email);
  const device = await openDevice(company.administrator, {
    path: `/join?code=${code}`,
  });
  const { t } = device;
  const signOutButton = getButton(device, t('menu:signOut.action'));
  await expect(signOutButton).toBeVisible();
  await capture(device, 'join-other-account');

  await signOutButton.click();
  await confirmDialog(device, t('menu:signOut.action'));
  await expect(getButton(device, t('auth:join.signInAndSubmit'))).toBeVisible();
  await capture(device, 'join-existing-user');
});

test('join from the menu', async ({
  company,
  demo,
  inbox,
  openDevice,
  capture,
}) => {
  const { contractor } = demo.accounts;
  const code = await inviteFieldWorker(company, inbox, contractor.email);
  const device = await openDevice(contractor);
  const { t } = device;
  const menu = await openSideMenu(device);
  await menu.getByRole('button', { name: t('menu:company.switch') }).click();
  await expect(getButton(device, t('auth:join.link'))).toBeVisible();
  await capture(device, 'company-switcher');

  await getButton(device, t('auth:join.link')).click();
  await fillTextbox(device, t('auth:join.code'), code);
  await getButton(device, t('auth:join.continue')).click();
  await expect(getButton(device, t('auth:join.submit'))).toBeVisible();
  await capture(device, 'join-signed-in');
});

test('the page behind a mailed link', async ({
  backend,
  openDevice,
  capture,
  locale,
}) => {
  const device = await openDevice();
  const language = locale?.startsWith('de') ? 'de' : 'en';
  await device.page.goto(
    `${backend.url}/open/join?code=7KQ4-M9XD-3HTW&language=${language}`,
  );
  await capture(device, 'link-page');
});

test('forgotten password', async ({ openDevice, capture }) => {
  const device = await openDevice();
  const { page, t } = device;
  await fillTextbox(device, t('auth:email'), 'anna.brandt@example.com');
  await page.getByRole('link', { name: t('auth:forgotPassword.link') }).click();
  const sendButton = getButton(device, t('auth:forgotPassword.submit'));
  await expect(sendButton).toBeVisible();
  await capture(device, 'forgot-password');

  await sendButton.click();
  await expect(getButton(device, t('auth:resetPassword.submit'))).toBeVisible();
  await capture(device, 'reset-password');

  await fillTextbox(device, t('auth:resetPassword.code'), '7KQ4-M9XD-3HTW');
  await fillTextbox(device, t('auth:newPassword'), 'a new pass phrase');
  await getButton(device, t('auth:resetPassword.submit')).click();
  await expect(page.getByText(t('errors:TOKEN_INVALID'))).toBeVisible();
  await capture(device, 'reset-password-refused');
});

test('account', { tag: '@main' }, async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator, {
    path: '/settings/account',
  });
  const { page, t } = device;
  await expect(getButton(device, t('account:password.title'))).toBeVisible();
  await capture(device, 'account');

  await getButton(device, t('account:password.title')).click();
  await expect(
    page.getByText(t('account:password.otherDevices')),
  ).toBeVisible();
  await capture(device, 'change-password');

  await getButton(device, t('back')).click();
  await getButton(device, t('account:deletion.title')).click();
  await expect(
    page.getByText(t('account:deletion.consequences')),
  ).toBeVisible();
  await capture(device, 'delete-account');

  await getButton(device, t('back')).click();
  await page.getByRole('button', { name: /^Anna Brandt/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(device, 'change-name');
});

test('account changes offline', async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator, {
    path: '/settings/account/password',
  });
  const { page, t } = device;
  await device.goOffline();
  await fillTextbox(
    device,
    t('account:password.current'),
    'the old pass phrase',
  );
  await fillTextbox(device, t('auth:newPassword'), 'a new pass phrase');
  await getButton(device, t('account:password.title')).click();

  await expect(page.getByText(t('needsConnection'))).toBeVisible();
  await capture(device, 'change-password-offline');
});

test('leaving', async ({ company, openDevice, capture }) => {
  const device = await openDevice(await company.addMember('forester'), {
    path: '/settings/account',
  });
  const { page, t } = device;
  await getButton(device, t('account:leave.action')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture(device, 'leave');

  await confirmDialog(device, t('account:leave.action'));
  await expect(getButton(device, t('auth:join.link'))).toBeVisible();
  await capture(device, 'no-company');
});
