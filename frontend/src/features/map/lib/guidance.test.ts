import type { Position } from '@standbook/domain';
import { buildSquare } from '@standbook/domain/src/testing';

import { getGuidance } from './guidance';

describe('getGuidance', () => {
  it.each<[Position, string]>([
    [[11, 48.001], 'north'],
    [[10.99999, 48.001], 'north'],
    [[11.001, 48], 'east'],
    [[10.999, 47.9993], 'southWest'],
  ])('points to %j as %s', (coordinates, direction) => {
    expect(getGuidance([11, 48], { type: 'Point', coordinates })).toMatchObject(
      { direction },
    );
  });

  it('measures to the nearest edge of an area', () => {
    expect(getGuidance([11.0005, 47.999], buildSquare())).toMatchObject({
      bearingDeg: 0,
      distanceM: expect.closeTo(111.19, 1),
    });
  });

  it('gives no bearing inside an area', () => {
    expect(getGuidance([11.0005, 48.0005], buildSquare())).toEqual({
      kind: 'inside',
    });
  });

  it('gives no bearing within a step of a point', () => {
    expect(
      getGuidance([11, 48], { type: 'Point', coordinates: [11.00001, 48] }),
    ).toEqual({ kind: 'arrived' });
  });
});
