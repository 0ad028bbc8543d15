import {
  addFellingSite,
  addLandUse,
  drawSignature,
  expectContractStatus,
  fillBuyer,
  fillSignature,
  saveDraft,
} from '../e2e/support/contracts';
import { getButton } from '../e2e/support/controls';
import { chooseMenuAction, confirmDialog } from '../e2e/support/objects';
import { expect, test, type Device } from './support/fixtures';
import { waitUntilToastHides } from './support/toast';

async function scrollToText({ page }: Device, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

test(
  'stumpage contract',
  { tag: '@main' },
  async ({ company, openDevice, capture }) => {
    await company.setBilling({ tier: 'pro' });
    const companies = await company.pullDocuments('company');
    await company.push(
      companies.map((document) => ({
        ...document,
        address: 'Am Forsthaus 3\n97999 Eichgrund',
        vatRatePercent: 19,
        bankDetails: 'DE02 1203 0000 0000 2020 51',
        paymentTerms: 'Payable within 21 days of the invoice date.',
        conditions: 'Machines stay on the marked skid trails.',
      })),
    );
    const site = await addFellingSite(company);
    const device = await openDevice(company.administrator, {
      path: `/contracts/new?fellingSiteId=${site.id}`,
    });
    const { page, t } = device;
    await fillBuyer(device, 'Valley Sawmill', 'buyer@sawmill.example');
    await capture(device, 'editor');
    await scrollToText(device, t('contracts:form.addPrice'));
    await capture(device, 'editor-terms');
    await saveDraft(device);
    await waitUntilToastHides(device);
    await capture(device, 'draft');
    await scrollToText(device, 'Eichgrund 12/4');
    await capture(device, 'draft-prices');

    await page.getByText(t('contracts:seller.hint')).click();
    await drawSignature(device);
    await capture(device, 'seller-signature');
    await getButton(device, t('contracts:seller.save')).click();
    await getButton(device, t('contracts:action.send')).click();
    await waitUntilToastHides(device);
    await capture(device, 'send');
    await confirmDialog(device, t('contracts:send.confirm'));
    await expectContractStatus(device, 'sent');
    await expect(page.getByRole('status')).toBeVisible();
    await waitUntilToastHides(device);
    await capture(device, 'sent');

    await getButton(device, t('contracts:action.signOnDevice')).click();
    await expect(page.getByText(t('contracts:sign.readMessage'))).toBeVisible();
    await capture(device, 'signer-reading');
    await getButton(device, t('contracts:sign.continue')).click();
    await getButton(device, t('contracts:sign.submit')).click();
    await expect(page.getByText(t('contracts:sign.emptyPad'))).toBeVisible();
    await capture(device, 'signer-errors');
    await fillSignature(device, 'Vera Valley');
    await capture(device, 'signer-pad');
    await getButton(device, t('contracts:sign.submit')).click();
    await expect(page.getByText(t('contracts:sign.doneTitle'))).toBeVisible();
    await capture(device, 'signer-done');
    await getButton(device, t('done')).click();
    await expect(
      page.getByText(t('contracts:signature.verified')),
    ).toBeVisible();
    await capture(device, 'signed');

    await chooseMenuAction(device, t('contracts:action.void'));
    await confirmDialog(device, t('contracts:action.void'));
    await expectContractStatus(device, 'void');
    await waitUntilToastHides(device);
    await capture(device, 'void');
    await chooseMenuAction(device, t('contracts:action.openOwner.stumpage'));
    await page.getByTestId('contracts-card').scrollIntoViewIfNeeded();
    await capture(device, 'card');
  },
);

test('usage contract', async ({ company, openDevice, capture }) => {
  const landUse = await addLandUse(company);
  const device = await openDevice(company.administrator, {
    path: `/contracts/new?landUseId=${landUse.id}`,
  });
  const { page, t } = device;
  await page
    .getByText(t('terms:usageKind.huntingLease'), { exact: true })
    .click();
  await capture(device, 'usage-editor');
  await fillBuyer(device, 'Hanna Jäger');
  await page.locator('input[inputmode="decimal"]').first().fill('450');
  await capture(device, 'usage-editor-rent');
  await saveDraft(device);
  await waitUntilToastHides(device);
  await capture(device, 'usage-draft');
  await getButton(device, t('contracts:action.paper')).click();
  await expect(getButton(device, t('contracts:paper.submit'))).toBeVisible();
  await capture(device, 'paper');
  await getButton(device, t('contracts:paper.submit')).click();
  await page
    .getByText(t('contracts:paper.scanMissing'))
    .scrollIntoViewIfNeeded();
  await capture(device, 'paper-errors');

  await device.openPath(`/objects/${landUse.parcelId}`);
  await page.getByTestId('contracts-card').scrollIntoViewIfNeeded();
  await capture(device, 'parcel');
});
