import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import type { SMTPServerDataStream, SMTPServerEnvelope } from 'smtp-server';

export interface InboxMessage {
  id: string;
  receivedAt: string;
  from: string;
  to: string[];
  subject: string;
  text: string;
  html: string | null;
  attachments: { filename: string; contentType: string; content: Buffer }[];
}

export async function parseMessage(
  stream: SMTPServerDataStream,
  envelope: SMTPServerEnvelope,
): Promise<InboxMessage> {
  const to = envelope.rcptTo.map((recipient) => recipient.address);
  const mail = await simpleParser(stream);
  return {
    id: randomUUID(),
    receivedAt: new Date().toISOString(),
    from: mail.from?.text ?? '',
    to,
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || null,
    attachments: mail.attachments.map(({ filename, contentType, content }) => ({
      filename: filename ?? 'attachment',
      contentType,
      content,
    })),
  };
}
