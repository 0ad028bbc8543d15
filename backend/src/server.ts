import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { startCleanupTimer } from './cleanup/cleanup.service';
import type { Config } from './config/config';
import type { AppContext } from './context';
import { closeContext, createContext } from './create-context';
import { migrateDatabase } from './database/migrate';
import { createApp } from './http/app';
import { handleClientError } from './http/client-error-handler';
import { startJobWorker } from './jobs/job-worker';
import { BULK_JOBS, JOBS } from './jobs';
import { createLogger } from './logger';
import { ROUTES } from './routes';

/** Longer than that of common proxies, which otherwise reuse a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 20;

export interface RunningServer {
  url: string;
  context: AppContext;
  /** Finishes open requests and running jobs, then releases everything. */
  close(): Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeout);
}

/** Migrates the database, then serves the API and runs background jobs. */
export async function startServer(
  config: Config,
  logger: Logger = createLogger(config),
): Promise<RunningServer> {
  await migrateDatabase(config.databaseUrl);

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  server.on('clientError', handleClientError);
  await once(server.listen(config.port, config.host), 'listening');
  const { port } = server.address() as AddressInfo;
  const context = createContext({ ...config, port }, logger);
  server.on('request', createApp(context, ROUTES));
  const jobWorkers = [JOBS, BULK_JOBS].map((jobs) =>
    startJobWorker(context, jobs),
  );
  const cleanupTimer = startCleanupTimer(context);

  return {
    url: `http://${config.host}:${port}`,
    context,
    async close() {
      clearInterval(cleanupTimer);
      context.changeNotifier.close();
      await Promise.all([
        closeHttpServer(server),
        ...jobWorkers.map((worker) => worker.stop()),
      ]);
      await closeContext(context);
    },
  };
}
