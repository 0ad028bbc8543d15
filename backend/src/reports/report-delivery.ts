import {
  createFormatter,
  idSchema,
  LANGUAGES,
  type Language,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { z } from 'zod';
import type { AppContext } from '../context';
import { runTransaction, type Executor } from '../database/database';
import { defineJob } from '../jobs/job';
import { enqueueMail, type Mail } from '../mail/mail.service';
import { getFilePath, type FileKey } from '../media/media-storage';
import { issueToken, type TokenType } from '../tokens/tokens.service';
import { REPORT_TEXTS } from './report-texts';

export const WORKBOOK_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const DAY_MS = 24 * 60 * 60 * 1000;
const LINK_LIFETIME_MS = 7 * DAY_MS;
/** Outlasts the link, and the retries of a mail that attaches the file. */
const FILE_LIFETIME_MS = 10 * DAY_MS;

const fileKeySchema = z.object({
  companyId: idSchema,
  sha256: z.hash('sha256'),
});

const linkPayloadSchema = fileKeySchema.extend({
  userId: idSchema,
  fileName: z.string(),
  language: z.enum(LANGUAGES),
});

/** Never consumed, because mail scanners open links. */
export const REPORT_TOKEN: TokenType<z.infer<typeof linkPayloadSchema>> = {
  purpose: 'reportDownload',
  format: 'link',
  lifetimeMs: LINK_LIFETIME_MS,
  payloadSchema: linkPayloadSchema,
};

export const deleteReportJob = defineJob({
  kind: 'deleteReport',
  payloadSchema: fileKeySchema,
  run: ({ config }, key) => rm(getFilePath(config, key), { force: true }),
});

export interface FinishedReport {
  key: FileKey;
  sizeBytes: number;
  scopeName: string;
  language: Language;
  userId: string;
  email: string;
}

function createFileName({ scopeName, language }: FinishedReport): string {
  const safeName = scopeName.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
  const date = new Date().toISOString().slice(0, 10);
  return `${[REPORT_TEXTS[language].title, safeName, date].filter(Boolean).join(' ')}.xlsx`;
}

async function createMail(
  { config, publicUrl }: AppContext,
  executor: Executor,
  report: FinishedReport,
): Promise<Mail> {
  const { key, language, scopeName, userId } = report;
  const { title, mail: texts } = REPORT_TEXTS[language];
  const fileName = createFileName(report);
  const envelope = { to: report.email, language };
  const content = {
    subject: `${title}: ${scopeName}`,
    heading: texts.heading,
    facts: [{ label: texts.scope, value: scopeName }],
  };
  if (report.sizeBytes <= config.reportAttachmentLimitBytes) {
    return {
      ...envelope,
      content: { ...content, paragraphs: [texts.attached] },
      attachments: [{ ...key, fileName, contentType: WORKBOOK_CONTENT_TYPE }],
    };
  }
  const { token, expiresAt } = await issueToken(executor, REPORT_TOKEN, {
    // A subject of its own, so that a later report does not revoke this link.
    subjectId: randomUUID(),
    payload: { ...key, userId, fileName, language },
  });
  return {
    ...envelope,
    content: {
      ...content,
      paragraphs: [texts.linked],
      action: { label: texts.download, url: `${publicUrl}/reports/${token}` },
      note: texts.linkNote(createFormatter(language).date(expiresAt)),
    },
  };
}

/** Queues the mail, with the workbook or a link to it, and the file's deletion. */
export function deliverReport(
  context: AppContext,
  report: FinishedReport,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await enqueueMail(
      transaction,
      await createMail(context, transaction, report),
    );
    await deleteReportJob.enqueue(transaction, report.key, {
      runAt: new Date(Date.now() + FILE_LIFETIME_MS),
    });
  });
}

export function enqueueFailureMail(
  { database }: AppContext,
  { email, language }: Pick<FinishedReport, 'email' | 'language'>,
): Promise<void> {
  const { heading, message } = REPORT_TEXTS[language].failureMail;
  return enqueueMail(database, {
    to: email,
    language,
    content: { subject: heading, heading, paragraphs: [message] },
  });
}
