import { emailSchema, idSchema, type Language } from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { AppContext } from '../context';
import type { Executor } from '../database/database';
import { defineJob, PermanentJobError } from '../jobs/job';
import { getFilePath } from '../media/media-storage';
import { renderMail, type MailContent } from './mail-layout';

/** With the worker's backoff, about a week. */
const MAX_ATTEMPT_COUNT = 180;

/** Names a file that `storeFile` has written. */
const attachmentSchema = z.object({
  companyId: idSchema,
  sha256: z.hash('sha256'),
  fileName: z.string(),
  contentType: z.string(),
});

const messageSchema = z.object({
  id: idSchema,
  to: emailSchema,
  replyTo: emailSchema.optional(),
  subject: z.string(),
  html: z.string(),
  text: z.string(),
  attachments: z.array(attachmentSchema),
});

export interface Mail {
  to: string;
  replyTo?: string;
  /** The recipient's language, in which `content` is written. */
  language: Language;
  content: MailContent;
  attachments?: z.infer<typeof attachmentSchema>[];
}

/** A refused login or sender is a setting that the operator can still correct. */
function isRecipientRefused(error: unknown): boolean {
  const { command, responseCode = 0 } = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
}

async function sendMessage(
  { config, mailTransport, publicUrl }: AppContext,
  { id, attachments, ...message }: z.infer<typeof messageSchema>,
): Promise<void> {
  try {
    await mailTransport.sendMail({
      ...message,
      from: config.mailFrom,
      // The same on every attempt, so that mail programs can drop a duplicate.
      messageId: `<${id}@${new URL(publicUrl).hostname}>`,
      attachments: attachments.map((attachment) => ({
        filename: attachment.fileName,
        contentType: attachment.contentType,
        path: getFilePath(config, attachment),
      })),
    });
  } catch (error) {
    throw isRecipientRefused(error)
      ? new PermanentJobError('The SMTP server refused the recipient', {
          cause: error,
        })
      : error;
  }
}

export const sendMailJob = defineJob({
  kind: 'sendMail',
  payloadSchema: messageSchema,
  maxAttemptCount: MAX_ATTEMPT_COUNT,
  run: sendMessage,
});

/** Pass the transaction that causes the mail. An SMTP outage only delays it. */
export function enqueueMail(
  executor: Executor,
  { language, content, attachments = [], ...addresses }: Mail,
): Promise<void> {
  return sendMailJob.enqueue(executor, {
    id: randomUUID(),
    ...addresses,
    ...renderMail(content, language),
    attachments,
  });
}
