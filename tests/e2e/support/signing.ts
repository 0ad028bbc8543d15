import type { Page } from '@playwright/test';
import { createUniqueEmail } from '@standbook/dev/company/company-client';
import type { Inbox } from '@standbook/dev/inbox';
import {
  drawOnPad,
  expectContractStatus,
  fillBuyer,
  saveDraft,
} from './contracts';
import { getButton } from './controls';
import type { Device } from './device';
import { confirmDialog } from './objects';

/** Sends the open contract, and waits for the mail with its link. */
export async function sendContract(
  device: Device,
  inbox: Inbox,
  buyerEmail: string,
): Promise<string> {
  await getButton(device, device.t('contracts:action.send')).click();
  await confirmDialog(device, device.t('contracts:send.confirm'));
  await expectContractStatus(device, 'sent');
  const { text } = await inbox.waitForMessage({ to: buyerEmail });
  const link = /^http\S+\/sign\/\w+$/m.exec(text)?.[0];
  if (!link) throw new Error(`The mail to ${buyerEmail} has no signing link.`);
  return link;
}

/** Saves a draft on the felling site `siteId`, and returns the buyer's address. */
export async function createDraftForBuyer(
  device: Device,
  siteId: string,
): Promise<string> {
  const buyerEmail = createUniqueEmail();
  await device.openPath(`/contracts/new?fellingSiteId=${siteId}`);
  await fillBuyer(device, 'Valley Sawmill', buyerEmail);
  await saveDraft(device);
  return buyerEmail;
}

/** Fills in the public page's form, without submitting it. */
export async function fillSigningPage(
  page: Page,
  signerName: string,
): Promise<void> {
  await page.getByRole('textbox').fill(signerName);
  await drawOnPad(page.locator('canvas'));
  await page.getByRole('checkbox').check();
}
