import { startFakeServer, type FakeServer } from '@standbook/dev/fake-server';
import { buildChangeSet } from '@standbook/domain/src/testing';
import { matchError, registerAccount, type Account } from './contract-client';

let server: FakeServer;
let account: Account;

beforeEach(async () => {
  server = await startFakeServer();
  account = await registerAccount(server.url);
});

afterEach(() => server.close());

it('drops connections while offline', async () => {
  server.setFaults({ isOffline: true });

  await expect(account.client.get('/auth/session')).rejects.toThrow(
    'fetch failed',
  );
});

it('is switched back online over HTTP', async () => {
  server.setFaults({ isOffline: true });

  await account.client.send('/fake/faults', {
    method: 'PUT',
    body: '{"isOffline":false}',
  });

  expect((await account.client.get('/auth/session')).status).toBe(200);
});

it('rejects change sets with 403 while refusing', async () => {
  server.setFaults({ isRefusing: true });

  const { body } = await account.push(buildChangeSet([account.buildObject()]));

  expect(body).toMatchObject({
    results: [{ error: { status: 403, code: 'PERMISSION_DENIED' } }],
  });
});

it('keeps a request waiting while delaying', async () => {
  server.setFaults({ delayMs: 60_000 });

  const response = fetch(`${server.url}/health`, {
    signal: AbortSignal.timeout(100),
  });

  await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('answers other routes with a coded 501', async () => {
  expect(await account.client.post('/reports')).toMatchObject(
    matchError(501, 'NOT_IMPLEMENTED'),
  );
});
