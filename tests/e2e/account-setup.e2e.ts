import { createUniqueEmail } from '@standbook/dev/company/company-client';
import { expect, test } from './support/fixtures';
import { openSideMenu } from './support/side-menu';

test('acceptance 01: completing setup shows the empty map, and the side menu lists the new company, operation and region', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;

  await page.getByRole('button', { name: 'Set up a new company' }).click();
  const entries = {
    'Your name': 'Marta Holzer',
    'E-mail': createUniqueEmail(),
    Password: 'correct horse battery',
    Company: 'Mühlau Forestry',
    'First operation': 'Valley estate',
    'First region': 'River woods',
  };
  for (const [name, text] of Object.entries(entries)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await page.getByRole('button', { name: 'Create company' }).click();

  await expect(
    page.getByText('Draw your first stand or import nothing yet — tap +'),
  ).toBeVisible();
  const menu = await openSideMenu(device);
  await expect(menu.getByText('Mühlau Forestry')).toBeVisible();
  await expect(menu.getByText('Valley estate')).toBeVisible();
  await expect(menu.getByText('River woods')).toBeVisible();
});
