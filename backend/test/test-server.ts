import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { DestinationStream } from 'pino';
import { loadConfig, type Environment } from '../src/config/config';
import { createLogger } from '../src/logger';
import { startServer, type RunningServer } from '../src/server';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from './test-database';
import { startSmtpServer, type TestSmtpServer } from './test-smtp-server';

const TEST_ENVIRONMENT: Environment = {
  JWT_SECRET: 'a-secret-for-tests-and-development-only',
  BCRYPT_COST: '4',
  AUTH_RATE_LIMIT: '1000000',
  CORS_ORIGINS: '*',
  DATABASE_POOL_SIZE: '8',
  JOB_POLL_INTERVAL_MS: '100',
  LICENCE_NOTICE_DELAY_MS: '0',
  LOG_LEVEL: 'error',
  MAIL_FROM: 'Standbook <no-reply@standbook.example>',
  OPERATOR_EMAIL: 'operator@standbook.example',
  PORT: '0',
};

export interface TestServer extends RunningServer {
  /** Receives the mail unless `SMTP_URL` was given. */
  smtpServer: TestSmtpServer;
}

/**
 * Starts the real server in this process. What `environment` leaves out of
 * database, media directory and SMTP server is temporary and removed on close.
 */
export async function startTestServer(
  environment: Environment = {},
  logDestination?: DestinationStream,
): Promise<TestServer> {
  const databaseUrl = environment.DATABASE_URL ?? createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const smtpServer = await startSmtpServer();
  const temporaryDirectory = await mkdtemp(
    path.join(tmpdir(), 'standbook-media-'),
  );
  const config = loadConfig({
    ...TEST_ENVIRONMENT,
    SMTP_URL: smtpServer.url,
    MEDIA_DIRECTORY: temporaryDirectory,
    ...environment,
    DATABASE_URL: databaseUrl,
  });
  const server = await startServer(
    config,
    createLogger(config, logDestination),
  );
  return {
    ...server,
    smtpServer,
    async close() {
      await server.close();
      await smtpServer.close();
      await rm(temporaryDirectory, { recursive: true, force: true });
      if (!environment.DATABASE_URL) await dropDatabase(databaseUrl);
    },
  };
}
