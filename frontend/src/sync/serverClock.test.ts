import { createTestDatabase } from '../database/testing';
import { loadServerClock } from './serverClock';

/** Returns the corrected time after a request that started at device time 0. */
async function measureTime(roundTripMs: number): Promise<number> {
  let deviceTime = 0;
  const clock = await loadServerClock(
    await createTestDatabase(),
    () => deviceTime,
  );
  await clock.measureOffset(async () => {
    deviceTime += roundTripMs;
    return { serverTime: 1_000_000 };
  });
  return clock.getTime();
}

describe('ServerClock', () => {
  it('takes the server time as the middle of a fast round trip', async () => {
    expect(await measureTime(200)).toBe(1_000_100);
  });

  it('ignores a slow round trip', async () => {
    expect(await measureTime(9000)).toBe(9000);
  });
});
