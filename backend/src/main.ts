import { loadConfig } from './config/config';
import { startServer } from './server';

async function main(): Promise<void> {
  const server = await startServer(loadConfig(process.env));
  const { logger } = server.context;
  logger.info({ url: server.url }, 'Server started');

  const signal = await new Promise((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  logger.info({ signal }, 'Server stopping');
  await server.close();
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
