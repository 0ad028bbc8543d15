// The child process of dev/backend-process: the real server, plus the operations
// that have no route. The first message from the parent holds the settings.
import { once } from 'node:events';
import {
  updateLicence,
  type LicenceFields,
} from '../src/companies/companies.service';
import type { Environment } from '../src/config/config';
import type { AppContext } from '../src/context';
import { addMember, type NewMember } from './add-member';
import {
  recordInvoice,
  type InvoiceDates,
} from '../src/licence/invoices.service';
import { rotateEpoch } from '../src/sync/sync.repository';
import { backUpCompany } from './company-backup';
import { expireTokens } from './single-use-codes';
import { startTestServer, type TestServer } from './test-server';

type Command =
  | { name: 'start'; environment: Environment }
  | { name: 'addMember'; member: NewMember }
  | { name: 'updateLicence'; companyId: string; fields: LicenceFields }
  | { name: 'expireTokens' }
  | { name: 'recordInvoice'; companyId: string; dates: InvoiceDates }
  | { name: 'rotateEpoch' }
  | { name: 'backUpCompany'; companyId: string }
  | { name: 'restoreBackup' };

let server: TestServer | undefined;
let restoreBackup: (() => Promise<void>) | undefined;

function getContext(): AppContext {
  if (!server) {
    throw new Error('The command "start" must come first');
  }
  return server.context;
}

async function runCommand(command: Command): Promise<unknown> {
  switch (command.name) {
    case 'start':
      server = await startTestServer(command.environment);
      return server.url;
    case 'addMember':
      return addMember(getContext(), command.member);
    case 'updateLicence':
      return updateLicence(getContext(), command.companyId, command.fields);
    case 'expireTokens':
      return expireTokens(getContext().database);
    case 'recordInvoice':
      return recordInvoice(getContext(), command.companyId, command.dates);
    case 'rotateEpoch':
      return rotateEpoch(getContext().database);
    case 'backUpCompany':
      restoreBackup = await backUpCompany(
        getContext().database,
        command.companyId,
      );
      return;
    case 'restoreBackup':
      if (!restoreBackup) {
        throw new Error('The command "backUpCompany" must come first');
      }
      return restoreBackup();
  }
}

async function closeOnDisconnect(): Promise<void> {
  await once(process, 'disconnect');
  await server?.close();
  process.exit();
}

process.on('message', ({ id, command }: { id: number; command: Command }) => {
  runCommand(command).then(
    (result) => process.send?.({ id, result }),
    (error: Error & { code?: string }) =>
      process.send?.({
        id,
        error: { message: error.message, code: error.code },
      }),
  );
});
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.connected && process.disconnect());
}
void closeOnDisconnect();
