import { startBackendProcess } from '../../backend-process';
import { RefusalError } from '../../company/account';
import { seedDemo } from '../../demo/seed-demo';
import {
  startNodeProcess,
  type NodeProcess,
} from '../../processes/node-process';
import { getRepositoryPath } from '../../repository-paths';
import type { Settings } from './settings';

/** Prepares the database, then runs the backend, which restarts on each edit. */
export async function startRealBackend(
  settings: Settings,
  smtpUrl: string,
): Promise<NodeProcess> {
  const env = createBackendEnv(settings, smtpUrl);
  await migrateAndSeed(env);
  const backend = startNodeProcess(
    'The backend',
    ['--watch', '--watch-preserve-output', '--import', 'tsx', 'src/main.ts'],
    {
      cwd: getRepositoryPath('backend'),
      env: {
        ...env,
        HOST: settings.listenHost,
        PORT: String(settings.ports.api),
      },
    },
  );
  await backend.waitUntilResponding(`${settings.apiUrl}/health`);
  return backend;
}

function createBackendEnv(
  settings: Settings,
  smtpUrl: string,
): Record<string, string> {
  return {
    JWT_SECRET: 'development-only-signing-key-5f1c0a7e93b64d28',
    MAIL_FROM: 'Standbook <standbook@example.com>',
    OPERATOR_EMAIL: 'operator@example.com',
    MEDIA_DIRECTORY: getRepositoryPath('backend', 'storage'),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    DATABASE_URL: settings.databaseUrl,
    PUBLIC_URL: settings.publicApiUrl,
    CORS_ORIGINS: settings.previewUrl,
    SMTP_URL: smtpUrl,
  };
}

/** Uses a temporary server process, which offers the operator's functions. */
async function migrateAndSeed(env: Record<string, string>): Promise<void> {
  const server = await startBackendProcess(env).catch(throwDatabaseHint);
  try {
    await seedDemo(server);
  } catch (error) {
    const isSeeded =
      error instanceof RefusalError &&
      error.code === 'EMAIL_ALREADY_REGISTERED';
    if (!isSeeded) throw error;
  } finally {
    await server.close();
  }
}

function throwDatabaseHint(cause: Error): never {
  const lines = [
    `The server could not prepare its database: ${cause.message}`,
    '',
    'Start MySQL (`docker compose up -d` runs one), or set its address in .env:',
    '  DATABASE_URL=mysql://user:password@127.0.0.1:3306/standbook',
    'The user must be allowed to create that database.',
  ];
  throw new Error(lines.join('\n'), { cause });
}
