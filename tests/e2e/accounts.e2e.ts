import { openSession, requestApi } from '@standbook/dev/company/account';
import {
  createUniqueEmail,
  registerCompany,
} from '@standbook/dev/company/company-client';
import {
  fillTextbox,
  inviteFieldWorker,
  readMailedCode,
  revokeSessions,
} from './support/accounts';
import { getButton } from './support/controls';
import { expect, test, type Device } from './support/fixtures';
import { confirmDialog } from './support/objects';

const NEW_PASSWORD = 'a new pass phrase';
const CODE_REFUSAL = 'This code or link has expired or was already used.';

async function expectMap({ page }: Device, regionName: string): Promise<void> {
  await expect(page.getByLabel(`Map of ${regionName}`)).toBeVisible();
}

async function submitReset(device: Device): Promise<void> {
  await fillTextbox(device, 'New password', NEW_PASSWORD);
  await getButton(device, 'Save and sign in').click();
}

test('an invited user types the mailed code and lands on the map, and the code works only once', async ({
  company,
  openDevice,
  inbox,
}) => {
  const email = createUniqueEmail();
  const inviter = await openDevice(company.administrator, {
    path: '/settings/members',
  });
  await getButton(inviter, 'Invite a member').click();
  await fillTextbox(inviter, 'E-mail', email);
  await getButton(inviter, 'Send invitation').click();
  const code = await readMailedCode(inbox, email);

  const invitee = await openDevice();
  await getButton(invitee, 'I have an invitation code').click();
  await fillTextbox(invitee, 'Invitation code', code);
  await getButton(invitee, 'Continue').click();
  await fillTextbox(invitee, 'Your name', 'Mira Vogel');
  await fillTextbox(invitee, 'Choose a password', NEW_PASSWORD);
  await getButton(invitee, 'Join company').click();

  await expectMap(invitee, 'North range');
  await expect(
    inviter.page.getByRole('button', { name: 'Mira Vogel Field worker' }),
  ).toBeVisible();
  await invitee.openPath(`/join?code=${code}`);
  await expect(invitee.page.getByText(CODE_REFUSAL)).toBeVisible();
});

for (const isSignedIn of [true, false]) {
  test(`an existing user who is signed ${isSignedIn ? 'in' : 'out'} follows the link and lands in the second company`, async ({
    backend,
    company,
    openDevice,
    inbox,
  }) => {
    const user = company.administrator;
    const secondCompany = await registerCompany(backend, {
      name: 'Marta Holzer',
      email: createUniqueEmail(),
      password: NEW_PASSWORD,
      companyName: 'Mühlau Forestry',
      operationName: 'Valley estate',
      regionName: 'River woods',
    });
    const code = await inviteFieldWorker(secondCompany, inbox, user.email);
    const device = await openDevice(isSignedIn ? user : undefined);

    if (isSignedIn) {
      await device.openPath(`/join?code=${code}`);
      await getButton(device, 'Join company').click();
    } else {
      await device.restart(`/join?code=${code}`);
      await fillTextbox(device, 'Password', user.password);
      await getButton(device, 'Sign in and join').click();
    }

    await expectMap(device, 'River woods');
    await device.waitUntilSynced();
  });
}

test('a user resets the password with the mailed code, which works only once', async ({
  backend,
  company,
  openDevice,
  inbox,
}) => {
  const { email } = company.administrator;
  const device = await openDevice();
  await fillTextbox(device, 'E-mail', email);
  await device.page.getByRole('link', { name: 'Forgot it?' }).click();
  await getButton(device, 'Send the code').click();
  const code = await readMailedCode(inbox, email);

  await fillTextbox(device, 'Code from the e-mail', code);
  await submitReset(device);

  await expectMap(device, 'North range');
  await expect(
    openSession(backend.url, '/auth/login', { email, password: NEW_PASSWORD }),
  ).resolves.toMatchObject({ email });
  await device.openPath(`/reset-password?code=${code}`);
  await submitReset(device);
  await expect(device.page.getByText(CODE_REFUSAL)).toBeVisible();
});

