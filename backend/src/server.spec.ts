import { buildChangeSet } from '@standbook/domain/src/testing';
import { sql } from 'drizzle-orm';
import request from 'supertest';
import committedDocument from '../openapi.json';
import { TEST_PASSWORD, TestCompany } from '../test/test-company';
import {
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../test/test-database';
import { startTestServer, type TestServer } from '../test/test-server';
import { waitUntil } from '../test/wait-until';

const logLines: string[] = [];
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer(
    { LOG_LEVEL: 'debug' },
    { write: (line) => logLines.push(line) },
  );
});

afterAll(() => server.close());

afterEach(() => jest.restoreAllMocks());

it('serves the paths of the committed OpenAPI file', async () => {
  const response = await request(server.url).get('/openapi.json');

  expect(response.body.paths).toEqual(committedDocument.paths);
});

it('serves the documentation page', async () => {
  expect((await request(server.url).get('/docs/')).text).toContain(
    'swagger-ui',
  );
});

it.each([
  { path: '/unknown', expectedCode: 'NOT_FOUND' },
  { path: '/media/%E0%A4%A', expectedCode: 'VALIDATION_FAILED' },
])('answers $path with $expectedCode', async ({ path, expectedCode }) => {
  expect((await request(server.url).get(path)).body.error.code).toBe(
    expectedCode,
  );
});

it('answers headers of more than 16 kB with a code', async () => {
  const response = await request(server.url)
    .get('/health')
    .set('X-Padding', 'a'.repeat(16 * 1024));

  expect([response.status, response.body.error.code]).toEqual([
    431,
    'HEADERS_TOO_LARGE',
  ]);
});

it('answers a request that is not valid HTTP with a code', async () => {
  const response = await request(server.url)
    .get('/health')
    .set('Content-Length', 'many');

  expect([response.status, response.body.error.code]).toEqual([
    400,
    'VALIDATION_FAILED',
  ]);
});

it('fails the health probe when the database fails', async () => {
  const { database } = server.context;
  await database.execute(sql`rename table database_epoch to hidden_epoch`);
  const response = await request(server.url).get('/health');
  await database.execute(sql`rename table hidden_epoch to database_epoch`);

  expect([response.status, response.body.error.code]).toEqual([
    503,
    'SERVICE_UNAVAILABLE',
  ]);
});

it('logs no password, token or document content, even for a failed query', async () => {
  const company = await TestCompany.register(server);
  const client = company.administrator;
  jest.replaceProperty(server.context, 'writeListeners', [
    async ({ executor }) => {
      await executor.execute(sql`select ${'Secret stand'} from missing_table`);
    },
  ]);

  await client.sendPush([
    buildChangeSet([company.buildObject({ name: 'Secret stand' })]),
  ]);

  const log = logLines.join('');
  expect(log).toContain('ER_NO_SUCH_TABLE');
  expect(
    [TEST_PASSWORD, client.session.token, 'Secret stand'].filter((text) =>
      log.includes(text),
    ),
  ).toEqual([]);
});

it('answers open long polls when it shuts down', async () => {
  const instance = await startTestServer({
    DATABASE_URL: server.context.config.databaseUrl,
  });
  const { id: companyId, administrator } = await TestCompany.register(instance);
  const { sequence, epoch } = await administrator.pull('company');
  const longPoll = Promise.resolve(
    administrator.get('/sync/wait', { companyId, sequence, epoch }),
  );
  await waitUntil(() => instance.context.changeNotifier.waiterCount === 1);

  await instance.close();

  expect((await longPoll).body).toEqual({ sequence, epoch });
});

it('migrates once when two instances start on an empty database', async () => {
  const environment = { DATABASE_URL: createTemporaryDatabaseUrl() };

  const instances = await Promise.all([
    startTestServer(environment),
    startTestServer(environment),
  ]);

  const responses = await Promise.all(
    instances.map(({ url }) => request(url).get('/health')),
  );
  await Promise.all(instances.map((instance) => instance.close()));
  await dropDatabase(environment.DATABASE_URL);
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});
