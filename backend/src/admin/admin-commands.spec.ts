import type { Company } from '@standbook/domain';
import { buildStrip } from '@standbook/domain/src/testing';
import { setUpServer } from '../../test/suite-server';
import { TestCompany } from '../../test/test-company';
import { runAdminCommand } from './admin-commands';

const UNKNOWN_ID = '00000000-0000-4000-8000-999999999999';

const getServer = setUpServer();
let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
});

function runCommand(commandLine: string): Promise<string> {
  return runAdminCommand(getServer().context, commandLine.split(' '));
}

function pullCompany(): Promise<Company> {
  return company.administrator.pullDocument(
    company.getInitialDocument('company'),
  );
}

it('sets the tier', async () => {
  await runCommand(`set-tier ${company.id} pro`);

  expect((await pullCompany()).tier).toBe('pro');
});

it('records the active area as invoiced, with a renewal one year later', async () => {
  await company.administrator.save(
    company.buildObject({ geometry: buildStrip(100) }),
  );

  await runCommand(`record-invoice ${company.id} --date 2025-10-01`);

  expect(await pullCompany()).toMatchObject({
    lastInvoiceActiveHa: 100,
    lastInvoiceDate: '2025-10-01',
    nextRenewalDate: '2026-10-01',
  });
});

it('lists a company with its change since the invoice', async () => {
  await runCommand(
    `record-invoice ${company.id} --date 2025-10-01 --renewal 2026-01-01`,
  );
  await company.administrator.save(
    company.buildObject({ geometry: buildStrip(5) }),
  );

  const table = await runCommand('list-companies');

  expect(table.replaceAll(/ +/g, ' ')).toContain(
    `${company.id} free 5.00 0.00 5.00 2025-10-01 2026-01-01 Berger Forst`,
  );
});

it('makes devices pull anew by rotating the epoch', async () => {
  const { cursor } = await company.administrator.pull('company');

  await runCommand('rotate-epoch');

  expect((await company.administrator.pull('company', cursor)).isReset).toBe(
    true,
  );
});

it.each([
  ['upgrade', 'Unknown command "upgrade"'],
  ['set-tier pro', 'Expected 2 arguments [companyId, tier], received 1'],
  [`set-tier ${UNKNOWN_ID} gold`, 'tier: Invalid option'],
  [`set-tier ${UNKNOWN_ID} pro`, `No company has the id ${UNKNOWN_ID}`],
  [`record-invoice ${UNKNOWN_ID} --date 2025-02-30`, 'date: Invalid ISO date'],
  [`record-invoice ${UNKNOWN_ID} --date 2999-01-01`, 'must not be after today'],
  [
    `record-invoice ${UNKNOWN_ID} --renewal 2020-01-01`,
    'renewal 2020-01-01 must be after',
  ],
  ['rotate-epoch --force', "Unknown option '--force'"],
])('refuses "%s"', async (commandLine, expectedMessage) => {
  await expect(runCommand(commandLine)).rejects.toThrow(expectedMessage);
});
