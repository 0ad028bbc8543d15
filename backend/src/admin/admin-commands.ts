import {
  companySchema,
  dateSchema,
  DomainError,
  idSchema,
} from '@standbook/domain';
import dayjs from 'dayjs';
import { z } from 'zod';
import { updateLicence } from '../companies/companies.service';
import type { AppContext } from '../context';
import { listAllCompanyIds } from '../documents/counters.repository';
import { recordInvoice } from '../licence/invoices.service';
import {
  getLicenceFigures,
  type CompanyLicence,
} from '../licence/licence.service';
import { rotateEpoch } from '../sync/sync.repository';
import { parseArguments, UsageError } from './admin-arguments';
import { formatCompanyTable } from './company-table';

export const USAGE = `Commands:
  list-companies                  List tiers, active areas and invoices
  set-tier <companyId> free|pro   Change a company's tier
  record-invoice <companyId>      Store the current active area as invoiced
      [--date YYYY-MM-DD]         The invoice date (default: today)
      [--renewal YYYY-MM-DD]      The next renewal (default: one year later)
  rotate-epoch                    Run once after restoring the database`;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Resolves to the text to print. */
type Command = (context: AppContext, args: string[]) => Promise<string>;

const runListCompanies: Command = async ({ database }, args) => {
  parseArguments(args, z.object({}));
  const licences: CompanyLicence[] = [];
  for (const companyId of await listAllCompanyIds(database)) {
    licences.push(await getLicenceFigures(database, companyId));
  }
  return formatCompanyTable(licences);
};

const runSetTier: Command = async (context, args) => {
  const { companyId, tier } = parseArguments(
    args,
    z.object({ companyId: idSchema, tier: companySchema.shape.tier }),
    ['companyId', 'tier'],
  );
  await updateLicence(context, companyId, { tier });
  return formatCompanyTable([
    await getLicenceFigures(context.database, companyId),
  ]);
};

const runRecordInvoice: Command = async (context, args) => {
  const today = dayjs().format(ISO_DATE_FORMAT);
  const {
    companyId,
    date = today,
    renewal = dayjs(date).add(1, 'year').format(ISO_DATE_FORMAT),
  } = parseArguments(
    args,
    z.object({
      companyId: idSchema,
      date: dateSchema.optional(),
      renewal: dateSchema.optional(),
    }),
    ['companyId'],
  );
  if (date > today) {
    throw new UsageError(`date ${date} must not be after today, ${today}`);
  }
  if (renewal <= date) {
    throw new UsageError(`renewal ${renewal} must be after date ${date}`);
  }
  await recordInvoice(context, companyId, {
    lastInvoiceDate: date,
    nextRenewalDate: renewal,
  });
  return formatCompanyTable([
    await getLicenceFigures(context.database, companyId),
  ]);
};

const runRotateEpoch: Command = async ({ database }, args) => {
  parseArguments(args, z.object({}));
  await rotateEpoch(database);
  return 'The epoch is rotated. Devices push their recent edits again and pull anew.';
};

const COMMANDS = new Map([
  ['list-companies', runListCompanies],
  ['set-tier', runSetTier],
  ['record-invoice', runRecordInvoice],
  ['rotate-epoch', runRotateEpoch],
]);

export async function runAdminCommand(
  context: AppContext,
  [name = '', ...args]: string[],
): Promise<string> {
  const runCommand = COMMANDS.get(name);
  if (!runCommand) {
    throw new UsageError(`Unknown command "${name}"\n\n${USAGE}`);
  }
  try {
    return await runCommand(context, args);
  } catch (error) {
    if (error instanceof DomainError && error.code === 'NOT_FOUND') {
      throw new UsageError(`No company has the id ${error.details.companyId}`);
    }
    throw error;
  }
}
