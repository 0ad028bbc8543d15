import { getRepositoryPath } from '@standbook/dev/repository-paths';
import { execSync } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addFellingSite } from '../e2e/support/contracts';
import { expect, test } from '../e2e/support/fixtures';
import {
  createDraftForBuyer,
  fillSigningPage,
  sendContract,
} from '../e2e/support/signing';

async function listDocumentedCommands(): Promise<string[]> {
  const manual = await readFile(
    getRepositoryPath('docs', 'signatures.md'),
    'utf8',
  );
  return [...manual.matchAll(/```sh\n(.*?)```/gs)].map(
    ([, commands = '']) => commands,
  );
}

test('the documented commands reproduce the hash from the mailed copy, unless one byte is changed', async ({
  company,
  openDevice,
  inbox,
  page,
}, testInfo) => {
  await company.setBilling({ tier: 'pro' });
  const site = await addFellingSite(company);
  const device = await openDevice(company.administrator);
  const buyerEmail = await createDraftForBuyer(device, site.id);
  await page.goto(await sendContract(device, inbox, buyerEmail));
  await fillSigningPage(page, 'Jürgen "Jo" Weiß');
  await page.getByRole('button', { name: 'Sign the contract' }).click();
  const mail = await inbox.waitForMessage({
    to: buyerEmail,
    subject: /^Signed/,
  });
  const cwd = testInfo.outputPath('signed-copy');
  await mkdir(cwd);
  await writeFile(
    path.join(cwd, 'signed-copy.pdf'),
    mail.attachments[0]?.content ?? '',
  );
  const [extractCommand = '', hashCommands = ''] =
    await listDocumentedCommands();
  const computeHashes = (): string[] =>
    execSync(hashCommands, { cwd, encoding: 'utf8' }).match(/[\da-f]{64}/g) ??
    [];

  execSync(extractCommand, { cwd });
  const [hash, imageHash] = computeHashes();

  const [contract] = await company.pullDocuments('contract');
  expect(hash).toBe(contract?.signature?.hash);
  expect(mail.text).toContain(`SHA-256: ${hash}`);
  expect(await readFile(path.join(cwd, 'signer-data.txt'), 'utf8')).toContain(
    `"${imageHash}"]`,
  );

  const pdfPath = path.join(cwd, 'contract.pdf');
  const pdfBytes = await readFile(pdfPath);
  pdfBytes.writeUInt8(pdfBytes.readUInt8(500) ^ 1, 500);
  await writeFile(pdfPath, pdfBytes);
  expect(computeHashes()[0]).not.toBe(hash);
});
