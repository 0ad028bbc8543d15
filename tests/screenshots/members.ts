import { createUniqueEmail } from '@standbook/dev/company/company-client';
import { randomUUID } from 'node:crypto';
import { inviteFieldWorker } from '../e2e/support/accounts';
import { getButton } from '../e2e/support/controls';
import { expect, test } from './support/fixtures';

test(
  'members',
  { tag: '@main' },
  async ({ company, inbox, openDevice, capture }) => {
    const device = await openDevice(company.administrator, {
      path: '/settings/members',
    });
    const { page, t } = device;
    await expect(page.getByText(t('members:empty.title'))).toBeVisible();
    await capture(device, 'members-alone');

    const email = createUniqueEmail();
    await company.addMember('forester');
    await company.addMember('contractor', { name: 'Tomasz Wolski' });
    await inviteFieldWorker(company, inbox, email);
    await expect(page.getByText(email)).toBeVisible();
    await capture(device, 'members');
    await device.goOffline();
    await expect(page.getByText(t('members:offline'))).toBeVisible();
    await capture(device, 'members-offline');

    const sheets = {
      invite: t('members:invitation.create'),
      member: 'Jonas Keller',
      invitation: email,
    };
    for (const [captureName, name] of Object.entries(sheets)) {
      await page.getByRole('button', { name }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await capture(device, captureName);
      await getButton(device, t('close')).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  },
);

test('roles', { tag: '@main' }, async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.administrator, {
    path: '/settings/roles',
  });
  const { page, t } = device;
  const customRole = page.getByRole('button', { name: /^Hunting tenant/ });
  await expect(customRole).toBeVisible();
  await capture(device, 'roles');

  await page
    .getByRole('button', {
      name: new RegExp(`^${t('terms:builtinRole.fieldWorker')}`),
    })
    .click();
  await expect(page.getByText(t('members:role.builtinHint'))).toBeVisible();
  await capture(device, 'role-built-in');

  await getButton(device, t('back')).click();
  await customRole.click();
  await expect(getButton(device, t('edit'))).toBeVisible();
  await capture(device, 'role-custom');

  await getButton(device, t('edit')).click();
  await expect(getButton(device, t('save'))).toBeVisible();
  await capture(device, 'role-edit');
});

test('the first custom role', async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator, {
    path: '/settings/roles',
  });
  const { page, t } = device;
  await expect(page.getByText(t('members:roles.empty'))).toBeVisible();
  await capture(device, 'roles-empty');

  await getButton(device, t('members:roles.create')).click();
  await getButton(device, t('save')).click();
  await expect(page.getByText(t('validation:required'))).toBeVisible();
  await capture(device, 'role-new-invalid');

  await device.openPath(`/settings/roles/${randomUUID()}`);
  await expect(page.getByText(t('members:role.missingTitle'))).toBeVisible();
  await capture(device, 'role-missing');
});

test('without administration', async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.forester, {
    path: '/settings/members',
  });
  const { page, t } = device;
  await expect(page.getByText(t('members:readOnly'))).toBeVisible();
  await capture(device, 'members-read-only');

  await device.openPath('/settings/roles/new');
  await expect(page.getByText(t('state.deniedTitle'))).toBeVisible();
  await capture(device, 'role-denied');
});
