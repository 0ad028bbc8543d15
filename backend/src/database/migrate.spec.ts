import { buildChangeSet } from '@standbook/domain/src/testing';
import { createConnection } from 'mysql2/promise';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import request from 'supertest';
import journal from '../../migrations/meta/_journal.json';
import { TestClient } from '../../test/test-client';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../test/test-database';
import { startTestServer, type TestServer } from '../../test/test-server';
import type { NewSessionDto } from '../auth/dto/session.dto';
import { PACKAGE_DIRECTORY } from '../paths';

const VERSIONS = journal.entries.map(({ idx }) => idx + 1);
const SAMPLE_LOGIN = {
  email: 'anna@forest.example',
  password: 'spruce-and-beech',
};

async function loadSample(databaseUrl: string, version: number): Promise<void> {
  const dump = await readFile(
    path.join(PACKAGE_DIRECTORY, `test/schema-samples/version-${version}.sql`),
    'utf8',
  );
  await createDatabaseIfMissing(databaseUrl);
  const connection = await createConnection({
    uri: databaseUrl,
    multipleStatements: true,
  });
  await connection.query(dump).finally(() => connection.end());
}

async function signIn({ url }: TestServer): Promise<TestClient> {
  const response = await request(url)
    .post('/auth/login')
    .send(SAMPLE_LOGIN)
    .expect(200);
  const { token, user, companyIds } = response.body as NewSessionDto;
  const companyId = companyIds[0] ?? '';
  const client = new TestClient({
    url,
    token,
    userId: user.id,
    companyId,
    regionId: '',
  });
  const { documents } = await client.pull('company');
  const regionId = documents.find(({ entity }) => entity === 'region')?.id;
  return client.withSession({ regionId });
}

describe.each(VERSIONS)('a stored database of schema version %i', (version) => {
  const databaseUrl = createTemporaryDatabaseUrl();
  let server: TestServer;
  let client: TestClient;

  beforeAll(async () => {
    await loadSample(databaseUrl, version);
    server = await startTestServer({ DATABASE_URL: databaseUrl });
    client = await signIn(server);
  });

  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseUrl);
  });

  it('serves its documents', async () => {
    const { documents } = await client.pull('region');

    expect(documents).toMatchObject([{ name: 'Synced stand' }]);
  });

  it('accepts an edit of a stored document', async () => {
    const { documents } = await client.pull('region');

    expect(await client.push(buildChangeSet(documents))).toEqual(['applied']);
  });
});
