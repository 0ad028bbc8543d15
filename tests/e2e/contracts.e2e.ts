import { createHash } from 'node:crypto';
import {
  addFellingSite,
  addLandUse,
  addStumpageDraft,
  drawSignature,
  expectContractStatus,
  fillBuyer,
  saveDraft,
  signAsBuyer,
} from './support/contracts';
import { getButton } from './support/controls';
import { expect, test, type Device } from './support/fixtures';
import { confirmDialog } from './support/objects';
import { exportPdf, readPdfText } from './support/pdf';

async function openSignaturePad(device: Device): Promise<void> {
  await getButton(device, 'Sign on device').click();
  await confirmDialog(device, 'Continue without it');
  await getButton(device, 'Continue to sign').click();
}

test('acceptance 10: a stumpage contract signed on the device is locked, and its PDF lists the parent objects', async ({
  company,
  openDevice,
}) => {
  await company.setBilling({ tier: 'pro' });
  const site = await addFellingSite(company);
  const device = await openDevice(company.administrator, {
    path: `/objects/${site.id}`,
  });
  await device.page.getByText('New stumpage contract').click();
  await fillBuyer(device, 'Valley Sawmill');
  await saveDraft(device);
  await device.page.getByText('Sign for your company').click();
  await drawSignature(device);
  await getButton(device, 'Save signature').click();

  await getButton(device, 'Sign on device').click();
  await getButton(device, 'Continue to sign').click();
  await signAsBuyer(device);

  await expectContractStatus(device, 'signed');
  await expect(device.page.getByText('Hash verified')).toBeVisible();
  await expect(getButton(device, 'Edit')).toHaveCount(0);
  const text = await readPdfText(await exportPdf(device));
  const parentObjects = /Parent objects(.*)Price list/.exec(text)?.[1];
  expect(parentObjects).toMatch(
    /Company 3\.32 ha .*Operation 3\.32 ha .*Region 3\.32 ha/,
  );
  expect(parentObjects).toContain('Stand 33 a Stand 1.66 ha');
  expect(parentObjects).toContain('Stand 33 b Stand 1.66 ha');
  expect(parentObjects).toContain('Eichgrund 12/4 Parcel 3.32 ha');
  expect(parentObjects).not.toContain('Stand 34');
  expect(text).toContain('Vera Valley');
  expect(text).not.toMatch(/draft/i);

  await device.waitUntilSynced();
  const [contract] = await company.pullDocuments('contract');
  expect(contract).toMatchObject({
    status: 'signed',
    signature: { method: 'device' },
  });
  const signedCopy = await device.receiveFile(() =>
    getButton(device, 'Export signed copy').click(),
  );
  expect((await readPdfText(signedCopy.bytes)).replaceAll(' ', '')).toContain(
    contract?.signature?.hash,
  );
  await device.openPath(`/contracts/${contract?.id}/edit`);
  await expect(
    device.page.getByText('This contract is read-only'),
  ).toBeVisible();
});

test('a PDF signed offline reaches a colleague unchanged, although prices changed meanwhile', async ({
  company,
  openDevice,
}) => {
  const path = await addStumpageDraft(company);
  const device = await openDevice(company.administrator, { path });
  await device.goOffline();
  await openSignaturePad(device);
  await signAsBuyer(device);
  const offlinePdf = await exportPdf(device);
  const prices = await company.pullDocuments('priceListItem');
  await company.push(prices.map((price) => ({ ...price, pricePerM3: 1 })));
  await device.goOnline();
  await device.waitUntilSynced();

  const colleague = await openDevice(await company.addMember('forester'), {
    path,
  });
  await expect(colleague.page.getByText('Hash verified')).toBeVisible();
  const [expectedHash, actualHash] = [
    offlinePdf,
    await exportPdf(colleague),
  ].map((pdf) => createHash('sha256').update(pdf).digest('hex'));
  expect(actualHash).toBe(expectedHash);
});

test('sending offline needs a connection and keeps the draft', async ({
  company,
  openDevice,
}) => {
  const path = await addStumpageDraft(company);
  const device = await openDevice(company.administrator, { path });
  await device.goOffline();

  await getButton(device, 'Send for signature').click();
  await confirmDialog(device, 'Send');

  await expect(device.page.getByText('Needs a connection')).toBeVisible();
  await expectContractStatus(device, 'draft');
  expect(await readPdfText(await exportPdf(device))).toContain(
    'Stumpage contract (draft)',
  );
});

test('voids a signed contract and starts a new draft with its terms', async ({
  company,
  openDevice,
}) => {
  const path = await addStumpageDraft(company);
  const device = await openDevice(company.administrator, { path });
  await openSignaturePad(device);
  await signAsBuyer(device);

  await getButton(device, 'Void and create new draft').click();
  await confirmDialog(device, 'Void and create new draft');

  await expectContractStatus(device, 'draft');
  await expect
    .poll(async () =>
      (await company.pullDocuments('contract'))
        .map(({ status, parties }) => `${parties.buyer.name}: ${status}`)
        .sort(),
    )
    .toEqual(['Valley Sawmill: draft', 'Valley Sawmill: void']);
});

test('records a free company’s hunting lease on paper, with a scan', async ({
  company,
  openDevice,
}) => {
  const landUse = await addLandUse(company);
  const device = await openDevice(company.administrator, {
    path: `/objects/${landUse.parcelId}`,
  });
  const { page } = device;
  await getButton(device, 'Agriculture: Add usage contract').click();
  await page.getByText('Hunting lease', { exact: true }).click();
  await fillBuyer(device, 'Hanna Jäger');
  await page.getByLabel('Net rent').fill('450');
  await saveDraft(device);
  await expect(getButton(device, 'Sign on device')).toHaveCount(0);

  await getButton(device, 'Sign on paper').click();
  const { bytes } = await device.receiveFile(() =>
    getButton(device, 'Export PDF to print').click(),
  );
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(device, 'Choose file').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'lease.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(bytes),
  });
  await expect(page.getByText('lease.pdf')).toBeVisible();
  await getButton(device, 'Record as signed').click();

  await expectContractStatus(device, 'signed');
  expect(await readPdfText(bytes)).toMatch(
    /Eichgrund, section 3, no\. 12\/4 .*1\.66 ha/,
  );
  await expect
    .poll(() => company.pullDocuments('contract'))
    .toMatchObject([{ signature: { method: 'paper' } }]);
});

test('shows a free company the upgrade notice, which requests Pro', async ({
  company,
  openDevice,
}) => {
  const site = await addFellingSite(company);
  const device = await openDevice(company.administrator, {
    path: `/objects/${site.id}`,
  });

  await device.page.getByText('New stumpage contract').click();
  await getButton(device, 'Request Pro').click();

  await expect(
    device.page.getByText('Stumpage contracts need Pro'),
  ).toBeVisible();
  await expect(getButton(device, 'Pro requested')).toBeVisible();
});

test('editing a sent contract returns it to draft', async ({
  company,
  openDevice,
}) => {
  const path = await addStumpageDraft(company);
  const device = await openDevice(company.administrator, { path });
  await getButton(device, 'Send for signature').click();
  await confirmDialog(device, 'Send');
  await expectContractStatus(device, 'sent');

  await getButton(device, 'Edit').click();
  await device.page.getByLabel('Net price').first().fill('120,50');
  await saveDraft(device);

  await expect
    .poll(() => company.pullDocuments('contract'))
    .toMatchObject([
      {
        status: 'draft',
        pdfAttachment: null,
        prices: [{ pricePerM3: 12_050 }, { pricePerM3: 5_400 }],
      },
    ]);
});
