import {
  startHttpServer,
  type RunningHttpServer,
} from '@standbook/dev/network/http-server';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const MAPFILE_PATH = path.join(__dirname, 'soil.map');
const HEADER_END = '\r\n\r\n';

async function runCgiRequest(
  configPath: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const url = new URL(request.url ?? '', `http://${request.headers.host}`);
  const { stdout } = await promisify(execFile)('mapserv', {
    encoding: 'buffer',
    env: {
      ...process.env,
      MAPSERVER_CONFIG_FILE: configPath,
      REQUEST_METHOD: 'GET',
      QUERY_STRING: url.search.slice(1),
      SERVER_NAME: url.hostname,
      SERVER_PORT: url.port,
      SCRIPT_NAME: url.pathname,
    },
  });
  const headerLength = stdout.indexOf(HEADER_END);
  const headers = stdout.subarray(0, headerLength).toString();
  response
    .writeHead(200, {
      'Content-Type': /^Content-Type: (.*)$/im.exec(headers)?.[1],
      // Only the browser preview needs this.
      'Access-Control-Allow-Origin': '*',
    })
    .end(stdout.subarray(headerLength + HEADER_END.length));
}

/** Serves `soil.map` with the `mapserv` program on loopback. `url` has a parameter of its own. */
export async function startMapServer(): Promise<RunningHttpServer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'standbook-mapserver-'));
  const configPath = path.join(directory, 'mapserver.conf');
  await writeFile(
    configPath,
    `CONFIG ENV MS_MAP_NO_PATH "1" END MAPS SOIL "${MAPFILE_PATH}" END END`,
  );
  const server = await startHttpServer((request, response) => {
    runCgiRequest(configPath, request, response).catch((error: unknown) =>
      response.writeHead(500).end(String(error)),
    );
  });
  return {
    url: `${server.url}/wms?map=SOIL`,
    async close() {
      await server.close();
      await rm(directory, { recursive: true });
    },
  };
}
