import { addFellingSite, expectContractStatus } from './support/contracts';
import { expect, test } from './support/fixtures';
import { readPdfPages } from './support/pdf';
import {
  createDraftForBuyer,
  fillSigningPage,
  sendContract,
} from './support/signing';

test.beforeEach(({ company }) => company.setBilling({ tier: 'pro' }));

test('a contract signed through the mailed link shows as signed in the app, and both parties get the copy', async ({
  company,
  openDevice,
  inbox,
  page,
  consoleMonitor,
}) => {
  const site = await addFellingSite(company);
  const device = await openDevice(company.administrator);
  const buyerEmail = await createDraftForBuyer(device, site.id);
  const link = await sendContract(device, inbox, buyerEmail);
  const requestedOrigins = new Set<string>();
  page.on('request', (request) =>
    requestedOrigins.add(new URL(request.url()).origin),
  );
  consoleMonitor.watchContext(page.context());

  await page.goto(link);
  await page.goto(link);
  await expect(page.getByText('Beech sawlog B')).toBeVisible();
  expect(await company.pullDocuments('contract')).toMatchObject([
    { status: 'sent', signature: null },
  ]);
  await fillSigningPage(page, 'Vera Valley');
  await page.getByRole('button', { name: 'Sign the contract' }).click();

  await expect(
    page.getByRole('heading', { name: 'The contract is signed' }),
  ).toBeVisible();
  await expectContractStatus(device, 'signed');
  await expect(device.page.getByText('Hash verified')).toBeVisible();
  expect([...requestedOrigins]).toEqual([new URL(link).origin]);
  for (const to of [buyerEmail, company.administrator.email]) {
    const { attachments } = await inbox.waitForMessage({
      to,
      subject: /^Signed/,
    });
    const pages = await readPdfPages(attachments[0]?.content ?? Buffer.of());
    expect(pages[0]).toContain('Winter felling');
    expect(pages.at(-1)).toMatch(/Signature record.*Vera Valley.*By e-mail/);
  }
});

test('the signing page keeps the signature when sending it fails', async ({
  company,
  openDevice,
  inbox,
  page,
}) => {
  const site = await addFellingSite(company);
  const device = await openDevice(company.administrator);
  const buyerEmail = await createDraftForBuyer(device, site.id);
  await page.goto(await sendContract(device, inbox, buyerEmail));
  const submitButton = page.getByRole('button', { name: 'Sign the contract' });
  await page.getByRole('textbox').fill('Vera Valley');
  await page.getByRole('button', { name: 'Use my typed name instead' }).click();
  await page.getByRole('checkbox').check();

  await page.context().setOffline(true);
  await submitButton.click();
  await expect(page.getByRole('alert')).toContainText('could not be sent');
  await page.context().setOffline(false);
  await submitButton.click();

  await expect(
    page.getByRole('heading', { name: 'The contract is signed' }),
  ).toBeVisible();
});
