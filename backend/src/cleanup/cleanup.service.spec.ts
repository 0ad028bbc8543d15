import dayjs from 'dayjs';
import { setUpServer } from '../../test/suite-server';
import { TestCompany } from '../../test/test-company';
import { rateLimitCounters, sessions } from '../database/schema';
import { deleteExpiredRows } from './cleanup.service';

const getServer = setUpServer();

it.each([
  { idleDays: 89, expectedCount: 1 },
  { idleDays: 91, expectedCount: 0 },
])(
  'leaves $expectedCount of a session that was last used $idleDays days ago',
  async ({ idleDays, expectedCount }) => {
    const { database } = getServer().context;
    await database.delete(sessions);
    await TestCompany.register(getServer());
    await database
      .update(sessions)
      .set({ lastUsedAt: dayjs().subtract(idleDays, 'day').toDate() });

    await deleteExpiredRows(database);

    expect(await database.$count(sessions)).toBe(expectedCount);
  },
);

it('deletes only the rate limit counters whose window has ended', async () => {
  const { database } = getServer().context;
  await database.delete(rateLimitCounters);
  await database.insert(rateLimitCounters).values([
    { counterKey: 'ended', requestCount: 1, windowEnd: new Date('2020-01-01') },
    { counterKey: 'open', requestCount: 1, windowEnd: new Date('2999-01-01') },
  ]);

  await deleteExpiredRows(database);

  expect(await database.select().from(rateLimitCounters)).toMatchObject([
    { counterKey: 'open' },
  ]);
});
