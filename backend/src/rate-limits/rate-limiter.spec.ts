import request from 'supertest';
import { setUpServer } from '../../test/suite-server';
import { startTestServer } from '../../test/test-server';
import { rateLimitCounters } from '../database/schema';

const ENVIRONMENT = { AUTH_RATE_LIMIT: '2', TRUSTED_PROXY_COUNT: '1' };

const getServer = setUpServer(ENVIRONMENT);

beforeEach(() => getServer().context.database.delete(rateLimitCounters));

async function isLimited({
  url = getServer().url,
  path = '/auth/login',
  address = '192.0.2.1',
} = {}): Promise<boolean> {
  const response = await request(url)
    .post(path)
    .set('X-Forwarded-For', address)
    .send({});
  return response.status === 429;
}

async function reachLimit(path?: string): Promise<void> {
  await isLimited({ path });
  await isLimited({ path });
}

it.each(['/auth/register', '/auth/login', '/auth/logout'])(
  'limits the rate of %s',
  async (path) => {
    await reachLimit(path);

    expect(await isLimited({ path })).toBe(true);
  },
);

it('admits exactly the limit of simultaneous requests', async () => {
  const results = await Promise.all(
    Array.from({ length: 6 }, () => isLimited()),
  );

  expect(results.filter((isRefused) => !isRefused)).toHaveLength(2);
});

it('counts the requests to all instances together', async () => {
  const secondServer = await startTestServer({
    ...ENVIRONMENT,
    DATABASE_URL: getServer().context.config.databaseUrl,
  });
  await reachLimit();

  const isRefused = await isLimited({ url: secondServer.url }).finally(() =>
    secondServer.close(),
  );

  expect(isRefused).toBe(true);
});

it.each([{ address: '192.0.2.2' }, { path: '/auth/register' }])(
  'counts %j separately',
  async (target) => {
    await reachLimit();

    expect(await isLimited(target)).toBe(false);
  },
);

it('admits requests again after the window', async () => {
  await reachLimit();

  await getServer()
    .context.database.update(rateLimitCounters)
    .set({ windowEnd: new Date(0) });

  expect(await isLimited()).toBe(false);
});
