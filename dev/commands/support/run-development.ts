import { BUILTIN_ROLE_KEYS, TERMS } from '@standbook/domain';
import { parseArgs } from 'node:util';
import { startPrintServer } from '../../chromium/print-server';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../demo/demo-logins';
import { startInbox } from '../../inbox';
import { startPhoneServer, startPreviewServer } from './expo-servers';
import { assertPortsFree } from './ports';
import { loadSettings, type Settings } from './settings';

export interface Service {
  /** Present on child processes. */
  exited?: Promise<string>;
  close(): Promise<void>;
}

type StartApi = (settings: Settings, smtpUrl: string) => Promise<Service>;

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Runs the API, the inbox and both apps until one exits or a signal arrives. */
export async function runDevelopment(startApi: StartApi): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const settings = loadSettings({ isLan: values.lan });
  await assertPortsFree(settings.ports);

  const services: Service[] = [];
  const stopRequested = new Promise<void>((resolve) => {
    STOP_SIGNALS.forEach((signal) => process.on(signal, () => resolve()));
  });
  try {
    await startServices(settings, startApi, services);
    const exits = services.flatMap(({ exited }) => exited ?? []);
    const exitDescription = await Promise.race([stopRequested, ...exits]);
    if (exitDescription) throw new Error(exitDescription);
  } finally {
    await Promise.all(services.map((service) => service.close()));
  }
}

/** Adds each service to `services` as it starts, so that a failure can stop it. */
async function startServices(
  settings: Settings,
  startApi: StartApi,
  services: Service[],
): Promise<void> {
  const { ports, previewUrl } = settings;
  const inbox = await startInbox({
    smtpPort: ports.smtp,
    pagePort: ports.inbox,
  });
  services.push(inbox);
  console.log('Starting the server and the demo company…');
  services.push(await startApi(settings, inbox.smtpUrl));

  const printServer = await startPrintServer(previewUrl);
  const preview = startPreviewServer(settings, printServer.url);
  const phone = startPhoneServer(settings);
  services.push(printServer, preview, phone);
  await preview.waitUntilResponding(`${previewUrl}/status`);
  await phone.waitUntilResponding(`http://localhost:${ports.expo}/status`);
  console.log(describeServices(settings, inbox.pageUrl));
}

function describeServices(settings: Settings, inboxUrl: string): string {
  const phoneHint = settings.isLan
    ? ''
    : ' (add `-- --lan` for a phone on your network)';
  const logins = BUILTIN_ROLE_KEYS.map(
    (role) =>
      `  ${TERMS.en.builtinRole[role].padEnd(15)}${DEMO_LOGINS[role].email}`,
  );
  return `
Standbook is running. Press Ctrl+C to stop.

  Preview        ${settings.previewUrl}
  Phone          Expo on port ${settings.ports.expo}${phoneHint}
  API            ${settings.publicApiUrl}
  Mail inbox     ${inboxUrl}

Demo logins, all with the password ${DEMO_PASSWORD}

${logins.join('\n')}
`;
}
