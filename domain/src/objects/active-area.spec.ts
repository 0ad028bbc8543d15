import { buildObject } from '../testing';
import { getActiveForestHa, sumDecimals } from './active-area';

it('sums hectares without a floating-point error', () => {
  expect(sumDecimals([0.1, 0.2, 1.15])).toBe(1.45);
});

it.each([
  [{ type: 'stand' }, 0.83],
  [{ type: 'otherArea', activeForest: true }, 0.83],
  [{ type: 'otherArea', activeForest: false }, 0],
  [{ type: 'subArea', activeForest: true }, 0],
  [{ type: 'stand', archived: true }, 0],
  [{ type: 'stand', deleted: true }, 0],
] as const)('counts %j as %d ha of active forest', (overrides, expectedHa) => {
  expect(getActiveForestHa(buildObject(overrides))).toBe(expectedHa);
});
