import { existsSync } from 'node:fs';
import path from 'node:path';
import { UsageError } from './admin/admin-arguments';
import { runAdminCommand, USAGE } from './admin/admin-commands';
import { loadConfig } from './config/config';
import { closeContext, createContext } from './create-context';
import { createLogger } from './logger';
import { PACKAGE_DIRECTORY } from './paths';

const ENV_FILE_PATH = path.join(PACKAGE_DIRECTORY, '.env');
const USAGE_EXIT_CODE = 2;

async function main(args: string[]): Promise<string> {
  if (args.length === 0 || args.includes('--help')) return USAGE;
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const config = loadConfig(process.env);
  const context = createContext(config, createLogger(config));
  try {
    return await runAdminCommand(context, args);
  } finally {
    await closeContext(context);
  }
}

main(process.argv.slice(2)).then(console.log, (error: unknown) => {
  const isUsageError = error instanceof UsageError;
  console.error(isUsageError ? error.message : error);
  process.exitCode = isUsageError ? USAGE_EXIT_CODE : 1;
});