test('a form in a sheet outlasts a revoked session and a password reset', async ({
  company,
  openDevice,
  inbox,
}) => {
  const device = await openDevice(company.administrator, {
    path: '/settings/members?sheet=invite',
  });
  const { page } = device;
  const emailField = page.getByRole('textbox', { name: 'E-mail' });
  await emailField.fill('mira@example.com');

  await revokeSessions(device, company.administrator);
  await expect(emailField).toBeHidden();
  await page.getByRole('link', { name: 'Forgot it?' }).click();
  await getButton(device, 'Send the code').click();
  const code = await readMailedCode(inbox, company.administrator.email);
  await fillTextbox(device, 'Code from the e-mail', code);
  await submitReset(device);

  await expect(emailField).toHaveValue('mira@example.com');
  await getButton(device, 'Send invitation').click();
  await expect(
    page.getByText('Invitation sent to mira@example.com'),
  ).toBeVisible();
});

test('expired invitation and reset codes are refused', async ({
  backend,
  company,
  openDevice,
  inbox,
}) => {
  const { email, apiUrl } = company.administrator;
  const invitationCode = await inviteFieldWorker(
    company,
    inbox,
    createUniqueEmail(),
  );
  await requestApi({ apiUrl }, '/auth/forgot-password', { email });
  const resetCode = await readMailedCode(inbox, email);
  await backend.expireTokens();
  const device = await openDevice();

  await device.restart(`/join?code=${invitationCode}`);
  await expect(device.page.getByText(CODE_REFUSAL)).toBeVisible();

  await device.restart(`/reset-password?code=${resetCode}`);
  await submitReset(device);
  await expect(device.page.getByText(CODE_REFUSAL)).toBeVisible();
});

test('a link that starts the app while signed out continues after sign-in, above the map', async ({
  company,
  openDevice,
}) => {
  const [stand] = await company.addObjects([{ name: '12 a' }]);
  const device = await openDevice();

  await device.restart(`/objects/${stand.id}`);
  await device.submitSignIn(company.administrator);

  await expect(
    device.page.getByRole('heading', { name: '12 a' }),
  ).toBeVisible();
  await getButton(device, 'Back').click();
  await expectMap(device, 'North range');
});

test('deleting the account returns to sign-in, where it is refused', async ({
  company,
  openDevice,
}) => {
  const forester = await company.addMember('forester');
  const device = await openDevice(forester, {
    path: '/settings/account/delete',
  });

  await fillTextbox(device, 'Password', forester.password);
  await getButton(device, 'Delete my account').click();
  await confirmDialog(device, 'Delete for good');

  await expect(getButton(device, 'Sign in')).toBeVisible();
  await device.submitSignIn(forester);
  await expect(
    device.page.getByText('The e-mail address or password is not right.'),
  ).toBeVisible();
});

test('an invitation is sent again with a new code, which its withdrawal invalidates', async ({
  company,
  openDevice,
  inbox,
}) => {
  const email = createUniqueEmail();
  await inviteFieldWorker(company, inbox, email);
  const device = await openDevice(company.administrator, {
    path: '/settings/members',
  });
  const invitationRow = device.page.getByRole('button', { name: email });

  await invitationRow.click();
  await getButton(device, 'Send again').click();
  await expect.poll(() => inbox.findMessages({ to: email })).toHaveLength(2);
  await expect(device.page.getByRole('dialog')).toBeHidden();
  await invitationRow.click();
  await getButton(device, 'Withdraw invitation').click();
  await confirmDialog(device, 'Withdraw');

  await expect(invitationRow).toBeHidden();
  await device.openPath(`/join?code=${await readMailedCode(inbox, email)}`);
  await expect(device.page.getByText(CODE_REFUSAL)).toBeVisible();
});

test('a changed name and password apply, and this device stays signed in', async ({
  backend,
  company,
  openDevice,
}) => {
  const { email, password } = company.administrator;
  const device = await openDevice(company.administrator, {
    path: '/settings/account',
  });
  const { page } = device;

  await getButton(device, 'Change password').click();
  await fillTextbox(device, 'Current password', password);
  await fillTextbox(device, 'New password', NEW_PASSWORD);
  await getButton(device, 'Change password').click();
  await page.getByRole('button', { name: /^Anna Brandt/ }).click();
  await fillTextbox(device, 'Your name', 'Anna Adler');
  await getButton(device, 'Save').click();

  await expect(page.getByRole('button', { name: /^Anna Adler/ })).toBeVisible();
  await expect(
    openSession(backend.url, '/auth/login', { email, password: NEW_PASSWORD }),
  ).resolves.toMatchObject({ name: 'Anna Adler' });
});
