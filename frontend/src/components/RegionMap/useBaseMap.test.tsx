import { act, renderHook } from '@testing-library/react-native';

import { useBaseMap } from './useBaseMap';

function renderBaseMap(initialProps: { isOffline: boolean }) {
  return renderHook(
    ({ isOffline }: typeof initialProps) => useBaseMap('satellite', isOffline),
    { initialProps },
  );
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useBaseMap', () => {
  it.each([
    [4999, true, 'satellite'],
    [5000, true, 'plain'],
    [5000, false, 'satellite'],
  ])(
    'after %d ms without tiles, offline %s, shows %s',
    (durationMs, isOffline, expected) => {
      const { result } = renderBaseMap({ isOffline });

      advanceTime(durationMs);

      expect(result.current.baseMap).toBe(expected);
    },
  );

  it('keeps tiles that loaded from the cache while offline', () => {
    const { result } = renderBaseMap({ isOffline: true });

    act(() => result.current.handleBaseMapLoad());
    advanceTime(5000);

    expect(result.current.baseMap).toBe('satellite');
  });

  it('returns to the preferred base map on reconnect', () => {
    const { result, rerender } = renderBaseMap({ isOffline: true });
    advanceTime(5000);

    rerender({ isOffline: false });

    expect(result.current.baseMap).toBe('satellite');
  });
});
