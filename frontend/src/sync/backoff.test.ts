import { getBackoffMs } from './backoff';

describe('getBackoffMs', () => {
  it('doubles from one second up to a minute', () => {
    const delays = [1, 2, 3, 7, 5000].map((count) => getBackoffMs(count, 1));

    expect(delays).toEqual([1000, 2000, 4000, 60_000, 60_000]);
  });

  it('shortens a delay by at most half', () => {
    expect(getBackoffMs(3, 0)).toBe(2000);
  });
});
