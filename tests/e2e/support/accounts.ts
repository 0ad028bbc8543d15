import { expect } from '@playwright/test';
import { requestApi, type Account } from '@standbook/dev/company/account';
import type { CompanyClient } from '@standbook/dev/company/company-client';
import type { Inbox } from '@standbook/dev/inbox';
import type { Device } from './device';

/** Waits for a mail to `to`, and returns the code in its text part. */
export async function readMailedCode(
  inbox: Inbox,
  to: string,
): Promise<string> {
  const { text } = await inbox.waitForMessage({ to });
  const code = /^\w{4}-\w{4}-\w{4}$/m.exec(text)?.[0];
  if (!code) throw new Error(`The mail to ${to} contains no code`);
  return code;
}

/** Invites `email` as a field worker through the API, and returns the mailed code. */
export async function inviteFieldWorker(
  company: CompanyClient,
  inbox: Inbox,
  email: string,
): Promise<string> {
  const roles = await company.pullDocuments('role');
  const role = roles.find(({ builtinKey }) => builtinKey === 'fieldWorker');
  await requestApi(
    company.administrator,
    `/companies/${company.id}/invitations`,
    { email, roleId: role?.id, language: 'en' },
  );
  return readMailedCode(inbox, email);
}

/** Changes the password through the API, and waits until `device` has received its 401. */
export async function revokeSessions(
  device: Device,
  account: Account,
): Promise<void> {
  await requestApi(account, '/auth/change-password', {
    currentPassword: account.password,
    newPassword: 'changed on another device',
  });
  // A reconnect makes the device send a request at once.
  await device.goOffline();
  await device.goOnline();
  await expect(
    device.page.getByRole('heading', {
      name: device.t('auth:expiredSession.title'),
    }),
  ).toBeVisible();
}

export function fillTextbox(
  { page }: Device,
  name: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
