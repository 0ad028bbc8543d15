import { createUniqueEmail } from '@standbook/dev/company/company-client';
import { fillTextbox, readMailedCode } from './support/accounts';
import { getButton } from './support/controls';
import { expect, test, type Device } from './support/fixtures';
import { chooseFiles, reviewImport, runImport } from './support/import';
import { INVENTORY_FILE } from './support/inventory-file';
import { openSideMenu } from './support/side-menu';

const PASSWORD = 'correct horse battery';

async function setUpCompany(device: Device): Promise<void> {
  await getButton(device, 'Set up a new company').click();
  await fillTextbox(device, 'Your name', 'Marta Holzer');
  await fillTextbox(device, 'E-mail', createUniqueEmail());
  await fillTextbox(device, 'Password', PASSWORD);
  await fillTextbox(device, 'Company', 'Mühlau Forestry');
  await fillTextbox(device, 'First region', 'River woods');
  await getButton(device, 'Create company').click();
}

async function importEstate(device: Device): Promise<void> {
  await getButton(device, 'Import a file').click();
  await chooseFiles(device, INVENTORY_FILE);
  await reviewImport(device);
  await runImport(device, 35);
  await getButton(device, 'Show on map').click();
}

async function inviteMember(device: Device, email: string): Promise<void> {
  await openSideMenu(device);
  await getButton(device, 'Invite a member').click();
  await fillTextbox(device, 'E-mail', email);
  await getButton(device, 'Send invitation').click();
}

async function acceptInvitation(device: Device, code: string): Promise<void> {
  await device.openPath(`/join?code=${code}`);
  await fillTextbox(device, 'Your name', 'Mira Vogel');
  await fillTextbox(device, 'Choose a password', PASSWORD);
  await getButton(device, 'Join company').click();
}

async function expectEstateInView(device: Device): Promise<void> {
  await device.waitUntilSynced();
  await getButton(device, 'Select several').click();
  await getButton(device, 'Select all in view').click();
  await expect(device.page.getByText('35 objects selected')).toBeVisible();
}

test('an administrator sets up a company, imports an estate and invites a colleague, who sees it on the map', async ({
  inbox,
  openDevice,
}) => {
  const email = createUniqueEmail();
  const administrator = await openDevice();
  await setUpCompany(administrator);
  await importEstate(administrator);
  await administrator.page.waitForTimeout(2000);
  await inviteMember(administrator, email);

  const colleague = await openDevice();
  await acceptInvitation(colleague, await readMailedCode(inbox, email));

  await expectEstateInView(colleague);
});
