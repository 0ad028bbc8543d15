import { startHttpServer } from '@standbook/dev/network/http-server';

/** For a process that must listen on the same port after a restart. */
export async function findFreePort(): Promise<number> {
  const server = await startHttpServer(() => {});
  await server.close();
  return Number(new URL(server.url).port);
}
