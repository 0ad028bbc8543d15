import {
  findDueNotice,
  getActiveAreaChangeHa,
  idSchema,
  isAdministrator,
  type DocumentChange,
  type LicenceNoticeKind,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { getCompany } from '../companies/companies.service';
import { writeDocuments } from '../documents/apply-change-set';
import {
  runCompanyTransaction,
  type CompanyTransaction,
} from '../documents/company-transaction';
import { createDocumentReader } from '../documents/documents.repository';
import { defineJob, type TypedJob } from '../jobs/job';
import { enqueueMail } from '../mail/mail.service';
import { listActiveUsers } from '../members/memberships.repository';
import { createNoticeMail } from './licence-notice-mail';
import { getLicenceFigures, type CompanyLicence } from './licence.service';

async function sendNotice(
  transaction: CompanyTransaction,
  kind: LicenceNoticeKind,
  licence: CompanyLicence,
): Promise<void> {
  const { executor, companyId } = transaction;
  await writeDocuments(transaction, [
    {
      entity: 'licenceEvent',
      id: randomUUID(),
      kind,
      activeHa: licence.activeHa,
    },
  ]);
  const roles = await createDocumentReader(executor, companyId).listByEntity(
    'role',
  );
  const administrators = await listActiveUsers(
    executor,
    companyId,
    roles.filter(isAdministrator).map(({ id }) => id),
  );
  for (const { email, language } of administrators) {
    await enqueueMail(executor, {
      to: email,
      language,
      content: createNoticeMail(kind, licence, language),
    });
  }
}

/** Decides from the current figures, so running it twice sends nothing twice. */
async function sendDueNotice(transaction: CompanyTransaction): Promise<void> {
  const { executor, companyId } = transaction;
  const licence = await getLicenceFigures(executor, companyId);
  const { lastInvoiceDate } = licence.company;
  if (lastInvoiceDate === null) return;
  const pastNotices = await createDocumentReader(
    executor,
    companyId,
  ).listByEntity('licenceEvent');
  const notice = findDueNotice(licence, lastInvoiceDate, pastNotices);
  if (!notice) return;
  if (notice.earliestTime <= Date.now()) {
    return sendNotice(transaction, notice.kind, licence);
  }
  // A key of its own, so that waiting does not hold back the other kind.
  await licenceNoticeJob.enqueue(
    executor,
    { companyId },
    {
      runAt: new Date(notice.earliestTime),
      deduplicationKey: `licenceNotice:${companyId}:${notice.kind}`,
    },
  );
}

export const licenceNoticeJob: TypedJob<{ companyId: string }> = defineJob({
  kind: 'licenceNotice',
  payloadSchema: z.object({ companyId: idSchema }),
  run: (context, { companyId }) =>
    runCompanyTransaction(context, companyId, sendDueNotice),
});

/** A write listener. The delay lets one notice cover a burst of edits. */
export async function scheduleLicenceNotice(
  { context, executor, companyId }: CompanyTransaction,
  changes: DocumentChange[],
): Promise<void> {
  const hasAreaChanged = changes.some(
    (change) => getActiveAreaChangeHa(change) !== 0,
  );
  if (!hasAreaChanged) return;
  const { lastInvoiceDate } = await getCompany(executor, companyId);
  if (lastInvoiceDate === null) return;
  await licenceNoticeJob.enqueue(
    executor,
    { companyId },
    {
      runAt: new Date(Date.now() + context.config.licenceNoticeDelayMs),
      deduplicationKey: `licenceNotice:${companyId}`,
    },
  );
}
