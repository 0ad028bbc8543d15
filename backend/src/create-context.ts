import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Config } from './config/config';
import type { AppContext } from './context';
import { followContractChanges } from './contracts/contract-listener';
import { closeDatabase, openDatabase } from './database/database';
import { KeyedMutex } from './database/keyed-mutex';
import type { WriteListener } from './documents/company-transaction';
import { scheduleLicenceNotice } from './licence/licence-notices.service';
import { updateMemberships } from './members/memberships.service';
import { ChangeNotifier } from './sync/change-notifier';

const SMTP_TIMEOUT_MS = 30_000;

/** Work that follows a write. Each runs in the write's transaction, in this order. */
const WRITE_LISTENERS: WriteListener[] = [
  scheduleLicenceNotice,
  updateMemberships,
  followContractChanges,
];

export function createContext(config: Config, logger: Logger): AppContext {
  const database = openDatabase(config);
  return {
    config,
    publicUrl: config.publicUrl ?? `http://${config.host}:${config.port}`,
    logger,
    database,
    mailTransport: createTransport({
      url: config.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }),
    companyMutex: new KeyedMutex(),
    changeNotifier: new ChangeNotifier(database, logger),
    writeListeners: WRITE_LISTENERS,
  };
}

export async function closeContext(context: AppContext): Promise<void> {
  context.changeNotifier.close();
  context.mailTransport.close();
  await closeDatabase(context.database);
}
