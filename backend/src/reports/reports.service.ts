import {
  emailSchema,
  idSchema,
  reportRequestSchema,
  type Language,
  type ReportRequest,
} from '@standbook/domain';
import { z } from 'zod';
import type { UserDto } from '../auth/dto/session.dto';
import type { AppContext } from '../context';
import { defineJob } from '../jobs/job';
import { getFilePath, storeStreamedFile } from '../media/media-storage';
import { findCompanyAccess } from '../members/memberships.repository';
import { getCompanyAccess } from '../members/memberships.service';
import { inspectToken } from '../tokens/tokens.service';
import { getReportScope, loadReportContext } from './report-context';
import {
  deliverReport,
  enqueueFailureMail,
  REPORT_TOKEN,
  type FinishedReport,
} from './report-delivery';
import { writeWorkbook } from './write-workbook';

const MAX_ATTEMPT_COUNT = 8;

const payloadSchema = reportRequestSchema.extend({
  companyId: idSchema,
  userId: idSchema,
  email: emailSchema,
});

/** Uses the requester's present role. Returns null once the membership has ended. */
function buildReport(
  { config, database }: AppContext,
  payload: z.infer<typeof payloadSchema>,
): Promise<FinishedReport | null> {
  const { companyId, userId } = payload;
  // One snapshot, so that the summary agrees with the sheets while others edit.
  return database.transaction(
    async (transaction) => {
      const access = await findCompanyAccess(transaction, userId, companyId);
      if (!access) return null;
      const context = await loadReportContext(
        transaction,
        access.actor,
        payload,
      );
      const file = await storeStreamedFile(config, companyId, (output) =>
        writeWorkbook(context, output),
      );
      return { ...payload, ...file, scopeName: context.scope.name };
    },
    { isolationLevel: 'repeatable read' },
  );
}

export const buildReportJob = defineJob({
  kind: 'buildReport',
  payloadSchema,
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  async run(context, payload) {
    const report = await buildReport(context, payload);
    if (report) await deliverReport(context, report);
  },
  onFinalFailure: enqueueFailureMail,
});

export async function requestReport(
  { database }: AppContext,
  { id: userId, email }: UserDto,
  request: ReportRequest & { companyId: string },
): Promise<void> {
  const { companyId, scopeId, language } = request;
  await getCompanyAccess(database, userId, companyId);
  await getReportScope(database, companyId, scopeId);
  await buildReportJob.enqueue(
    database,
    { ...request, userId, email },
    {
      deduplicationKey: ['report', userId, companyId, scopeId, language].join(
        ':',
      ),
    },
  );
}

type ReportDownload =
  | { isAvailable: true; filePath: string; fileName: string }
  /** `language` is null for an unknown token. */
  | { isAvailable: false; language: Language | null };

/** A link ends when it expires, or when its requester leaves the company. */
export async function findReportDownload(
  { config, database }: AppContext,
  token: string,
): Promise<ReportDownload> {
  const link = await inspectToken(database, REPORT_TOKEN, token);
  if (!link) {
    return { isAvailable: false, language: null };
  }
  const { companyId, userId, fileName, language } = link.payload;
  const isAvailable =
    link.status === 'valid' &&
    (await findCompanyAccess(database, userId, companyId)) !== null;
  return isAvailable
    ? { isAvailable, filePath: getFilePath(config, link.payload), fileName }
    : { isAvailable, language };
}
