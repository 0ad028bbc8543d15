import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../../network/http-server';
import type { Settings } from './settings';

export async function assertPortsFree(ports: Settings['ports']): Promise<void> {
  for (const [service, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch((cause: unknown) => {
      throw new Error(
        `Port ${port} is not available. Stop the program that uses it, or set ${service.toUpperCase()}_PORT in .env.`,
        { cause },
      );
    });
    await once(server.close(), 'close');
  }
}
