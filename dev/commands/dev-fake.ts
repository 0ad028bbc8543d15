import { seedDemo } from '../demo/seed-demo';
import { startFakeServer } from '../fake-server';
import { runCommand } from './support/run-command';
import { runDevelopment } from './support/run-development';

runCommand(() =>
  runDevelopment(async ({ listenHost, ports }) => {
    const server = await startFakeServer({ host: listenHost, port: ports.api });
    await seedDemo(server);
    return server;
  }),
);
