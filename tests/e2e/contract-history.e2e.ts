import type { CompanyClient } from '@standbook/dev/company/company-client';
import {
  addStumpageDraft,
  expectContractStatus,
  saveDraft,
  updateContracts,
} from './support/contracts';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseMenuAction, confirmDialog } from './support/objects';

async function listConditions(company: CompanyClient): Promise<string[]> {
  return (await company.pullDocuments('contract'))
    .map(({ status, conditions }) => `${status}: ${conditions}`)
    .sort();
}

test('restores an earlier version of a draft', async ({
  company,
  openDevice,
}) => {
  const path = await addStumpageDraft(company, { conditions: 'Frost only' });
  await updateContracts(company, { conditions: 'Any weather' });
  const device = await openDevice(company.administrator, { path });

  await chooseMenuAction(device, 'History');
  await getButton(device, 'Restore this version').click();
  await confirmDialog(device, 'Restore');

  await expect
    .poll(() => listConditions(company))
    .toEqual(['draft: Frost only']);
});

test('an edit that came too late for a void contract becomes a new draft', async ({
  company,
  openDevice,
}) => {
  const path = await addStumpageDraft(company, { conditions: 'Any weather' });
  const device = await openDevice(company.administrator, { path });
  await device.goOffline();
  await updateContracts(company, { status: 'void' });
  await getButton(device, 'Edit').click();
  await device.page.getByLabel('Terms', { exact: true }).fill('Frost only');
  await saveDraft(device);
  await device.goOnline();
  await expectContractStatus(device, 'void');

  await device.openPath('/sync');
  await getButton(device, 'Open history').click();
  await getButton(device, 'New draft from this version').click();

  await expect
    .poll(() => listConditions(company))
    .toEqual(['draft: Frost only', 'void: Any weather']);
});
