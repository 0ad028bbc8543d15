import type { Environment } from '../src/config/config';
import { startTestServer, type TestServer } from './test-server';

/** Starts one server for the enclosing `describe` or file, and returns its getter. */
export function setUpServer(environment: Environment = {}): () => TestServer {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(environment);
  });
  afterAll(() => server.close());
  return () => server;
}
