import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface TestSmtpServer {
  url: string;
  /** While set, every recipient is answered with this SMTP status. */
  refusalCode: number | null;
  listMails(recipient: string): ParsedMail[];
  close(): Promise<void>;
}

/** Starts a real SMTP server on a free loopback port. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const deliveries: { recipients: string[]; mail: ParsedMail }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, callback) {
      const responseCode = smtpServer.refusalCode;
      callback(
        responseCode
          ? Object.assign(new Error('Refused'), { responseCode })
          : null,
      );
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        deliveries.push({
          recipients: envelope.rcptTo.map(({ address }) => address),
          mail,
        });
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const smtpServer: TestSmtpServer = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    refusalCode: null,
    listMails: (recipient) =>
      deliveries
        .filter(({ recipients }) => recipients.includes(recipient))
        .map(({ mail }) => mail),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return smtpServer;
}
