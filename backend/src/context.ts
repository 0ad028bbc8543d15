import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';
import type { Config } from './config/config';
import type { Database } from './database/database';
import type { KeyedMutex } from './database/keyed-mutex';
import type { WriteListener } from './documents/company-transaction';
import type { ChangeNotifier } from './sync/change-notifier';

/** What one server instance shares. Services take it as their first parameter. */
export interface AppContext {
  config: Config;
  /** `PUBLIC_URL`, or else the address that the server listens on. */
  publicUrl: string;
  logger: Logger;
  database: Database;
  mailTransport: Transporter;
  companyMutex: KeyedMutex;
  changeNotifier: ChangeNotifier;
  writeListeners: WriteListener[];
}
