import type { ParsedMail } from 'mailparser';
import type { Database } from '../src/database/database';
import { singleUseTokens } from '../src/database/schema';
import type { TestSmtpServer } from './test-smtp-server';
import { waitUntil } from './wait-until';

const CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/m;

/** Waits for the recipient's mail at `index`, in order of arrival. */
export async function waitForCodeMail(
  smtpServer: TestSmtpServer,
  recipient: string,
  index = 0,
): Promise<ParsedMail & { code: string }> {
  await waitUntil(() => smtpServer.listMails(recipient).length > index);
  const mail = smtpServer.listMails(recipient)[index];
  const code = mail?.text?.match(CODE_PATTERN)?.[0];
  if (!mail || !code) {
    throw new Error(`Mail ${index} to ${recipient} contains no code`);
  }
  return { ...mail, code };
}

export async function expireTokens(database: Database): Promise<void> {
  await database.update(singleUseTokens).set({ expiresAt: new Date(0) });
}
