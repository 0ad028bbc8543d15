import { LOOPBACK_HOST } from '@standbook/dev/network/http-server';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface TcpProxy {
  url: string;
  /** Disconnecting also ends open requests, such as the long poll. */
  setConnected(isConnected: boolean): void;
  close(): Promise<void>;
}

/** Gives one device its own route to the server at `targetUrl`. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const targetPort = Number(new URL(targetUrl).port);
  const sockets = new Set<Socket>();
  let isForwarding = true;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isForwarding) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect({
      host: LOOPBACK_HOST,
      port: targetPort,
      noDelay: true,
    });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  function setConnected(isConnected: boolean): void {
    isForwarding = isConnected;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    setConnected,
    async close() {
      setConnected(false);
      await once(server.close(), 'close');
    },
  };
}
