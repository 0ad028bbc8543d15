import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { fetchCapabilities, fetchImage } from './wmsClient';

const EXCEPTION =
  '<ServiceExceptionReport><ServiceException code="StyleNotDefined">No such style</ServiceException></ServiceExceptionReport>';

let server: Server;

async function startServer(listener: RequestListener): Promise<string> {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/wms`;
}

function serveBody(
  status: number,
  type: string,
  body: string,
): Promise<string> {
  return startServer((_request, response) =>
    response.writeHead(status, { 'Content-Type': type }).end(body),
  );
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

it('returns an image as a data URI', async () => {
  const url = await serveBody(200, 'image/png; mode=8bit', 'PNG');

  expect(await fetchImage(url)).toBe('data:image/png;base64,UE5H');
});

it.each([
  [200, EXCEPTION, { kind: 'serviceException', detail: 'No such style' }],
  [400, EXCEPTION, { kind: 'serviceException', detail: 'No such style' }],
  [200, '<html><body>Log in</body></html>', { kind: 'htmlResponse' }],
  [401, '', { kind: 'accessDenied' }],
  [502, '<html></html>', { kind: 'httpError', detail: '502' }],
])('names the cause of status %i (case %#)', async (status, body, problem) => {
  const url = await serveBody(status, 'text/xml', body);

  await expect(fetchImage(url)).rejects.toMatchObject({ problem });
});

it('reports a timeout when the server never answers', async () => {
  const url = await startServer(() => undefined);

  await expect(
    fetchCapabilities({ url, version: '1.3.0' }, 20),
  ).rejects.toMatchObject({ problem: { kind: 'timeout' } });
});
