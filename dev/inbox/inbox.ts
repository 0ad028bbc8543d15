import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, startHttpServer } from '../network/http-server';
import { createInboxApp } from './inbox-app';
import { parseMessage, type InboxMessage } from './inbox-message';

const MESSAGE_TIMEOUT_MS = 30_000;

interface MessageFilter {
  to: string;
  subject?: RegExp;
}

export interface Inbox {
  smtpUrl: string;
  pageUrl: string;
  findMessages(filter: MessageFilter): InboxMessage[];
  /** Resolves with the newest match, which may have arrived before the call. */
  waitForMessage(filter: MessageFilter): Promise<InboxMessage>;
  close(): Promise<void>;
}

/** Starts an SMTP server that keeps mail in memory and delivers none. */
export async function startInbox({
  smtpPort = 0,
  pagePort = 0,
} = {}): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const events = new EventEmitter();
  const smtpServer = await startSmtpServer(smtpPort, (message) => {
    messages.unshift(message);
    events.emit('message');
  });
  const pageServer = await startHttpServer(createInboxApp(messages), pagePort);

  function findMessages({ to, subject }: MessageFilter): InboxMessage[] {
    return messages.filter(
      (message) =>
        message.to.includes(to) && (subject?.test(message.subject) ?? true),
    );
  }

  async function waitForMessage(filter: MessageFilter): Promise<InboxMessage> {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    for (;;) {
      const [message] = findMessages(filter);
      if (message) return message;
      await once(events, 'message', { signal }).catch((cause: unknown) => {
        throw new Error(
          `No message to=${filter.to} subject=${filter.subject ?? 'any'} within ${MESSAGE_TIMEOUT_MS} ms`,
          { cause },
        );
      });
    }
  }

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(smtpServer.server.address() as AddressInfo).port}`,
    pageUrl: pageServer.url,
    findMessages,
    waitForMessage,
    async close() {
      await pageServer.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}

async function startSmtpServer(
  port: number,
  onMessage: (message: InboxMessage) => void,
): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMessage(stream, session.envelope).then((message) => {
        onMessage(message);
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve, reject) => {
    server.once('error', reject).listen(port, LOOPBACK_HOST, () => {
      server.off('error', reject);
      resolve();
    });
  });
  server.on('error', (error) => {
    console.warn(`SMTP connection failed: ${error.message}`);
  });
  return server;
}
