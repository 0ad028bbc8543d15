import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface RunningHttpServer {
  url: string;
  close(): Promise<void>;
}

/** Serves `listener` on `host`. Port 0 selects a free port. */
export async function startHttpServer(
  listener: RequestListener,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<RunningHttpServer> {
  // An idle timeout would reset a connection that a busy client is about to reuse.
  const server = createServer({ keepAliveTimeout: 0 }, listener);
  server.listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
